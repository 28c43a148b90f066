import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useResolveCity } from '../../hooks/useCitySearch';
import { openTab } from '../../navigation/tabs';
import { clearRoute, setTripCity } from '../../stores/fuelTripStore';

/** Returns a function that makes a load's lane the trip of the Fuel tab, and opens that tab. */
export function useShowOnFuelMap() {
  const navigation = useNavigation();
  const resolveCity = useResolveCity();

  return async (load) => {
    const [origin, destination] = await Promise.all([resolveCity(load.origin), resolveCity(load.destination)]);
    // A load's cities come from the city table, so only a failed request leaves one unresolved.
    if (!origin || !destination) {
      showErrorToast({ code: 'server_unreachable' });
      return;
    }
    clearRoute();
    setTripCity('originCity', origin);
    setTripCity('destination', destination);
    openTab(navigation, ROUTES.Fuel);
  };
}
