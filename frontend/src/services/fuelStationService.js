import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */
/** @typedef {{ lat: number, lng: number, destination?: string, viaCity?: string, routeIndex?: number }} TripParams */

/**
 * @param {TripParams} params
 * @returns {Promise<Schemas['FuelStation'][]>}
 */
export async function listStations(params) {
  const { data } = await client.get('/fuel/stations', { params });
  return data;
}

/**
 * @param {TripParams & { fuelGallons: number }} params
 * @returns {Promise<Schemas['FuelPlan']>}
 */
export async function getFuelPlan(params) {
  const { data } = await client.get('/fuel/plan', { params });
  return data;
}
