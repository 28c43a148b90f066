import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAdapters } from '../adapters/registry';
import { showErrorToast } from '../components/ui';
import { getLoad, listLoads, setLoadSaved } from '../services/loadService';
import { useLoadSearchStore } from '../stores/loadSearchStore';
import { getActiveFilters } from '../utils/loads';
import { useDeviceLocation } from './useDeviceLocation';
import { listCachedItems, usePagedQuery } from './usePagedQuery';

const LIST_QUERY_KEY = ['loads', 'list'];
const DETAIL_QUERY_KEY = ['loads', 'detail'];

/**
 * Where the truck is: the chosen city, or else the phone's position.
 * `params` are the `lat` and `lng` of a request, and are empty while neither is known.
 */
export function useTruckLocation() {
  const city = useLoadSearchStore((state) => state.originCity);
  const device = useDeviceLocation();
  const coordinate = city ?? device.position;

  return {
    city,
    device,
    isPending: !city && device.status === 'pending',
    isKnown: Boolean(coordinate),
    params: coordinate ? { lat: coordinate.lat, lng: coordinate.lng } : {},
  };
}

/**
 * The loads that match the stored search, best profit first. The phone's position is not part of
 * the query key, so the last list still shows when the truck has moved on and has no signal.
 */
export function useLoadList(location) {
  const queryClient = useQueryClient();
  const filters = getActiveFilters(useLoadSearchStore((state) => state.filters));
  // A tenth of a degree is about seven miles.
  const areaKey = location.isKnown ? `${location.params.lat.toFixed(1)},${location.params.lng.toFixed(1)}` : null;

  const query = usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, location.city, filters],
    fetchPage: (cursor) => listLoads({ ...location.params, ...filters, cursor }),
    enabled: !location.isPending,
  });

  useEffect(() => {
    if (areaKey) queryClient.invalidateQueries({ queryKey: ['loads'] }, { cancelRefetch: false });
  }, [areaKey, queryClient]);

  return query;
}

/** Starts from the list's copy of the load, which has no `route`. */
export function useLoad(loadId, location) {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: [...DETAIL_QUERY_KEY, loadId, location.city],
    queryFn: () => getLoad(loadId, location.params),
    enabled: !location.isPending,
    initialData: () => listCachedItems(queryClient, LIST_QUERY_KEY).find(({ id }) => id === loadId),
    initialDataUpdatedAt: 0,
  });
}

/** Returns a function that saves or unsaves a load. The change shows at once, and is undone if it fails. */
export function useToggleSavedLoad() {
  const queryClient = useQueryClient();

  function showSaved(loadId, saved) {
    const updateLoad = (load) => (load?.id === loadId ? { ...load, saved } : load);
    const updatePage = (page) => ({ ...page, items: page.items.map(updateLoad) });
    queryClient.setQueriesData({ queryKey: DETAIL_QUERY_KEY }, updateLoad);
    queryClient.setQueriesData(
      { queryKey: LIST_QUERY_KEY },
      (list) => list && { ...list, pages: list.pages.map(updatePage) },
    );
  }

  const { mutate } = useMutation({
    // Quick taps must reach the server in order.
    scope: { id: 'savedLoads' },
    mutationFn: (load) => setLoadSaved(load.id, !load.saved),
    onMutate(load) {
      getAdapters().haptics.notifySelection();
      showSaved(load.id, !load.saved);
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY }),
    onError(error, load) {
      showSaved(load.id, load.saved);
      showErrorToast(error);
    },
  });

  return mutate;
}
