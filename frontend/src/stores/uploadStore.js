import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A document that the server has not confirmed yet.
 *
 * @typedef {object} Upload
 * @property {string} id Sent with every attempt and kept by the server, so a retry makes no second document.
 * @property {string} userId
 * @property {string} carrierId
 * @property {'editing' | 'queued' | 'failed'} uploadState
 * @property {string} type
 * @property {string | null} loadRef
 * @property {string} mediaType Of the files: one PDF, or an image per page.
 * @property {{ fileName: string, rotationDegrees: number }[]} files Stored files, in page order.
 * @property {string | null} originalName The name of an imported PDF.
 * @property {number} retryCount
 * @property {string | null} refusalCode The error code with which the upload was refused.
 * @property {string} createdAt
 */

/** The uploads of every user of this phone, oldest first. They outlast sign-out. */
export const useUploadStore = create(
  persist(() => ({ uploads: [] }), {
    name: 'uploads',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The request in flight. `progress` runs from 0 to 1. */
export const useActiveUploadStore = create(() => ({ uploadId: null, progress: 0 }));

/** @returns {Upload[]} */
export function getUploads() {
  return useUploadStore.getState().uploads;
}

export function findUpload(uploadId) {
  return getUploads().find(({ id }) => id === uploadId);
}

// Each change is visible at once, and its promise resolves when it is on disk.

export async function insertUpload(upload) {
  await useUploadStore.setState({ uploads: [...getUploads(), upload] });
}

export async function updateUpload(uploadId, changes) {
  const uploads = getUploads().map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload));
  await useUploadStore.setState({ uploads });
}

export async function removeUpload(uploadId) {
  await useUploadStore.setState({ uploads: getUploads().filter(({ id }) => id !== uploadId) });
}
