import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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
    meta: { persist: !searchText },
  });
}

export function useInvoice(id, options) {
  return useQuery({ queryKey: getInvoiceQueryKey(id), queryFn: () => invoiceService.getInvoice(id), ...options });
}

/** A mutation whose response is the invoice's new detail. A failure refetches too: a 409 means the cache is stale. */
function useInvoiceMutation(mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess: (invoice) => queryClient.setQueryData(getInvoiceQueryKey(invoice.id), invoice),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: INVOICES_QUERY_KEY });
    },
  });
}

export function useWithdrawInvoice(id) {
  return useInvoiceMutation(() => invoiceService.withdrawInvoice(id));
}

export function useReopenInvoice(id) {
  return useInvoiceMutation(() => invoiceService.reopenInvoice(id));
}

export function useRecordBilling(id) {
  return useInvoiceMutation((action) => invoiceService.recordBilling(id, action));
}
