import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Account']>} */
export async function getAccount() {
  const { data } = await client.get('/me');
  return data;
}

/** @param {Schemas['ProfileChanges']} changes */
export async function updateProfile(changes) {
  await client.patch('/me', changes);
}

export async function deleteAccount() {
  await client.delete('/me');
}
