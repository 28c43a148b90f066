import { Image } from 'expo-image';

import { getAdapters } from '../adapters/registry';
import { PDF_MEDIA_TYPE } from '../constants/documents';
import { getSession } from '../stores/sessionStore';
import { ApiError } from '../utils/errors';
import { client } from './client';

const DOWNLOAD_TIMEOUT_MS = 180_000;
const MAX_FILE_NAME_LENGTH = 80;

/** `fileName` may hold text that a user typed, such as an invoice number with a slash. */
function sanitizeFileName(fileName) {
  return fileName
    .replace(/[^\p{L}\p{N} ._-]+/gu, '-')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^\.+/, '');
}

/** Decodes a JSON error body, which arrives as bytes too, so that the client can read its code. */
function decodeResponse(data, headers, status) {
  const isJsonError = status >= 400 && headers['content-type']?.includes('application/json');
  return isJsonError ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Writes text or bytes to a temporary file and resolves with its URI. */
function writeFile(content, fileName) {
  return getAdapters().fileSystem.writeTemporaryFile(sanitizeFileName(fileName), content);
}

/** Downloads an API path to a temporary file and resolves with its URI. */
export async function downloadFile(apiPath, { fileName, params }) {
  const session = getSession();
  const { data } = await client.get(apiPath, {
    params,
    responseType: 'arraybuffer',
    transformResponse: decodeResponse,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  // A slow download must not open its share sheet in front of the next user.
  if (getSession() !== session)
    throw new ApiError({ code: 'signed_out', message: `The session ended during ${apiPath}` });
  return writeFile(new Uint8Array(data), fileName);
}

export async function shareDownload(apiPath, { fileName, mimeType, params }) {
  const uri = await downloadFile(apiPath, { fileName, params });
  await getAdapters().sharing.shareFile(uri, { fileName, mimeType });
}

/** iOS shares a file under its own name, so this shares a copy named `fileName`. */
export async function shareCopy(sourceUri, { fileName, mimeType }) {
  const { fileSystem, sharing } = getAdapters();
  await sharing.shareFile(await writeFile(await fileSystem.readBytes(sourceUri), fileName), { fileName, mimeType });
}

/** `marginPoints` repeats the `@page` margin of `html`, which iOS ignores. */
export async function shareHtmlAsPdf(html, { fileName, marginPoints = 0 }) {
  const { fileSystem, printer } = getAdapters();
  const printedUri = await printer.createPdf(html, { marginPoints });
  try {
    await shareCopy(printedUri, { fileName, mimeType: PDF_MEDIA_TYPE });
  } finally {
    await fileSystem.deleteTemporaryFile(printedUri);
  }
}

/** Deletes the page images and downloads of a user who signed out. Unsent uploads stay. */
export function clearCachedFiles() {
  return Promise.allSettled([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    getAdapters().fileSystem.clearTemporaryFiles(),
  ]);
}
