import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAdapters } from '../adapters/registry';

const LOCATION_QUERY_KEY = ['deviceLocation'];
const PENDING_LOCATION = { status: 'pending', position: null };

/** Asks for the permission only the first time. */
async function readLocation() {
  const { location } = getAdapters();
  let permission = await location.getPermission();
  if (permission === 'undetermined') permission = await location.requestPermission();
  if (permission !== 'granted') return { status: 'denied', position: null };

  return location.getPosition().then(
    (position) => ({ status: 'available', position }),
    () => ({ status: 'unavailable', position: null }),
  );
}

/**
 * The phone's position, followed while the screen has focus. It is never stored on its own.
 *
 * @returns {{
 *   status: 'pending' | 'available' | 'denied' | 'unavailable',
 *   position: import('../utils/mapGeometry').Coordinate | null,
 *   enableLocation: () => Promise<unknown>,
 * }} `enableLocation` prompts again where the system allows it, and otherwise opens Settings.
 */
export function useDeviceLocation() {
  const { linking, location } = getAdapters();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { data = PENDING_LOCATION, refetch } = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: readLocation,
    enabled: isFocused,
    networkMode: 'always',
    meta: { persist: false },
  });
  const isAvailable = data.status === 'available';

  useEffect(() => {
    if (!isFocused) return undefined;
    // The system's own prompt also takes the app away; a read that waits for it is not restarted.
    return location.subscribeToSettings(() => refetch({ cancelRefetch: false }));
  }, [isFocused, location, refetch]);

  useEffect(() => {
    if (!isFocused || !isAvailable) return undefined;
    const watch = location
      .watchPosition((position) => queryClient.setQueryData(LOCATION_QUERY_KEY, { status: 'available', position }))
      // Without updates, the position that was just read stays in use.
      .catch(() => null);
    return () => void watch.then((stopWatching) => stopWatching?.());
  }, [isFocused, isAvailable, location, queryClient]);

  async function enableLocation() {
    return (await location.requestPermission()) === 'granted' ? refetch() : linking.openSettings();
  }

  return { ...data, enableLocation };
}
