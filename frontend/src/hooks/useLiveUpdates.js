import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { openEventSocket } from '../services/eventSocket';
import { revokeSession, useSessionStore } from '../stores/sessionStore';
import { useIsOnline } from './useIsOnline';

const subscribeToFocus = (onChange) => focusManager.subscribe(onChange);
const getIsForeground = () => focusManager.isFocused();

/** While the app is online and in the foreground, refetches the queries whose key starts with an event's topic. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToFocus, getIsForeground);

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return undefined;

    return openEventSocket({
      token,
      onReady: () => queryClient.invalidateQueries(),
      onEvent: (topic) => queryClient.invalidateQueries({ queryKey: [topic] }),
      onSessionEnded: () => revokeSession(token),
    });
  }, [queryClient, token, isOnline, isForeground]);
}
