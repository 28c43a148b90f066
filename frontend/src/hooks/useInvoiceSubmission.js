import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getAdapters } from '../adapters/registry';
import { MAX_INVOICE_AGE_DAYS } from '../constants/drafts';
import * as invoiceService from '../services/invoiceService';
import { findEdit } from '../stores/draftStore';
import { addDays } from '../utils/dates';
import { skipUsedNumbers } from '../utils/draftSuggestions';
import { useAccount } from './useAccount';
import { useDates } from './useDates';
import { useDraftEdits, useSyncDraft, useUnsyncedDraftIds } from './useDraftSync';
import { INVOICES_QUERY_KEY } from './useInvoices';

const selectRates = ({ advanceRateBps, feeRateBps }) => ({ advanceRateBps, feeRateBps });

/** The suggested invoice number, counted past the numbers of the phone's own drafts. */
export function useNextNumber() {
  const usedNumbers = useDraftEdits().map(({ values }) => values.number);
  const { data, isLoading } = useQuery({
    queryKey: [...INVOICES_QUERY_KEY, 'next-number'],
    queryFn: invoiceService.getNextNumber,
  });

  return { number: data && skipUsedNumbers(data, usedNumbers), isLoading };
}

/** The drafts that can be submitted as they are. One with an edit that the server lacks is left out. */
export function useReadyDrafts({ enabled = true } = {}) {
  const { today } = useDates();
  const unsyncedIds = useUnsyncedDraftIds();
  const query = useQuery({
    queryKey: [...INVOICES_QUERY_KEY, 'ready-drafts'],
    queryFn: () => invoiceService.listReadyDrafts(addDays(today, -MAX_INVOICE_AGE_DAYS)),
    enabled,
  });

  return { query, drafts: (query.data ?? []).filter(({ id }) => !unsyncedIds.includes(id)) };
}

/**
 * The rates that a preview shows. They stay as they were when the screen opened, so that the amount never
 * changes under the user's thumb; only the server's refusal brings in new ones.
 */
function usePreviewedTerms() {
  const { company } = useAccount().carrier;
  const [state, setState] = useState({ terms: selectRates(company), haveTermsChanged: false });

  function adoptRefusedTerms(error) {
    if (error?.details?.blockers?.some(({ code }) => code === 'terms_changed') && error.details.fees) {
      setState({ terms: selectRates(error.details.fees), haveTermsChanged: true });
    }
  }

  return { ...state, adoptRefusedTerms };
}

function useRefetchAfterSubmission() {
  const queryClient = useQueryClient();

  // Also after a failure: a refusal means that the cache is stale, and a lost response may hide a success.
  return () => {
    [INVOICES_QUERY_KEY, ['account'], ['debtors']].forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  };
}

/** Sends a draft's last edits and submits it. A repeat after a lost response submits nothing twice. */
export function useSubmitDraft(draft) {
  const syncDraft = useSyncDraft();
  const { terms, haveTermsChanged, adoptRefusedTerms } = usePreviewedTerms();

  const mutation = useMutation({
    async mutationFn({ paysFuelBalance }) {
      await syncDraft(draft.id);
      // The version on screen: the server refuses any other.
      const version = draft.hasEdit ? findEdit(draft.id).baseVersion : draft.invoice.version;
      return invoiceService.submitInvoice(draft.id, { version, ...terms, paysFuelBalance });
    },
    onError(error) {
      getAdapters().haptics.notifyError();
      adoptRefusedTerms(error);
    },
    onSettled: useRefetchAfterSubmission(),
  });

  return { ...mutation, terms, haveTermsChanged };
}

/** `mutate({ invoices, paysFuelBalance })` submits each draft on its own. `data` pairs each one with its `error`, or null. */
export function useSubmitBatch() {
  const { terms, haveTermsChanged, adoptRefusedTerms } = usePreviewedTerms();

  const mutation = useMutation({
    async mutationFn({ invoices, paysFuelBalance }) {
      const items = invoices.map(({ id, version }) => ({ id, version, paysFuelBalance }));
      const results = await invoiceService.submitBatch({ items, ...terms });
      return invoices.map((invoice) => {
        const result = results.find(({ id }) => id === invoice.id);
        return { invoice: result.invoice ?? invoice, error: result.error };
      });
    },
    onSuccess(results) {
      const { haptics } = getAdapters();
      results.forEach(({ error }) => adoptRefusedTerms(error));
      if (results.some(({ error }) => error)) haptics.notifyError();
      else haptics.notifySuccess();
    },
    onSettled: useRefetchAfterSubmission(),
  });

  return { ...mutation, terms, haveTermsChanged };
}

/** Sends a draft's last edits now, for an action that needs the server's copy. */
export function useSaveDraftNow() {
  return useMutation({ mutationFn: useSyncDraft() });
}
