import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, Column, Icon, RichText, Row, Sheet, Text, useIsCompact } from '../../../components/ui';
import { AMENITY_ICONS } from '../../../constants/fuel';
import { useDirections } from '../../../hooks/useDirections';
import { createStyles, radius, spacing } from '../../../theme';
import { formatAge } from '../../../utils/dates';
import { calculateSavingCents, formatSaving } from '../../../utils/fuelPrices';
import { formatCity, formatStationDistance } from '../../../utils/fuelRoutes';
import { formatCents, formatMills } from '../../../utils/money';
import { joinParts } from '../../../utils/text';

const TYPICAL_FILL_GALLONS = 100;

function SavingStrip({ station }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cheapestKey = station.offRouteMiles === null ? 'fuel.station.cheapestNearby' : 'fuel.station.cheapestOnRoute';
  const amount = formatCents(calculateSavingCents(station, TYPICAL_FILL_GALLONS));

  return (
    <Row gap="sm" style={styles.savingStrip}>
      <Icon name="pricetag-outline" size={18} color="success" />
      <Text variant="secondary" color="success" style={styles.fill}>
        {station.isCheapest ? `${t(cheapestKey)} ` : null}
        {station.savingMills > 0 ? (
          <RichText i18nKey="fuel.station.fillSaving" values={{ amount, gallons: TYPICAL_FILL_GALLONS }} />
        ) : null}
      </Text>
    </Row>
  );
}

function PriceCard({ station }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStale = station.tier === 'stale';
  const hasSaving = station.savingMills > 0;
  const priceColor = { low: 'success', stale: 'textTertiary' }[station.tier] ?? 'text';

  return (
    <Card padded={false}>
      <Row align="stretch" style={styles.prices}>
        <Column gap="xs" style={styles.cardPrice}>
          <Text variant="label">{t('fuel.station.cardPrice')}</Text>
          <Text variant="hero" color={priceColor}>
            {formatMills(station.cardDieselMills)}
          </Text>
          <Text variant="secondary">{t('fuel.station.perGallon')}</Text>
        </Column>
        <View style={styles.rule} />
        <Column gap="sm" style={styles.postedPrice}>
          <Column>
            <Text variant="caption">{t('fuel.station.postedPrice')}</Text>
            <Text variant="amount" color="textSecondary" style={hasSaving && styles.struck}>
              {formatMills(station.dieselMills)}
            </Text>
          </Column>
          <Column>
            <Text variant="caption">{t(hasSaving ? 'fuel.station.youSave' : 'fuel.station.noDiscount')}</Text>
            {hasSaving ? (
              <Text variant="bodyStrong" color={isStale ? 'textTertiary' : 'success'}>
                {t('fuel.station.savingPerGallon', { amount: formatSaving(station.savingMills) })}
              </Text>
            ) : null}
          </Column>
        </Column>
      </Row>
      {!isStale && (hasSaving || station.isCheapest) ? <SavingStrip station={station} /> : null}
    </Card>
  );
}

function AmenityGrid({ amenities }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = Object.entries(AMENITY_ICONS).filter(([amenity]) => amenities.includes(amenity));
  if (entries.length === 0) return null;

  return (
    <View style={styles.grid}>
      {entries.map(([amenity, icon]) => (
        <View key={amenity} style={styles.gridCell}>
          <Column gap="xs" align="center" style={styles.amenity}>
            <Icon name={icon} color="primary" />
            <Text variant="captionStrong" align="center">
              {t(`fuel.amenities.${amenity}`)}
            </Text>
          </Column>
        </View>
      ))}
    </View>
  );
}

/** `station` is rated, as `useRatedStations` returns it. */
export function StationSheet({ station, nowMs, visible, onClose }) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const isCompact = useIsCompact();
  const amenityGrid = <AmenityGrid amenities={station.amenities} />;
  const age = formatAge(station.updatedAt, nowMs, t);
  const address = joinParts(formatCity({ name: station.city, state: station.state }), station.address);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      dimmed={false}
      title={station.name}
      subtitle={`${address}\n${formatStationDistance(station, t)}`}
    >
      <PriceCard station={station} />
      {station.tier === 'stale' ? (
        <Banner tone="warning" icon="time-outline" title={t('fuel.station.staleTitle', { age })}>
          {t('fuel.station.staleMessage')}
        </Banner>
      ) : (
        <Row gap="sm">
          <Icon name="time-outline" size={18} />
          <Text variant="secondary">{t('fuel.station.updated', { age })}</Text>
        </Row>
      )}
      {station.isLocationApproximate ? (
        <Banner tone="neutral" icon="location-outline">
          {t('fuel.station.approximate', { city: station.city })}
        </Banner>
      ) : null}
      {/* On a small screen the main action comes first, so that it shows without scrolling. */}
      {isCompact ? null : amenityGrid}
      <Button icon="navigate-outline" label={t('fuel.station.navigate')} onPress={() => openDirections(station)} />
      {isCompact ? amenityGrid : null}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  prices: { padding: spacing.lg },
  cardPrice: { flexGrow: 1, flexShrink: 1, minWidth: 136 },
  postedPrice: { flexShrink: 1, justifyContent: 'center' },
  rule: { width: 1, backgroundColor: colors.divider },
  struck: { textDecorationLine: 'line-through' },
  savingStrip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.successContainer },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridCell: { flexGrow: 1, flexBasis: '33%', padding: spacing.xs },
  amenity: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
