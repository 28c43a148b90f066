import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip, ChipRow, Icon, Row, Text, Touchable } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { selectRoute, useFuelTripStore } from '../../../stores/fuelTripStore';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { findRouteIndex, formatCity, formatMiles } from '../../../utils/fuelRoutes';
import { joinParts } from '../../../utils/text';

function RouteChips({ routes }) {
  const { t } = useTranslation();
  const selectedIndex = findRouteIndex(
    routes,
    useFuelTripStore((state) => state.routeName),
  );

  return (
    <ChipRow label={t('fuel.route.alternatives')}>
      {routes.map((route, index) => (
        <Chip
          key={index}
          icon={index === selectedIndex ? 'checkmark' : undefined}
          label={joinParts(
            route.name && t('fuel.route.via', { name: route.name }),
            t('fuel.miles', { miles: formatMiles(route.distanceMiles) }),
          )}
          selected={index === selectedIndex}
          onPress={() => selectRoute(route.name)}
        />
      ))}
    </ChipRow>
  );
}

/** The controls at the top of the map: the trip, the way to the fuel card, and the trip's `routes`. */
export function TripBar({ routes = [], onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { originCity, destination } = useFuelTripStore();
  const originName = originCity?.name ?? t('fuel.route.here');
  const destinationName = destination ? formatCity(destination) : t('fuel.route.prompt');

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]} onLayout={onLayout}>
      <Row gap="sm" align="stretch">
        <View style={[styles.shadow, styles.trip]}>
          <Touchable
            aria-label={destination ? t('fuel.route.edit', { originName, destinationName }) : destinationName}
            onPress={() => navigation.navigate(ROUTES.FuelRoute)}
            style={[styles.button, styles.tripButton]}
          >
            <Icon name="search-outline" />
            {originCity || destination ? (
              <>
                <Text color="textSecondary" numberOfLines={1} style={styles.origin}>
                  {originName}
                </Text>
                <Icon name="arrow-forward" size={16} />
              </>
            ) : null}
            <Text variant="bodyStrong" numberOfLines={1} style={styles.destination}>
              {destinationName}
            </Text>
          </Touchable>
        </View>
        <View style={styles.shadow}>
          <Touchable onPress={() => navigation.navigate(ROUTES.FuelCard)} style={[styles.button, styles.cardButton]}>
            <Icon name="card-outline" color="primary" />
            <Text variant="captionStrong" color="primary">
              {t('fuel.card')}
            </Text>
          </Touchable>
        </View>
      </Row>
      {routes.length > 0 ? <RouteChips routes={routes} /> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingHorizontal: spacing.lg, gap: spacing.xs, pointerEvents: 'box-none' },
  shadow: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: `0 4px 16px ${colors.shadow}` },
  trip: { flex: 1, minWidth: 0 },
  button: {
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  tripButton: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  origin: { maxWidth: '38%', flexShrink: 0 },
  destination: { flexShrink: 1 },
  cardButton: { minWidth: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
