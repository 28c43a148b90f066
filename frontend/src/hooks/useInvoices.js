import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../components/ui';
import * as invoiceService from '../services/invoiceService';
import { usePagedQuery } from './usePagedQuery';

export const INVOICES_QUERY_KEY = ['invoices'];

export const getInvoiceQueryKey = (id) => [...INVOICES_QUERY_KEY, 'detail', id];

export function useFunding() {
  return useQuery({ queryKey: [...INVOICES_QUERY_KEY, 'funding'], queryFn: invoiceService.getFunding });
}

export function useInvoiceList({ status, searchText = '' } = {}) {
  return usePagedQuery({
    queryKey: [...INVOICES_QUERY_KEY, 'list', { status, searchText }],
    fetchPage: (cursor) => invoiceService.listInvoices({ status, searchText, cursor }),
    placeholderData: searchText ? keepPreviousData : undefined,
    meta: { persist: !searchText },
  });
}

export function useInvoice(id, options) {
  return useQuery({ queryKey: getInvoiceQueryKey(id), queryFn: () => invoiceService.getInvoice(id), ...options });
}

/** Caches the invoice that `mutationFn` resolves with, if any. A failure refetches too: a 409 means the cache is stale. */
function useInvoiceMutation(mutationFn, onSuccess) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess: (invoice) => {
      if (invoice) queryClient.setQueryData(getInvoiceQueryKey(invoice.id), invoice);
      onSuccess?.();
    },
    onError: (error) => showErrorToast(error),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: INVOICES_QUERY_KEY });
    },
  });
}

export function useWithdrawInvoice(id, onSuccess) {
  return useInvoiceMutation(() => invoiceService.withdrawInvoice(id), onSuccess);
}

export function useReopenInvoice(id, onSuccess) {
  return useInvoiceMutation(() => invoiceService.reopenInvoice(id), onSuccess);
}

export function useRecordBilling(id) {
  return useInvoiceMutation((action) => invoiceService.recordBilling(id, action));
}

export function useSharePacket() {
  return useInvoiceMutation((invoice) => invoiceService.sharePacket(invoice));
}
