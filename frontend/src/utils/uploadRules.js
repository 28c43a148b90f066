const MAX_RETRY_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 3000;
const BACKOFF_FACTOR = 3;
const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** 3, 9, 27 and 81 seconds, so that the retries outlast a server restart. */
export function getRetryDelayMs(retryCount) {
  return FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** (retryCount - 1);
}

function isRefusal({ status, code }) {
  const isClientError = status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
  return isClientError || code === 'file_missing';
}

/** Returns the changes to `upload` after an attempt, made online and signed in, failed with `error`. */
export function getFailureChanges(upload, error) {
  if (isRefusal(error)) {
    return { uploadState: 'failed', refusalCode: error.code };
  }
  const retryCount = upload.retryCount + 1;
  return { uploadState: retryCount < MAX_RETRY_COUNT ? 'queued' : 'failed', retryCount };
}

/** An upload is sent only under the user and the carrier that it was captured for. */
export function belongsToAccount(upload, { userId, carrierId }) {
  return upload.userId === userId && upload.carrierId === carrierId;
}
