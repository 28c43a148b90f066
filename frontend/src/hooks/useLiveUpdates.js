import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { openEventSocket } from '../services/eventSocket';
import { revokeSession, useSessionStore } from '../stores/sessionStore';
import { useIsOnline } from './useIsOnline';

/** By topic, the key prefixes of other topics' queries whose responses embed its data. */
const DEPENDENT_QUERY_KEYS = {
  // The carrier's status and terms.
  account: [['invoices'], ['loads'], ['fuelCards', 'overview']],
  debtors: [['invoices'], ['loads']],
  documents: [['invoices']],
  fuelCards: [['payouts', 'openBalances']],
  // A load's estimated profit uses today's diesel price.
  fuelStations: [['loads']],
  invoices: [['support', 'messages']],
  payouts: [['invoices']],
  // The members to whom a card can be assigned.
  team: [['fuelCards', 'overview']],
};

function invalidateTopic(queryClient, topic) {
  for (const queryKey of [[topic], ...(DEPENDENT_QUERY_KEYS[topic] ?? [])]) queryClient.invalidateQueries({ queryKey });
}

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
      onEvent: (topic) => invalidateTopic(queryClient, topic),
      onSessionEnded: () => revokeSession(token),
    });
  }, [queryClient, token, isOnline, isForeground]);
}
