import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { installAdapters } from '../../adapters/registry';
import { findUpload, updateUpload, useActiveUploadStore, useUploadStore } from '../../stores/uploadStore';
import { createDocumentAdapters } from '../../testing/createDocumentAdapters';
import { ApiError } from '../../utils/errors';
import { retagDocument, uploadDocument } from '../documentService';
import { createUpload, deleteUpload, enqueueUpload, retryUpload } from '../uploadQueue';
import { startUploadRunner } from '../uploadRunner';

jest.mock('../documentService');

const ACCOUNT = { userId: 'user-1', carrierId: 'carrier-1' };
const HOUR_MS = 3_600_000;
let adapters;
let stopRunner;

const acceptUpload = async ({ id, type, loadRef }) => ({ id, type, loadRef });
const failWith = (status, code = 'any') => uploadDocument.mockRejectedValue(new ApiError({ status, code }));
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Leaves each upload pending until its signal aborts it. */
function stallUploads() {
  uploadDocument.mockImplementation(
    (_upload, _parts, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
  );
}

async function queueScan(account = ACCOUNT) {
  const uploadId = await createUpload({
    account,
    uris: ['1.jpg', '2.jpg'],
    mediaType: 'image/jpeg',
    type: 'bol',
    loadRef: null,
  });
  await enqueueUpload(uploadId);
  return uploadId;
}

async function startRunner() {
  stopRunner = startUploadRunner({ account: ACCOUNT, token: 'token-1', onUploaded: jest.fn() });
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  adapters = createDocumentAdapters();
  installAdapters(adapters);
  useUploadStore.setState({ uploads: [] });
  uploadDocument.mockReset().mockImplementation(acceptUpload);
});

afterEach(async () => {
  stopRunner();
  await advanceTime();
  jest.useRealTimers();
});

it('sends the encoded pages in order with its own token, and then deletes them', async () => {
  const uploadId = await queueScan();

  await startRunner();

  expect(uploadDocument).toHaveBeenCalledWith(
    expect.objectContaining({ id: uploadId }),
    ['encoded:1.jpg', 'encoded:2.jpg'],
    expect.objectContaining({ headers: { Authorization: 'Bearer token-1' } }),
  );
  expect(findUpload(uploadId)).toBeUndefined();
  expect(adapters.storedFiles.size).toBe(0);
});

it('sends what was queued before a restart', async () => {
  const uploadId = await queueScan();
  const storedQueue = await AsyncStorage.getItem('uploads');
  useUploadStore.setState({ uploads: [] });
  await AsyncStorage.setItem('uploads', storedQueue);
  await useUploadStore.persist.rehydrate();

  await startRunner();

  expect(uploadDocument.mock.calls[0][0].id).toBe(uploadId);
});

it('reports progress', async () => {
  stallUploads();
  const uploadId = await queueScan();
  await startRunner();

  uploadDocument.mock.calls[0][2].onUploadProgress({ progress: 0.6 });

  expect(useActiveUploadStore.getState()).toEqual({ uploadId, progress: 0.6 });
});

it('makes no attempt while offline, and sends on reconnecting', async () => {
  onlineManager.setOnline(false);
  const uploadId = await queueScan();
  await startRunner();
  await advanceTime(HOUR_MS);
  expect(uploadDocument).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await advanceTime();

  expect(findUpload(uploadId)).toBeUndefined();
});

it('spends no retry when the signal drops in mid-upload', async () => {
  stallUploads();
  const uploadId = await queueScan();
  await startRunner();

  onlineManager.setOnline(false);
  await advanceTime();

  expect(findUpload(uploadId)).toMatchObject({ uploadState: 'queued', retryCount: 0 });
});

it('waits 3, 9, 27 and 81 seconds between attempts', async () => {
  const startMs = Date.now();
  const attemptSeconds = [];
  uploadDocument.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    throw new ApiError({ status: 500, code: 'internal_error' });
  });
  await queueScan();

  await startRunner();
  await advanceTime(HOUR_MS);

  expect(attemptSeconds).toEqual([0, 3, 12, 39, 120]);
});

it.each([undefined, 500, 503, 429])(
  'stays queued after status %s, and fails after the fifth with its pages kept',
  async (status) => {
    failWith(status);
    const uploadId = await queueScan();

    await startRunner();
    expect(findUpload(uploadId)).toMatchObject({ uploadState: 'queued', retryCount: 1 });

    await advanceTime(HOUR_MS);
    expect(findUpload(uploadId)).toMatchObject({ uploadState: 'failed', retryCount: 5, refusalCode: null });
    expect(adapters.storedFiles.size).toBe(2);
  },
);

it('sends a failed upload again under the same id on Retry', async () => {
  failWith(500);
  const uploadId = await queueScan();
  await startRunner();
  await advanceTime(HOUR_MS);
  uploadDocument.mockImplementation(acceptUpload);

  await retryUpload(uploadId);
  await advanceTime();

  expect(uploadDocument.mock.calls.map(([{ id }]) => id)).toEqual(Array(6).fill(uploadId));
});

it.each([413, 415, 422])('fails at once with the reason on status %s', async (status) => {
  failWith(status, 'file_corrupt');
  const uploadId = await queueScan();

  await startRunner();
  await advanceTime(HOUR_MS);

  expect(uploadDocument).toHaveBeenCalledTimes(1);
  expect(findUpload(uploadId)).toMatchObject({ uploadState: 'failed', refusalCode: 'file_corrupt' });
});

it('stops on a 401 and keeps the queue for the next sign-in', async () => {
  failWith(401);
  const uploadId = await queueScan();

  await startRunner();
  await advanceTime(HOUR_MS);

  expect(uploadDocument).toHaveBeenCalledTimes(1);
  expect(findUpload(uploadId)).toMatchObject({ uploadState: 'queued', retryCount: 0 });
});

it('never sends the uploads of another user or for another carrier', async () => {
  await queueScan({ ...ACCOUNT, userId: 'user-2' });
  await queueScan({ ...ACCOUNT, carrierId: 'carrier-2' });

  await startRunner();
  await advanceTime(HOUR_MS);

  expect(uploadDocument).not.toHaveBeenCalled();
});

it('sends the next upload while one is backing off', async () => {
  uploadDocument.mockRejectedValueOnce(new ApiError({ status: 500, code: 'internal_error' }));
  await queueScan();
  const secondId = await queueScan();

  await startRunner();

  expect(findUpload(secondId)).toBeUndefined();
});

it('counts 90 seconds without progress as a failed attempt', async () => {
  stallUploads();
  const uploadId = await queueScan();

  await startRunner();
  await advanceTime(90_000);

  expect(findUpload(uploadId).retryCount).toBe(1);
});

it('aborts the request of an upload that the user deletes', async () => {
  stallUploads();
  const uploadId = await queueScan();
  await startRunner();

  await deleteUpload(uploadId);

  expect(uploadDocument.mock.calls[0][2].signal.aborted).toBe(true);
});

it('applies tags that changed after an earlier attempt reached the server', async () => {
  const uploadId = await queueScan();
  await updateUpload(uploadId, { type: 'receipt' });
  uploadDocument.mockResolvedValue({ id: uploadId, type: 'bol', loadRef: null });

  await startRunner();

  expect(retagDocument).toHaveBeenCalledWith(uploadId, { type: 'receipt', loadRef: null }, expect.anything());
});

it('fails an upload whose file is gone from the phone', async () => {
  const uploadId = await queueScan();
  adapters.storedFiles.clear();

  await startRunner();

  expect(findUpload(uploadId)).toMatchObject({ uploadState: 'failed', refusalCode: 'file_missing' });
});
