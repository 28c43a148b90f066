import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

export async function requestCode(email) {
  await client.post('/auth/code', { email });
}

/** @returns {Promise<Schemas['SessionResponse']>} */
export async function verifyCode({ email, code }) {
  const { data } = await client.post('/auth/verify', { email, code });
  return data;
}

/** Ends the server's record of the session that holds `token`. */
export async function signOut(token) {
  await client.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

/** @returns {Promise<Schemas['Account']>} */
export async function getAccount() {
  const { data } = await client.get('/me');
  return data;
}
