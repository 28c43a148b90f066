import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui';
import { setLoadFilter } from '../../../stores/loadSearchStore';
import { formatCity } from '../../../utils/fuelRoutes';
import { findStateNames } from '../../../utils/loads';
import { CitySheet } from './CitySheet';

export function DestinationSheet({ visible, onClose }) {
  const { t } = useTranslation();

  function selectDestination(destination) {
    setLoadFilter('destination', destination);
    onClose();
  }

  function renderAreas(text) {
    const areas = text ? findStateNames(text) : [null];
    return areas.length === 0 ? null : (
      <ListCard>
        {areas.map((name) => (
          <ListRow
            key={name ?? 'any'}
            icon="map-outline"
            title={t(name ? 'loads.filters.destination.state' : 'loads.filters.destination.any', { name })}
            onPress={() => selectDestination(name)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <CitySheet
      title={t('loads.filters.destination.title')}
      subtitle={t('loads.filters.destination.subtitle')}
      fieldLabel={t('loads.filters.destination.field')}
      renderChoices={renderAreas}
      onSelectCity={(city) => selectDestination(formatCity(city))}
      visible={visible}
      onClose={onClose}
    />
  );
}
