import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_Payout']>} */
export async function listPayouts(cursor) {
  const { data } = await client.get('/payouts', { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['PayoutStatement']>} */
export async function getStatement(payoutId) {
  const { data } = await client.get(`/payouts/${payoutId}`);
  return data;
}

/** @returns {Promise<Schemas['OpenBalances']>} */
export async function getOpenBalances() {
  const { data } = await client.get('/payouts/deductions');
  return data;
}
