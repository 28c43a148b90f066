import { client, getApiUrl, getAuthorizationHeaders } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['DocumentGroup'][], nextCursor: string | null }>} */
export async function listDocumentGroups({ q, type, cursor }) {
  const { data } = await client.get('/documents', { params: { q, type, cursor } });
  return data;
}

/** @returns {Promise<Schemas['LoadChoice'][]>} */
export async function listLoadChoices(q) {
  const { data } = await client.get('/documents/loads', { params: { q: q || undefined } });
  return data;
}

/** @returns {Promise<Schemas['Document']>} */
export async function getDocument(documentId) {
  const { data } = await client.get(`/documents/${documentId}`);
  return data;
}

/** @returns {Promise<Schemas['DocumentSuggestions']>} */
export async function getSuggestions(documentId) {
  const { data } = await client.get(`/documents/${documentId}/suggestions`);
  return data;
}

/**
 * Has no timeout: the caller aborts a stalled request through `requestOptions.signal`.
 *
 * @returns {Promise<Schemas['Document']>}
 */
export async function uploadDocument({ id, type, loadRef }, fileParts, requestOptions) {
  const form = new FormData();
  form.append('id', id);
  form.append('type', type);
  if (loadRef) form.append('loadRef', loadRef);
  fileParts.forEach((part) => form.append('file', part));

  // Without this header, axios sets a URL-encoded type on React Native, where Android rejects the request.
  const headers = { ...requestOptions.headers, 'Content-Type': 'multipart/form-data' };
  const { data } = await client.post('/documents', form, { ...requestOptions, headers, timeout: 0 });
  return data;
}

/**
 * @param {Schemas['DocumentTags']} tags
 * @returns {Promise<Schemas['Document']>}
 */
export async function retagDocument(documentId, tags, requestOptions) {
  const { data } = await client.patch(`/documents/${documentId}`, tags, requestOptions);
  return data;
}

export async function deleteDocument(documentId) {
  await client.delete(`/documents/${documentId}`);
}

/** An expo-image source for one page. `size` is `thumbnail` or `preview`. */
export function getPageImageSource(documentId, pageNumber, size) {
  return {
    uri: getApiUrl(`/documents/${documentId}/pages/${pageNumber}?size=${size}`),
    headers: getAuthorizationHeaders(),
  };
}
