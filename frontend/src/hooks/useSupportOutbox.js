import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import * as supportService from '../services/supportService';
import {
  enqueueMessage,
  removeUnsentMessage,
  setComposerText,
  updateUnsentMessage,
  useSupportOutboxStore,
} from '../stores/supportOutboxStore';
import { listItems, prependItem } from '../utils/pagedData';
import { belongsToAccount } from '../utils/uploadRules';
import { useIsOnline } from './useIsOnline';
import { MESSAGES_QUERY_KEY } from './useSupport';
import { useUploadAccount, useUploads } from './useUploadQueue';

/** The signed-in user's unsent messages, oldest first. */
export function useUnsentMessages() {
  const account = useUploadAccount();
  const messages = useSupportOutboxStore((state) => state.messages);
  return useMemo(() => messages.filter((message) => belongsToAccount(message, account)), [messages, account]);
}

/** The composer's text, and `submit(attachments)`, which moves it to the outbox. */
export function useComposer() {
  const account = useUploadAccount();
  const text = useSupportOutboxStore((state) => state.composerTexts[account.userId] ?? '');
  const setText = (value) => setComposerText(account.userId, value);

  function submit({ documentId, invoiceId }) {
    const at = new Date().toISOString();
    enqueueMessage({ id: randomUUID(), ...account, body: text.trim(), documentId, invoiceId, at });
    setText('');
  }

  return { text, setText, submit };
}

/** Sends a failed message again, without an invoice or a document that the server no longer has. */
export function retryMessage({ id, errorCode }) {
  updateUnsentMessage(id, {
    errorCode: undefined,
    ...(errorCode === 'invoice_not_found' && { invoiceId: undefined }),
    ...(errorCode === 'document_not_found' && { documentId: undefined }),
  });
}

/** Shows a confirmed message before the refetch ends, so that its bubble never disappears. */
function cacheSentMessage(queryClient, message) {
  queryClient.setQueryData(MESSAGES_QUERY_KEY, (data) =>
    listItems(data).some(({ id }) => id === message.id) ? data : prependItem(data, message),
  );
  queryClient.invalidateQueries({ queryKey: MESSAGES_QUERY_KEY });
}

/** Sends the outbox one message at a time. A message waits for signal, and for its attachment's upload. */
export function useSupportOutboxSender() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const uploads = useUploads();
  const nextMessage = useUnsentMessages().find(
    ({ errorCode, documentId }) => !errorCode && !uploads.some(({ id }) => id === documentId),
  );
  const { mutate: sendMessage, isPending } = useMutation({
    mutationFn: (message) => supportService.sendMessage(message),
    onSuccess(message) {
      cacheSentMessage(queryClient, message);
      removeUnsentMessage(message.id);
    },
    onError(error, { id }) {
      if (error.code !== 'offline') updateUnsentMessage(id, { errorCode: error.code ?? 'request_failed' });
    },
  });

  useEffect(() => {
    if (nextMessage && isOnline && !isPending) sendMessage(nextMessage);
  }, [nextMessage, isOnline, isPending, sendMessage]);
}
