import { CSV_MEDIA_TYPE } from '../constants/documents';
import { client } from './client';
import { shareDownload } from './fileService';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FuelCardOverview']>} */
export async function getOverview() {
  const { data } = await client.get('/fuel/cards');
  return data;
}

/**
 * @param {Schemas['FuelCardRequest']} request
 * @returns {Promise<Schemas['FuelCard']>}
 */
export async function requestCard(request) {
  const { data } = await client.post('/fuel/cards', request);
  return data;
}

/**
 * @param {Schemas['FuelCardChanges']} changes
 * @returns {Promise<Schemas['FuelCard']>}
 */
export async function changeCard(cardId, changes) {
  const { data } = await client.patch(`/fuel/cards/${cardId}`, changes);
  return data;
}

/** @returns {Promise<Schemas['FuelCard']>} */
export async function setCardLocked(cardId, isLocked) {
  const { data } = await client.post(`/fuel/cards/${cardId}/${isLocked ? 'lock' : 'unlock'}`);
  return data;
}

/** @returns {Promise<Schemas['FuelCard']>} */
export async function reportCardLost(cardId) {
  const { data } = await client.post(`/fuel/cards/${cardId}/report-lost`);
  return data;
}

export async function cancelCardRequest(cardId) {
  await client.delete(`/fuel/cards/${cardId}`);
}

/** @returns {Promise<Schemas['Page_FuelTransaction']>} */
export async function listTransactions({ cardId, status, limit, cursor }) {
  const { data } = await client.get('/fuel/transactions', { params: { cardId, status, limit, cursor } });
  return data;
}

/** @returns {Promise<Schemas['FuelTransaction']>} */
export async function getTransaction(transactionId) {
  const { data } = await client.get(`/fuel/transactions/${transactionId}`);
  return data;
}

/** @returns {Promise<Schemas['FuelTransaction']>} */
export async function setReceipt(transactionId, documentId) {
  const { data } = await client.put(`/fuel/transactions/${transactionId}/receipt`, { documentId });
  return data;
}

/** @returns {Promise<Schemas['FuelSavings']>} */
export async function getSavings() {
  const { data } = await client.get('/fuel/savings');
  return data;
}

/** @returns {Promise<Schemas['IftaReport']>} */
export async function getIftaReport({ year, quarter }) {
  const { data } = await client.get('/fuel/ifta', { params: { year, quarter } });
  return data;
}

export function shareIftaCsv({ year, quarter }) {
  const fileName = `ifta-${year}-q${quarter}.csv`;
  return shareDownload('/fuel/ifta/csv', { fileName, mimeType: CSV_MEDIA_TYPE, params: { year, quarter } });
}
