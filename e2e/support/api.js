import accounts from '../../dev/accounts.json';

/** The address of a demo account, by its `key` in dev/accounts.json. Tests only read these accounts' data. */
export function getDemoEmail(key) {
  return accounts.find((account) => account.key === key).email;
}

/** A client of the server, for a test's set-up. Each call returns the parsed body and throws unless it is a 2xx. */
export function createApi(request, serverUrl, token) {
  async function send(method, path, options) {
    // A reused connection can be reset, if the server's keep-alive timeout ends as the request is sent.
    const headers = { Connection: 'close', ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await request.fetch(`${serverUrl}${path}`, { method, headers, ...options });
    const text = await response.text();
    if (!response.ok()) throw new Error(`${method} ${path} returned ${response.status()}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  const createSession = (email) => send('POST', '/dev/sessions', { data: { email } });

  return {
    serverUrl,
    send,
    get: (path, params) => send('GET', path, { params }),
    post: (path, data) => send('POST', path, { data }),
    put: (path, data) => send('PUT', path, { data }),
    patch: (path, data) => send('PATCH', path, { data }),
    delete: (path) => send('DELETE', path),
    createSession,
    /** A client that is signed in as `email`. */
    signIn: async (email) => createApi(request, serverUrl, (await createSession(email)).token),
    /** A carrier that no other test uses: `{ email, driverEmail, carrierId }`. Verified unless `status` says otherwise. */
    createCarrier: (options = {}) => send('POST', '/dev/fixtures/carrier', { data: options }),
    /** The newest one-time code in the mailbox of `email`. */
    async readCode(email) {
      const messages = await send('GET', '/dev/mail', { params: { to: email } });
      return messages.map(({ subject }) => /\b\d{6}\b/.exec(subject)?.[0]).find(Boolean);
    },
  };
}
