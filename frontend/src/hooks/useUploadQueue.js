import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { enqueueUpload, getStoredFileUri } from '../services/uploadQueue';
import { useActiveUploadStore, useUploadStore } from '../stores/uploadStore';
import { convertUploadToDocument } from '../utils/documentGroups';
import { belongsToAccount } from '../utils/uploadRules';
import { useAccount } from './useAccount';

/** The `{ userId, carrierId }` that the signed-in user's uploads are bound to. */
export function useUploadAccount() {
  const { user, carrier } = useAccount();
  const carrierId = carrier?.id ?? null;
  return useMemo(() => ({ userId: user.id, carrierId }), [user.id, carrierId]);
}

/** The signed-in user's uploads for their carrier, oldest first, in the shape of documents. */
export function useUploads() {
  const account = useUploadAccount();
  const uploads = useUploadStore((state) => state.uploads);
  const activeUploadId = useActiveUploadStore((state) => state.uploadId);

  return useMemo(
    () =>
      uploads
        .filter((upload) => belongsToAccount(upload, account))
        .map((upload) => convertUploadToDocument(upload, activeUploadId)),
    [uploads, account, activeUploadId],
  );
}

export function useUpload(uploadId) {
  return useUploads().find(({ id }) => id === uploadId);
}

/** The user's uploads for a carrier that they have left. These are never sent. */
export function useOrphanedUploads() {
  const account = useUploadAccount();
  return useUploadStore((state) => state.uploads)
    .filter((upload) => upload.userId === account.userId && !belongsToAccount(upload, account))
    .map((upload) => convertUploadToDocument(upload, null));
}

export function useUnsentDocumentCount() {
  return useUploads().length;
}

/** From 0 to 1 while `uploadId` is being sent. */
export function useUploadProgress(uploadId) {
  return useActiveUploadStore((state) => (state.uploadId === uploadId ? state.progress : 0));
}

export function useEnqueueUpload() {
  return useMutation({ mutationFn: (uploadId) => enqueueUpload(uploadId) });
}

export function useStoredFileUri(fileName) {
  return useQuery({
    queryKey: ['storedFile', fileName],
    queryFn: () => getStoredFileUri(fileName),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  }).data;
}
