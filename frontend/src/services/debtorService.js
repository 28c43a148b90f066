import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Debtor'][]>} */
export async function searchDebtors(q) {
  const { data } = await client.get('/debtors/search', { params: { q } });
  return data.items;
}

/** @returns {Promise<Schemas['Debtor'][]>} */
export async function listRecentDebtors() {
  const { data } = await client.get('/debtors/recent');
  return data.items;
}

/** @returns {Promise<Schemas['Debtor']>} */
export async function getDebtor(debtorId) {
  const { data } = await client.get(`/debtors/${debtorId}`);
  return data;
}

/**
 * @param {Schemas['NewDebtor']} newDebtor
 * @returns {Promise<Schemas['Debtor']>}
 */
export async function createDebtor(newDebtor) {
  const { data } = await client.post('/debtors', newDebtor);
  return data;
}

/** @returns {Promise<Schemas['CreditCheck']>} */
export async function checkCredit(debtorId) {
  const { data } = await client.post(`/debtors/${debtorId}/check`);
  return data;
}

/** @returns {Promise<{ items: Schemas['CreditCheck'][], nextCursor: string | null }>} */
export async function listCreditChecks(cursor) {
  const { data } = await client.get('/debtors/checks', { params: { cursor } });
  return data;
}
