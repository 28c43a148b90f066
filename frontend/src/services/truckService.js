import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Truck']>} */
export async function getTruck() {
  const { data } = await client.get('/me/truck');
  return data;
}

/**
 * @param {Schemas['Truck']} truck
 * @returns {Promise<Schemas['Truck']>}
 */
export async function saveTruck(truck) {
  const { data } = await client.put('/me/truck', truck);
  return data;
}
