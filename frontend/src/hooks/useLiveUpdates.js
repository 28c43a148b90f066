import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { openEventSocket } from '../services/eventSocket';
import { revokeSession, useSessionStore } from '../stores/sessionStore';
import { useIsOnline } from './useIsOnline';

/** Invoices and the funding summary embed papers, payouts, debtors and the carrier's status and terms. */
const TOPICS_EMBEDDED_IN_INVOICES = ['account', 'debtors', 'documents', 'payouts'];

function invalidateTopic(queryClient, topic) {
  queryClient.invalidateQueries({ queryKey: [topic] });
  if (TOPICS_EMBEDDED_IN_INVOICES.includes(topic)) queryClient.invalidateQueries({ queryKey: ['invoices'] });
  // The deductions preview has the fuel balance.
  if (topic === 'fuelCards') queryClient.invalidateQueries({ queryKey: ['payouts', 'openBalances'] });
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
