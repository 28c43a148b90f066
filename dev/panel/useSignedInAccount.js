import { useEffect, useState } from 'react';

import { useSessionStore } from '../../frontend/src/stores/sessionStore';
import { apiUrl } from '../settings';

const POLL_INTERVAL_MS = 3000;

/** `GET /me` of whoever is signed in to the app, or null. */
export function useSignedInAccount() {
  const token = useSessionStore((state) => state.session?.token);
  const [response, setResponse] = useState(null);

  useEffect(() => {
    if (!token) return undefined;

    const fetchAccount = () =>
      fetch(`${apiUrl}/me`, { headers: { Authorization: `Bearer ${token}` } })
        .then((reply) => (reply.ok ? reply.json() : null))
        .then(
          (account) => setResponse({ token, account }),
          () => setResponse(null),
        );
    fetchAccount();
    const timer = setInterval(fetchAccount, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token]);

  return response && response.token === token ? response.account : null;
}
