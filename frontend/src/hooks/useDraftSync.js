import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { deleteDraft, getFieldsToSend, keepPhoneVersion, saveAsNewDraft, syncDraft } from '../services/draftSync';
import { findEdit, isUnsynced, removeEdit, useDraftStore } from '../stores/draftStore';
import { useUploadStore } from '../stores/uploadStore';
import { useAccount } from './useAccount';
import { getInvoiceQueryKey, INVOICES_QUERY_KEY } from './useInvoices';
import { useIsOnline } from './useIsOnline';

const SYNC_DELAY_MS = 700;
const RETRY_INTERVAL_MS = 15_000;

/** The signed-in user's edits, newest first. */
export function useDraftEdits() {
  const userId = useAccount().user.id;
  const edits = useDraftStore((state) => state.edits);
  return useMemo(() => edits.filter((edit) => edit.userId === userId), [edits, userId]);
}

/** The edits that the server does not have yet. */
export function useUnsyncedEdits() {
  const edits = useDraftEdits();
  return useMemo(() => edits.filter(isUnsynced), [edits]);
}

/** Unlike `useUnsyncedEdits`, it does not render its caller again for each character typed in a draft. */
export function useUnsyncedDraftIds() {
  const userId = useAccount().user.id;
  return useDraftStore(
    useShallow(({ edits }) => edits.filter((edit) => edit.userId === userId && isUnsynced(edit)).map(({ id }) => id)),
  );
}

/** Returns `syncDraft(id)`, bound to the query cache. */
export function useSyncDraft() {
  const queryClient = useQueryClient();

  return useCallback(
    (id) =>
      syncDraft(id, (invoice) => {
        queryClient.setQueryData(getInvoiceQueryKey(id), invoice);
        queryClient.invalidateQueries({ queryKey: INVOICES_QUERY_KEY });
      }),
    [queryClient],
  );
}

/** Sends edits shortly after they stop changing, when an upload ends, and when the connection returns. */
export function useBackgroundDraftSync() {
  const edits = useUnsyncedEdits();
  const uploadCount = useUploadStore((state) => state.uploads.length);
  const isOnline = useIsOnline();
  const sync = useSyncDraft();

  useEffect(() => {
    const sendableEdits = edits.filter((edit) => !edit.refusal && getFieldsToSend(edit));
    if (!isOnline || sendableEdits.length === 0) return undefined;

    // A failure is not lost: a refusal is stored on the edit, and anything else is retried.
    const syncAll = () => Promise.allSettled(sendableEdits.map(({ id }) => sync(id)));
    const delayTimer = setTimeout(syncAll, SYNC_DELAY_MS);
    const retryTimer = setInterval(syncAll, RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(delayTimer);
      clearInterval(retryTimer);
    };
  }, [edits, uploadCount, isOnline, sync]);
}

/** `mutate(id)` deletes a draft, with any edit of it that is still on the phone. */
export function useDeleteDraft() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: deleteDraft,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: INVOICES_QUERY_KEY });
    },
  });
}

/** The ways out of a 409 on the edit of draft `id`. */
export function useResolveConflict(id) {
  const queryClient = useQueryClient();

  function discardEdit() {
    const { invoice } = findEdit(id).refusal.details;
    if (invoice) queryClient.setQueryData(getInvoiceQueryKey(id), invoice);
    queryClient.invalidateQueries({ queryKey: INVOICES_QUERY_KEY });
    return removeEdit(id);
  }

  return { keepPhoneVersion: () => keepPhoneVersion(id), saveAsNewDraft: () => saveAsNewDraft(id), discardEdit };
}
