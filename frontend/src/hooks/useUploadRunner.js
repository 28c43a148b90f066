import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startUploadRunner } from '../services/uploadRunner';
import { useSessionStore } from '../stores/sessionStore';
import { cacheUploadedDocument } from './useDocuments';
import { useUploadAccount } from './useUploadQueue';

/** Sends the signed-in user's queued documents for as long as it is mounted. */
export function useUploadRunner() {
  const queryClient = useQueryClient();
  const account = useUploadAccount();
  const token = useSessionStore(({ session }) => (session?.userId === account.userId ? session.token : null));

  useEffect(() => {
    if (!token) return undefined;
    const onUploaded = (document) => cacheUploadedDocument(queryClient, document);
    return startUploadRunner({ account, token, onUploaded });
  }, [account, token, queryClient]);
}
