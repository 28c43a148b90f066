import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as debtorService from '../services/debtorService';
import { matchesDebtor } from '../utils/debtors';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

const RECENT_KEY = ['debtors', 'recent'];
const getDetailKey = (debtorId) => ['debtors', 'detail', debtorId];

/** Disabled while `debtorId` is null. The result's `id` differs from `debtorId` if the debtor was merged. */
export function useDebtor(debtorId) {
  return useQuery({
    queryKey: getDetailKey(debtorId),
    queryFn: () => debtorService.getDebtor(debtorId),
    enabled: Boolean(debtorId),
  });
}

/** Returns a function that makes a debtor available to `useDebtor`, offline too. */
export function useCacheDebtor() {
  const queryClient = useQueryClient();
  return (debtor) => queryClient.setQueryData(getDetailKey(debtor.id), debtor);
}

/** A new invoice changes the list without a `debtors` event, so every mount refetches it. */
export function useRecentDebtors() {
  return useQuery({ queryKey: RECENT_KEY, queryFn: debtorService.listRecentDebtors, refetchOnMount: 'always' });
}

/** A query of the debtors that match `searchText`. With blank text or offline, it reads the recent ones. */
export function useDebtorSearch(searchText) {
  const isOnline = useIsOnline();
  const text = searchText.trim();
  const debouncedText = useDebouncedValue(text);
  const recentQuery = useRecentDebtors();
  const searchQuery = useQuery({
    queryKey: ['debtors', 'search', debouncedText],
    queryFn: () => debtorService.searchDebtors(debouncedText),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });

  if (text && isOnline) return searchQuery;
  return { ...recentQuery, data: recentQuery.data?.filter((debtor) => matchesDebtor(debtor, text)) };
}

function useDebtorMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['debtors'] });
    },
  });
}

export function useCreateDebtor() {
  return useDebtorMutation(debtorService.createDebtor);
}

export function useCreditCheck() {
  return useDebtorMutation(debtorService.checkCredit);
}

export function useCreditCheckHistory() {
  return usePagedQuery({ queryKey: ['debtors', 'checks'], fetchPage: debtorService.listCreditChecks });
}
