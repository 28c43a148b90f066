import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, KeyValueRow, ListCard, ListRow, Monogram, Row, Text } from '../../../components/ui';
import { radius, spacing, useTheme } from '../../../theme';
import { formatCents } from '../../../utils/money';
import { AGE_BANDS } from '../../../utils/reportFigures';
import { useCollapsedList } from '../useCollapsedList';

function AgeBreakdown({ owed }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bands = AGE_BANDS.map(({ name, color }, index) => ({
    name,
    color: colors[color],
    cents: owed.centsByAge[index],
  }));

  return (
    <Column gap="sm" style={styles.breakdown}>
      <Text variant="total">{formatCents(owed.totalCents)}</Text>
      <View aria-hidden style={styles.bar}>
        {bands.map(({ name, color, cents }) =>
          cents > 0 ? <View key={name} style={[styles.segment, { flexGrow: cents, backgroundColor: color }]} /> : null,
        )}
      </View>
      <Column>
        {bands.map(({ name, color, cents }) => (
          <Row key={name} gap="sm">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Column fill>
              <KeyValueRow
                label={t(`reports.owed.${name}`)}
                value={formatCents(cents)}
                valueColor={cents > 0 ? 'text' : 'textTertiary'}
              />
            </Column>
          </Row>
        ))}
      </Column>
      <Text variant="secondary">
        {owed.notFactoredCents > 0
          ? t('reports.owed.youCollect', { amount: formatCents(owed.notFactoredCents) })
          : t('reports.owed.weCollect')}
      </Text>
    </Column>
  );
}

export function OwedCard({ owed }) {
  const { t } = useTranslation();
  const [debtors, expandButton] = useCollapsedList(owed.debtors);

  return (
    <ListCard title={t('reports.owed.title')} trailing={t('dates.today')} dividerInset={spacing.lg}>
      <AgeBreakdown owed={owed} />
      {debtors.map(({ debtorId, debtorName, totalCents, oldestDays }) => (
        <ListRow
          key={debtorId ?? ''}
          leading={<Monogram name={debtorName} />}
          title={debtorName ?? t('reports.owed.noBroker')}
          subtitle={t('reports.owed.oldest', { days: t('reports.days', { count: oldestDays }) })}
          value={formatCents(totalCents)}
        />
      ))}
      {expandButton}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  breakdown: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { minWidth: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
