import { useTranslation } from 'react-i18next';

import { getAdapters } from '../adapters/registry';
import { showErrorToast } from '../components/ui';
import { buildDirectionsUrl } from '../utils/directions';

/** Returns a function that hands a station to the phone's maps app. */
export function useDirections() {
  const { t } = useTranslation();

  return (station) =>
    getAdapters()
      .linking.openUrl(buildDirectionsUrl(station))
      .catch(() => showErrorToast(t('fuel.station.noMapsApp')));
}
