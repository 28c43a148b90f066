import { useCallback, useEffect, useState } from 'react';

import { callDevServer } from '../devApi';

const POLL_INTERVAL_MS = 3000;

/** Polls a GET of the dev server. Returns `[data, refresh]`; `data` is null until it arrives, or if `path` is. */
export function usePolledData(path, token) {
  const [response, setResponse] = useState(null);

  const refresh = useCallback(() => {
    if (!path) return undefined;
    return callDevServer('GET', path, undefined, token).then(
      (data) => setResponse({ path, token, data }),
      () => setResponse(null),
    );
  }, [path, token]);

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  const isCurrent = response !== null && response.path === path && response.token === token;
  return [isCurrent ? response.data : null, refresh];
}
