import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Divider, RichText, Row, Text } from '../../../components/ui';
import { useDirections } from '../../../hooks/useDirections';
import { useFuelTripStore } from '../../../stores/fuelTripStore';
import { createStyles, radius, spacing } from '../../../theme';
import { formatCity, formatMiles } from '../../../utils/fuelRoutes';
import { formatCents, formatMills } from '../../../utils/money';
import { joinParts } from '../../../utils/text';

const RAIL_WIDTH = 28;

function TripEnd({ name, note, isDestination = false }) {
  const styles = useStyles();

  return (
    <Row>
      <View style={styles.railCell}>
        <View style={[styles.endMark, isDestination && styles.destinationMark]} />
      </View>
      <Row justify="space-between" wrap style={styles.fill}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary">{note}</Text>
      </Row>
    </Row>
  );
}

function PlanStop({ stop, number, isCheapest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDirections = useDirections();
  const { station } = stop;
  const locationText = joinParts(
    formatCity({ name: station.city, state: station.state }),
    t('fuel.plan.mile', { miles: formatMiles(station.distanceMiles) }),
  );

  return (
    <Row align="flex-start">
      <View style={[styles.number, isCheapest && styles.cheapestNumber]}>
        <Text variant="secondaryStrong" color="onPrimary" maxFontSizeMultiplier={1}>
          {number}
        </Text>
      </View>
      <Card
        accessibilityHint={t('fuel.station.navigate')}
        onPress={() => openDirections(station)}
        style={[styles.fill, styles.card, isCheapest && styles.cheapestCard]}
      >
        <Row align="flex-start" gap="sm">
          <Column fill>
            <Text variant="bodyStrong">{station.name}</Text>
            <Text variant="secondary">{locationText}</Text>
          </Column>
          <Column align="flex-end">
            <Text variant="total">{t('fuel.gallons', { gallons: stop.gallons })}</Text>
            <Text variant="captionStrong" color={stop.fillsTank ? 'success' : 'textSecondary'}>
              {t(stop.fillsTank ? 'fuel.plan.fillUp' : 'fuel.plan.justEnough')}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="secondary" color="text">
            <RichText
              i18nKey="fuel.plan.stopCost"
              values={{ cost: formatCents(stop.costCents), price: formatMills(station.cardDieselMills) }}
            />
          </Text>
          {stop.savingsCents > 0 ? (
            <Text variant="secondaryStrong" color="success">
              {t('fuel.save', { amount: formatCents(stop.savingsCents) })}
            </Text>
          ) : null}
        </Row>
      </Card>
    </Row>
  );
}

/** The stops of a plan in driving order, between the two ends of the trip. */
export function PlanTimeline({ plan, destination, startGallons }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const originCity = useFuelTripStore((state) => state.originCity);
  const lowestMills = Math.min(...plan.stops.map((stop) => stop.station.cardDieselMills));

  return (
    <>
      <Column gap="md">
        <View style={styles.rail} />
        <TripEnd
          name={originCity ? formatCity(originCity) : t('fuel.myLocation')}
          note={t('fuel.plan.startWith', { gallons: startGallons })}
        />
        {plan.stops.map((stop, index) => (
          <PlanStop
            key={stop.station.id}
            stop={stop}
            number={index + 1}
            isCheapest={stop.station.cardDieselMills === lowestMills}
          />
        ))}
        <TripEnd isDestination name={destination} note={t('fuel.plan.arriveWith', { gallons: plan.arrivalGallons })} />
      </Column>
      <Text variant="caption">{t('fuel.plan.footnote', { price: formatMills(plan.averagePriceMills) })}</Text>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  rail: {
    position: 'absolute',
    top: spacing.lg,
    bottom: spacing.lg,
    left: RAIL_WIDTH / 2 - 1,
    width: 2,
    backgroundColor: colors.chartMuted,
  },
  railCell: { width: RAIL_WIDTH, alignItems: 'center' },
  endMark: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  destinationMark: { borderColor: colors.text },
  number: {
    width: RAIL_WIDTH,
    height: RAIL_WIDTH,
    marginTop: spacing.md,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 4px ${colors.background}`,
  },
  cheapestNumber: { backgroundColor: colors.success },
  card: { paddingVertical: spacing.md, gap: 10 },
  cheapestCard: { borderColor: colors.successDot },
}));
