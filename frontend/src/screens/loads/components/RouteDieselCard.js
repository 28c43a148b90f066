import { useTranslation } from 'react-i18next';

import { Card, ListCard, ListRow, Text } from '../../../components/ui';
import { formatCity } from '../../../utils/fuelRoutes';
import { formatInteger, formatMills } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { useShowOnFuelMap } from '../useShowOnFuelMap';

export function RouteDieselCard({ load }) {
  const { t } = useTranslation();
  const showOnFuelMap = useShowOnFuelMap();
  const stops = load.route.cheapestStops;

  if (stops.length === 0) {
    return (
      <Card title={t('loads.diesel.title')}>
        <Text variant="secondary">{t('loads.diesel.none')}</Text>
      </Card>
    );
  }
  return (
    <ListCard title={t('loads.diesel.title')} trailing={t('loads.diesel.cardPrice')}>
      {stops.map((stop, index) => (
        <ListRow
          key={stop.id}
          icon="water-outline"
          tone={index === 0 ? 'success' : 'neutral'}
          title={stop.name}
          subtitle={joinParts(
            formatCity({ name: stop.city, state: stop.state }),
            t('loads.diesel.mile', { mile: formatInteger(stop.routeMile) }),
          )}
          value={formatMills(stop.cardDieselMills)}
        />
      ))}
      <ListRow
        icon="map-outline"
        title={t('loads.diesel.showMap')}
        titleColor="primary"
        onPress={() => showOnFuelMap(load)}
      />
    </ListCard>
  );
}
