import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CityMatch'][]>} */
export async function searchCities(text) {
  const { data } = await client.get('/geo/city', { params: { q: text } });
  return data;
}

/**
 * @param {{ lat: number, lng: number, destination: string, viaCity?: string }} params
 * @returns {Promise<Schemas['HighwayRoute'][]>}
 */
export async function listRoutes(params) {
  const { data } = await client.get('/geo/routes', { params });
  return data;
}
