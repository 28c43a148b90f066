import { onlineManager } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { findUpload, getUploads, updateUpload, useActiveUploadStore, useUploadStore } from '../stores/uploadStore';
import { belongsToAccount, getFailureChanges, getRetryDelayMs } from '../utils/uploadRules';
import { retagDocument, uploadDocument } from './documentService';
import { deleteUpload, getStoredFileUri } from './uploadQueue';

/** An attempt with no progress for this long counts as failed. A total timeout would fail large files on slow links. */
const STALL_TIMEOUT_MS = 90_000;

function createFormParts({ files, mediaType }) {
  return Promise.all(
    files.map(async ({ fileName }) => {
      const uri = await getStoredFileUri(fileName);
      return getAdapters().fileSystem.createFormPart(uri, { name: fileName, mimeType: mediaType });
    }),
  );
}

async function sendUpload(upload, { token, controller }) {
  const requestOptions = { signal: controller.signal, headers: { Authorization: `Bearer ${token}` } };
  let stallTimer;
  function reportProgress(progress) {
    useActiveUploadStore.setState({ uploadId: upload.id, progress });
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  try {
    reportProgress(0);
    const document = await uploadDocument(upload, await createFormParts(upload), {
      ...requestOptions,
      onUploadProgress: (event) => reportProgress(event.progress ?? 0),
    });
    // The server keeps the tags of the first attempt that reached it; the user may have changed them since.
    const { type, loadRef } = findUpload(upload.id) ?? upload;
    const hasOldTags = type !== document.type || (loadRef !== null && loadRef !== document.loadRef);
    return hasOldTags ? await retagDocument(upload.id, { type, loadRef }, requestOptions) : document;
  } finally {
    clearTimeout(stallTimer);
  }
}

/**
 * Sends the queued uploads of `account`, oldest first and one at a time, while the phone is online.
 * Every request carries `token`, whoever signs in later. Returns a function that stops it.
 */
export function startUploadRunner({ account, token, onUploaded }) {
  const backoffTimersById = new Map();
  let attempt = null;
  let isStopped = false;

  const isDue = (upload) =>
    belongsToAccount(upload, account) && upload.uploadState === 'queued' && !backoffTimersById.has(upload.id);

  function startBackoff(uploadId, delayMs) {
    const timer = setTimeout(() => {
      backoffTimersById.delete(uploadId);
      advanceQueue();
    }, delayMs);
    backoffTimersById.set(uploadId, timer);
  }

  async function recordFailure(upload, error) {
    if (error.status === 401) stopRunner();
    if (attempt.isInterrupted || !onlineManager.isOnline()) return;

    const changes = getFailureChanges(upload, error);
    if (changes.uploadState === 'queued') startBackoff(upload.id, getRetryDelayMs(changes.retryCount));
    await updateUpload(upload.id, changes);
  }

  async function runAttempt(upload) {
    attempt = { uploadId: upload.id, controller: new AbortController(), isInterrupted: false };
    try {
      onUploaded(await sendUpload(upload, { token, controller: attempt.controller }));
      await deleteUpload(upload.id);
    } catch (error) {
      await recordFailure(upload, error);
    } finally {
      attempt = null;
      useActiveUploadStore.setState({ uploadId: null, progress: 0 });
      advanceQueue();
    }
  }

  /** Starts the next attempt, or interrupts one that must not continue. An interruption spends no retry. */
  function advanceQueue() {
    const canSend = !isStopped && onlineManager.isOnline();
    if (attempt && !(canSend && findUpload(attempt.uploadId))) {
      attempt.isInterrupted = true;
      attempt.controller.abort();
    }
    const nextUpload = !attempt && canSend ? getUploads().find(isDue) : undefined;
    if (nextUpload) runAttempt(nextUpload);
  }

  function clearBackoffs() {
    backoffTimersById.forEach((timer) => clearTimeout(timer));
    backoffTimersById.clear();
  }

  function stopRunner() {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearBackoffs();
    advanceQueue();
  }

  const subscriptions = [
    useUploadStore.subscribe(advanceQueue),
    onlineManager.subscribe(() => {
      clearBackoffs();
      advanceQueue();
    }),
  ];
  advanceQueue();
  return stopRunner;
}
