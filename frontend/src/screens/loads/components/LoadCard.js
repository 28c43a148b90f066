import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradeBadge } from '../../../components/debtors';
import { Card, Column, IconButton, Row, Text, Touchable, useIsCompact } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { radius, spacing, TONES, useTheme } from '../../../theme';
import { formatMiles } from '../../../utils/fuelRoutes';
import { isProfitable } from '../../../utils/loads';
import { formatCents, formatDollars } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { Lane } from './Lane';
import { SaveLoadButton } from './SaveLoadButton';

function Figure({ label, value, tone }) {
  const { colors } = useTheme();
  const { text, container = 'surfaceVariant' } = TONES[tone] ?? {};

  return (
    <View style={[styles.figure, { backgroundColor: colors[container] }]}>
      <Text variant="caption" color={text}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={text}>
        {value}
      </Text>
    </View>
  );
}

export function LoadCard({ load, isCalling, onPress, onCall, onToggleSaved }) {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  const { emptyMiles, feeCents, profitCents } = load.estimate;
  const formatDistance = (miles) => t('loads.miles', { miles: formatMiles(miles) });
  const isCompact = useIsCompact();
  const rate = (
    <>
      <Text variant="total">{formatDollars(load.rateCents)}</Text>
      <Text variant="secondary">{t('loads.perMile', { amount: formatCents(load.ratePerMileCents) })}</Text>
    </>
  );

  return (
    <Card padded={false} role="group" aria-label={t('loads.lane', { replace: load })}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row align="flex-start">
          <Lane
            origin={
              <Row gap="sm" align="baseline" wrap style={styles.origin}>
                <Text variant="bodyStrong" style={styles.city}>
                  {load.origin}
                </Text>
                <Text variant="secondary">{formatDay(load.pickupDate)}</Text>
              </Row>
            }
            destination={<Text variant="bodyStrong">{load.destination}</Text>}
          />
          {isCompact ? null : <Column align="flex-end">{rate}</Column>}
        </Row>
        {isCompact ? (
          <Row justify="space-between" align="baseline" wrap>
            {rate}
          </Row>
        ) : null}
        <Row gap="sm" align="stretch" wrap>
          <Figure label={t('loads.loaded')} value={formatDistance(load.miles)} />
          {emptyMiles === null ? null : <Figure label={t('loads.emptyMiles')} value={formatDistance(emptyMiles)} />}
          <Figure
            label={t(feeCents === null ? 'loads.profitBeforeFee' : 'loads.profit')}
            value={formatDollars(profitCents)}
            tone={isProfitable(load) ? 'success' : 'error'}
          />
        </Row>
      </Touchable>
      <Row gap="sm" style={styles.broker}>
        <GradeBadge grade={load.brokerGrade} size={32} />
        <Column fill style={styles.brokerName}>
          <Text variant="secondaryStrong" color="text" numberOfLines={2}>
            {load.brokerName}
          </Text>
          <Text variant="caption">
            {joinParts(t(`loads.equipment.${load.equipment}`), !load.isFactorable && t('loads.notFactorable'))}
          </Text>
        </Column>
        <Row gap="xs">
          <IconButton
            icon="call-outline"
            variant="plain"
            label={t('loads.call.label', { replace: load })}
            disabled={isCalling}
            onPress={onCall}
          />
          <SaveLoadButton load={load} variant="plain" onPress={onToggleSaved} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  figure: { flexGrow: 1, minWidth: '29%', paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.field },
  origin: { rowGap: 0 },
  city: { flexShrink: 1 },
  brokerName: { paddingVertical: 6 },
  broker: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
});
