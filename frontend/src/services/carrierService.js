import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @param {Schemas['CompanyDetails']} details */
export async function createCarrier(details) {
  await client.post('/carrier', details);
}

/** @param {Schemas['CompanyDetails']} details */
export async function correctCarrier(details) {
  await client.put('/carrier', details);
}

/** @param {Schemas['ContactDetails']} details */
export async function saveContactDetails(details) {
  await client.put('/carrier/contact', details);
}

export async function requestBankCode() {
  await client.post('/carrier/bank-code');
}

/**
 * @param {string} [code] Required when the carrier already has a bank account.
 * @returns {Promise<Schemas['BankFormLink']>}
 */
export async function createBankFormLink(code) {
  const { data } = await client.post('/carrier/bank-link', { code });
  return data;
}

export async function requestClosure() {
  await client.post('/carrier/closure-request');
}

export async function cancelClosureRequest() {
  await client.delete('/carrier/closure-request');
}
