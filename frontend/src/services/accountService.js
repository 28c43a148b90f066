import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @param {Schemas['ProfileChanges']} changes */
export async function updateProfile(changes) {
  await client.patch('/me', changes);
}

export async function signOutEverywhere() {
  await client.post('/auth/sign-out-everywhere');
}

export async function deleteAccount() {
  await client.delete('/me');
}
