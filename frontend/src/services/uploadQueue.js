// Changes to an upload and its stored files. A file is stored before the upload refers to it, and
// deleted only after the upload has stopped referring to it, so a crash never loses a page.
import { randomUUID } from 'expo-crypto';

import { getAdapters } from '../adapters/registry';
import { PDF_MEDIA_TYPE } from '../constants/documents';
import {
  findUpload,
  getUploads,
  insertUpload,
  removeUpload,
  updateUpload,
  useUploadStore,
} from '../stores/uploadStore';
import { ApiError } from '../utils/errors';
import { encodePage } from './pageEncoder';

async function storeFile(temporaryUri, mediaType) {
  const fileName = `${randomUUID()}.${mediaType === PDF_MEDIA_TYPE ? 'pdf' : 'jpg'}`;
  await getAdapters().fileSystem.storeFile(temporaryUri, fileName);
  return { fileName, rotationDegrees: 0 };
}

function storeFiles(temporaryUris, mediaType) {
  return Promise.all(temporaryUris.map((uri) => storeFile(uri, mediaType)));
}

/** A file that cannot be deleted only wastes space, so a failure is ignored. */
async function deleteFiles(files) {
  await Promise.allSettled(files.map(({ fileName }) => getAdapters().fileSystem.deleteStoredFile(fileName)));
}

export async function getStoredFileUri(fileName) {
  const uri = await getAdapters().fileSystem.findStoredFileUri(fileName);
  if (!uri) throw new ApiError({ code: 'file_missing', message: `The stored file ${fileName} does not exist` });
  return uri;
}

/** Stores captured files as an upload in the state `editing`, and resolves with its id. */
export async function createUpload({ account, uris, mediaType, originalName = null, type, loadRef }) {
  const id = randomUUID();
  await insertUpload({
    id,
    ...account,
    uploadState: 'editing',
    type,
    loadRef,
    mediaType,
    files: await storeFiles(uris, mediaType),
    originalName,
    retryCount: 0,
    refusalCode: null,
    createdAt: new Date().toISOString(),
  });
  return id;
}

/** Sets the upload's files, and deletes the ones that it no longer has. */
export async function setUploadFiles(uploadId, files, otherChanges) {
  const keptNames = files.map(({ fileName }) => fileName);
  const droppedFiles = findUpload(uploadId).files.filter(({ fileName }) => !keptNames.includes(fileName));
  await updateUpload(uploadId, { ...otherChanges, files });
  await deleteFiles(droppedFiles);
}

export async function addPages(uploadId, uris, { replacesPages = false } = {}) {
  const newFiles = await storeFiles(uris, findUpload(uploadId).mediaType);
  await setUploadFiles(uploadId, replacesPages ? newFiles : [...findUpload(uploadId).files, ...newFiles]);
}

/** One page at a time, because each decodes to about 50 MB. */
async function encodePages(files, mediaType) {
  const encodedFiles = [];
  try {
    for (const { fileName, rotationDegrees } of files) {
      const encodedUri = await encodePage(await getStoredFileUri(fileName), rotationDegrees);
      encodedFiles.push(await storeFile(encodedUri, mediaType));
    }
    return encodedFiles;
  } catch (error) {
    await deleteFiles(encodedFiles);
    const details = { pageNumber: encodedFiles.length + 1 };
    throw new ApiError({ code: 'page_unreadable', message: error.message, details });
  }
}

/** Ends editing: replaces each image with its rotated, compressed page, and queues the upload. */
export async function enqueueUpload(uploadId) {
  const { files, mediaType } = findUpload(uploadId);
  const finalFiles = mediaType === PDF_MEDIA_TYPE ? files : await encodePages(files, mediaType);
  await setUploadFiles(uploadId, finalFiles, { uploadState: 'queued' });
}

export function retryUpload(uploadId) {
  return updateUpload(uploadId, { uploadState: 'queued', retryCount: 0, refusalCode: null });
}

export async function deleteUpload(uploadId) {
  const files = findUpload(uploadId)?.files ?? [];
  await removeUpload(uploadId);
  await deleteFiles(files);
}

export async function deleteUserUploads(userId) {
  const uploads = getUploads().filter((upload) => upload.userId === userId);
  await Promise.all(uploads.map(({ id }) => deleteUpload(id)));
}

/** Resolves with true when the user saves the upload, and with false when they discard it. */
export function waitUntilSaved(uploadId) {
  return new Promise((resolve) => {
    const unsubscribe = useUploadStore.subscribe(() => {
      const upload = findUpload(uploadId);
      if (upload?.uploadState === 'editing') return;
      unsubscribe();
      resolve(upload !== undefined);
    });
  });
}
