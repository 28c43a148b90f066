import { useSyncExternalStore } from 'react';

import { useAccount } from './useAccount';

const TICK_INTERVAL_MS = 15_000;

function subscribe(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The server's time in epoch milliseconds, to within 15 s, whatever the phone's clock says. */
export function useNow() {
  const { clockOffsetMs, serverTime } = useAccount();

  return useSyncExternalStore(subscribe, () => {
    const serverTimeMs = Date.parse(serverTime);
    const elapsedMs = Math.max(0, Date.now() + clockOffsetMs - serverTimeMs);
    return serverTimeMs + elapsedMs - (elapsedMs % TICK_INTERVAL_MS);
  });
}
