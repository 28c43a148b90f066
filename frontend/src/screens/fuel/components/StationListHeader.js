import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, ChipRow, Column, Row, Text } from '../../../components/ui';
import { AMENITY_ICONS } from '../../../constants/fuel';
import { ROUTES } from '../../../constants/routes';
import { setSortOrder, toggleAmenity, useFuelTripStore } from '../../../stores/fuelTripStore';
import { spacing } from '../../../theme';

const OTHER_SORT_ORDERS = { price: 'distance', distance: 'price' };

function StationFilters() {
  const { t } = useTranslation();
  const { sortOrder, amenities } = useFuelTripStore();

  return (
    <ChipRow label={t('fuel.list.filters')}>
      <Chip
        role="button"
        icon="swap-vertical"
        label={t(`fuel.list.sortBy.${OTHER_SORT_ORDERS[sortOrder]}`)}
        onPress={() => setSortOrder(OTHER_SORT_ORDERS[sortOrder])}
      />
      {Object.keys(AMENITY_ICONS).map((amenity) => (
        <Chip
          key={amenity}
          role="checkbox"
          icon={amenities.includes(amenity) ? 'checkmark' : undefined}
          label={t(`fuel.amenities.${amenity}`)}
          selected={amenities.includes(amenity)}
          onPress={() => toggleAmenity(amenity)}
        />
      ))}
    </ChipRow>
  );
}

/** @param {import('../../../hooks/useFuelStations').FuelSearch} [props.search] Undefined while it loads. */
export function StationListHeader({ search, stationCount, showsFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { originCity, sortOrder } = useFuelTripStore();
  const route = search?.routes[search.params.routeIndex];

  function describeStations() {
    if (!search) return t('fuel.list.diesel');
    if (route) return t('fuel.list.onRoute', { count: stationCount });
    return t(originCity ? 'fuel.list.nearCity' : 'fuel.list.nearYou', { count: stationCount, city: originCity?.name });
  }

  function openPlan() {
    const { name: routeName, distanceMiles } = route;
    navigation.navigate(ROUTES.FuelPlan, { tripParams: search.params, routeName, distanceMiles });
  }

  return (
    <Column gap="xs" style={[styles.header, !showsFilters && styles.withoutFilters]}>
      <Row gap="sm">
        <Column fill>
          <Text variant="title" role="heading">
            {t(`fuel.list.title.${sortOrder}`)}
          </Text>
          <Text variant="secondary" aria-live="polite">
            {describeStations()}
          </Text>
        </Column>
        {route ? (
          <Button
            variant="tonal"
            size="small"
            icon="trail-sign-outline"
            label={t('fuel.plan.open')}
            onPress={openPlan}
          />
        ) : null}
      </Row>
      {showsFilters ? <StationFilters /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  withoutFilters: { paddingBottom: spacing.sm },
});
