import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { showErrorToast } from '../components/ui';
import * as fuelCardService from '../services/fuelCardService';
import { listCachedItems, usePagedQuery } from './usePagedQuery';

const TOPIC_KEY = ['fuelCards'];
const OVERVIEW_KEY = [...TOPIC_KEY, 'overview'];
const TRANSACTION_LISTS_KEY = [...TOPIC_KEY, 'transactions'];
const MAX_RECEIPT_RETRY_COUNT = 5;

const getTransactionKey = (transactionId) => [...TOPIC_KEY, 'transaction', transactionId];

export function useFuelCards() {
  return useQuery({ queryKey: OVERVIEW_KEY, queryFn: fuelCardService.getOverview });
}

/** Returns a function that refetches every card query on screen. */
export function useFuelCardRefresh() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: TOPIC_KEY });
}

function replaceCard(overview, card) {
  const isKnown = overview.cards.some(({ id }) => id === card.id);
  const cards = isKnown
    ? overview.cards.map((other) => (other.id === card.id ? card : other))
    : [...overview.cards, card];
  return { ...overview, cards };
}

/**
 * Never optimistic: the cache changes only to the card that the server returned. It refetches after
 * a failure too, since a request whose response was lost may have been applied.
 */
function useCardMutation(mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    async onSuccess(card) {
      // A read that began before the change would overwrite it with the old status.
      await queryClient.cancelQueries({ queryKey: OVERVIEW_KEY });
      if (card) queryClient.setQueryData(OVERVIEW_KEY, (overview) => overview && replaceCard(overview, card));
      getAdapters().haptics.notifySuccess();
    },
    onError: () => getAdapters().haptics.notifyError(),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY });
    },
  });
}

export function useRequestCard() {
  return useCardMutation((request) => fuelCardService.requestCard(request));
}

export function useChangeCard(cardId) {
  return useCardMutation((changes) => fuelCardService.changeCard(cardId, changes));
}

export function useSetCardLocked(cardId) {
  return useCardMutation((isLocked) => fuelCardService.setCardLocked(cardId, isLocked));
}

export function useReportCardLost(cardId) {
  return useCardMutation(() => fuelCardService.reportCardLost(cardId));
}

export function useCancelCardRequest(cardId) {
  return useCardMutation(() => fuelCardService.cancelCardRequest(cardId));
}

/** @param {{ cardId?: string, status?: string, limit?: number }} filters */
export function useFuelTransactions(filters) {
  return usePagedQuery({
    queryKey: [...TRANSACTION_LISTS_KEY, filters],
    fetchPage: (cursor) => fuelCardService.listTransactions({ ...filters, cursor }),
  });
}

/** Starts from the copy in a cached list, so that it opens at once and offline. */
export function useFuelTransaction(transactionId) {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: getTransactionKey(transactionId),
    queryFn: () => fuelCardService.getTransaction(transactionId),
    initialData: () => listCachedItems(queryClient, TRANSACTION_LISTS_KEY).find(({ id }) => id === transactionId),
    initialDataUpdatedAt: 0,
  });
}

/** Linking a receipt moves no money, so offline it waits for a connection, across restarts too. */
export const RECEIPT_MUTATION_OPTIONS = {
  mutationKey: [...TOPIC_KEY, 'receipt'],
  mutationFn: ({ transactionId, documentId }) => fuelCardService.setReceipt(transactionId, documentId),
  networkMode: 'online',
  scope: { id: 'fuelReceipts' },
  meta: { persist: true },
  retry: (retryCount, error) => error.isTransient && retryCount < MAX_RECEIPT_RETRY_COUNT,
  onSuccess: (transaction, _variables, _onMutateResult, { client }) =>
    client.setQueryData(getTransactionKey(transaction.id), transaction),
  onError: (error) => showErrorToast(error),
};

/** The id of the transaction's receipt, unsent changes included. `setReceipt(null)` unlinks it. */
export function useReceipt({ id: transactionId, receiptDocumentId }) {
  const { mutate } = useMutation(RECEIPT_MUTATION_OPTIONS);
  const unsentChange = useMutationState({
    filters: { mutationKey: RECEIPT_MUTATION_OPTIONS.mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  }).findLast((change) => change.transactionId === transactionId);

  return {
    documentId: unsentChange ? unsentChange.documentId : receiptDocumentId,
    setReceipt: (documentId) => mutate({ transactionId, documentId }),
  };
}

export function useFuelSavings() {
  return useQuery({ queryKey: [...TOPIC_KEY, 'savings'], queryFn: fuelCardService.getSavings });
}

/** @param {{ year: number, quarter: number }} period */
export function useIftaReport(period) {
  return useQuery({ queryKey: [...TOPIC_KEY, 'ifta', period], queryFn: () => fuelCardService.getIftaReport(period) });
}

export function useShareIftaCsv(period) {
  return useMutation({
    mutationFn: () => fuelCardService.shareIftaCsv(period),
    onError: (error) => showErrorToast(error),
  });
}
