import { getAdapters } from '../adapters/registry';
import { PDF_MEDIA_TYPE } from '../constants/documents';
import { MAX_BATCH_SIZE } from '../constants/drafts';
import { client } from './client';
import { downloadFile } from './fileService';

const MAX_PAGE_SIZE = 100;

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FundingResponse']>} */
export async function getFunding() {
  const { data } = await client.get('/funding');
  return data;
}

/** @returns {Promise<Schemas['Page_InvoiceListItem']>} */
export async function listInvoices({ status, searchText, cursor }) {
  const { data } = await client.get('/invoices', { params: { status, q: searchText || undefined, cursor } });
  return data;
}

/**
 * Every draft that nothing blocks and that the carrier is not billing itself.
 *
 * @param {string} oldestDate The oldest invoice date that can be submitted. No page past it is requested.
 * @returns {Promise<Schemas['Invoice'][]>}
 */
export async function listReadyDrafts(oldestDate) {
  const drafts = [];
  let cursor;
  do {
    const { data } = await client.get('/invoices', { params: { status: 'draft', limit: MAX_PAGE_SIZE, cursor } });
    drafts.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor && drafts.at(-1).invoiceDate >= oldestDate);
  return drafts.filter(({ isReadyToSubmit, billingState }) => isReadyToSubmit && !billingState);
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export async function getInvoice(id) {
  const { data } = await client.get(`/invoices/${id}`);
  return data;
}

/** @returns {Promise<string>} */
export async function getNextNumber() {
  const { data } = await client.get('/invoices/next-number');
  return data.number;
}

/**
 * @param {Schemas['CreateInvoiceRequest']} draft
 * @returns {Promise<Schemas['InvoiceDetail']>} The stored invoice, unchanged, if `draft.id` already exists.
 */
export async function createDraft(draft) {
  const { data } = await client.post('/invoices', draft);
  return data;
}

/**
 * @param {Schemas['UpdateInvoiceRequest']} draft
 * @returns {Promise<Schemas['InvoiceDetail']>}
 */
export async function updateDraft(id, draft) {
  const { data } = await client.put(`/invoices/${id}`, draft);
  return data;
}

export async function deleteDraft(id) {
  await client.delete(`/invoices/${id}`);
}

/**
 * @param {Schemas['SubmitRequest']} request
 * @returns {Promise<Schemas['Invoice']>}
 */
export async function submitInvoice(id, request) {
  const { data } = await client.post(`/invoices/${id}/submit`, request);
  return data;
}

/**
 * Sends any number of `items`, `MAX_BATCH_SIZE` to a request.
 *
 * @param {Schemas['SubmitBatchRequest']} request
 * @returns {Promise<Schemas['SubmitResult'][]>}
 */
export async function submitBatch({ items, ...terms }) {
  const results = [];
  for (let start = 0; start < items.length; start += MAX_BATCH_SIZE) {
    const request = { ...terms, items: items.slice(start, start + MAX_BATCH_SIZE) };
    const { data } = await client.post('/invoices/submit-batch', request);
    results.push(...data.results);
  }
  return results;
}

/** @returns {Promise<Schemas['InvoiceDetail']>} */
export async function withdrawInvoice(id) {
  const { data } = await client.post(`/invoices/${id}/withdraw`);
  return data;
}

/** @returns {Promise<Schemas['InvoiceDetail']>} */
export async function reopenInvoice(id) {
  const { data } = await client.post(`/invoices/${id}/reopen`);
  return data;
}

/**
 * @param {Schemas['BillingAction']} action
 * @returns {Promise<Schemas['InvoiceDetail']>}
 */
export async function recordBilling(id, action) {
  const { data } = await client.post(`/invoices/${id}/billing`, { action });
  return data;
}

/** Opens the share sheet with the invoice's PDF. A draft is recorded as shared first, because staff must know. */
export async function sharePacket({ id, number, status }) {
  const fileName = `invoice-${number}.pdf`;
  const uri = await downloadFile(`/invoices/${id}/packet`, { fileName });
  if (status === 'draft') await recordBilling(id, 'mark_shared');
  await getAdapters().sharing.shareFile(uri, { fileName, mimeType: PDF_MEDIA_TYPE });
}
