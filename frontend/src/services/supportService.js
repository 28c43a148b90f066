import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SupportSummary']>} */
export async function getSummary() {
  const { data } = await client.get('/support');
  return data;
}

/** @returns {Promise<Schemas['Page_SupportMessage']>} Newest first. */
export async function listMessages(cursor) {
  const { data } = await client.get('/support/messages', { params: { cursor } });
  return data;
}

/**
 * @param {Schemas['NewSupportMessage']} message
 * @returns {Promise<Schemas['SupportMessage']>}
 */
export async function sendMessage({ id, body, documentId, invoiceId }) {
  const { data } = await client.post('/support/messages', { id, body, documentId, invoiceId });
  return data;
}

export async function markRead(messageId) {
  await client.post(`/support/messages/${messageId}/read`);
}
