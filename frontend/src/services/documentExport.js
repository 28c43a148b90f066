// Shares and prints a document, whether the server has it or it is still an upload on the phone.
import { getAdapters } from '../adapters/registry';
import { PDF_MEDIA_TYPE } from '../constants/documents';
import { downloadFile, shareCopy, shareDownload, shareHtmlAsPdf } from './fileService';
import { getStoredFileUri } from './uploadQueue';

const EXTENSIONS = { [PDF_MEDIA_TYPE]: 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp' };
const PAGES_STYLE = `@page { margin: 0 } body { margin: 0 }
img { display: block; width: 100%; aspect-ratio: 8.5 / 10.9; object-fit: contain; break-inside: avoid }`;

const getFilePath = (document) => `/documents/${document.id}/file`;
const getFileName = (baseName, mediaType) => `${baseName}.${EXTENSIONS[mediaType]}`;

function getStoredUris(upload) {
  return Promise.all(upload.files.map(({ fileName }) => getStoredFileUri(fileName)));
}

async function createPagesHtml(imageUris, mediaType) {
  const images = await Promise.all(imageUris.map((uri) => getAdapters().fileSystem.readBase64(uri)));
  const imageTags = images.map((base64) => `<img src="data:${mediaType};base64,${base64}">`);
  return `<!doctype html><style>${PAGES_STYLE}</style>${imageTags.join('')}`;
}

async function shareUpload(upload, baseName) {
  const uris = await getStoredUris(upload);
  const { mediaType } = upload;
  if (uris.length === 1) await shareCopy(uris[0], { fileName: getFileName(baseName, mediaType), mimeType: mediaType });
  else
    await shareHtmlAsPdf(await createPagesHtml(uris, mediaType), { fileName: getFileName(baseName, PDF_MEDIA_TYPE) });
}

/** `baseName` is the file name without its extension. */
export function shareDocument(document, baseName) {
  if (document.files) return shareUpload(document, baseName);

  const mimeType = document.mediaType;
  return shareDownload(getFilePath(document), { fileName: getFileName(baseName, mimeType), mimeType });
}

export async function printDocument(document, baseName) {
  const uris = document.files
    ? await getStoredUris(document)
    : [await downloadFile(getFilePath(document), { fileName: getFileName(baseName, document.mediaType) })];

  const { printer } = getAdapters();
  if (document.mediaType === PDF_MEDIA_TYPE) await printer.printPdf(uris[0]);
  else await printer.printHtml(await createPagesHtml(uris, document.mediaType));
}
