import { i18n } from '../i18n';
import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

export async function requestCode(email) {
  await client.post('/auth/code', { email, language: i18n.language });
}

/** @returns {Promise<Schemas['SignInResponse']>} */
export async function verifyCode({ email, code }) {
  const { data } = await client.post('/auth/verify', { email, code, language: i18n.language });
  return data;
}

/** Ends the server's record of the session that holds `token`. */
export async function deleteSession(token) {
  await client.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function signOutEverywhere() {
  await client.post('/auth/sign-out-everywhere');
}
