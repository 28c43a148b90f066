import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

const getLoadPath = (loadId) => `/loads/${encodeURIComponent(loadId)}`;

/**
 * @param {import('./api').operations['list_loads']['parameters']['query']} params
 * @returns {Promise<Schemas['Page_Load']>}
 */
export async function listLoads(params) {
  const { data } = await client.get('/loads', { params });
  return data;
}

/**
 * @param {{ lat?: number, lng?: number }} params Where the truck is.
 * @returns {Promise<Schemas['LoadDetail']>}
 */
export async function getLoad(loadId, params) {
  const { data } = await client.get(getLoadPath(loadId), { params });
  return data;
}

export async function setLoadSaved(loadId, saved) {
  await client.request({ method: saved ? 'put' : 'delete', url: `${getLoadPath(loadId)}/saved` });
}

/** @returns {Promise<Schemas['BrokerCall']>} */
export async function requestBrokerCall(loadId) {
  const { data } = await client.post(`${getLoadPath(loadId)}/call`);
  return data;
}
