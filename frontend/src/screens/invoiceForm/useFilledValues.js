import { useDocumentSuggestions } from '../../hooks/useDocuments';
import { useDraftDocuments } from '../../hooks/useDraft';
import { useNextNumber } from '../../hooks/useInvoiceSubmission';
import { applySuggestions, attachSuggestedDocuments } from '../../utils/draftSuggestions';

/**
 * The draft's values, with empty fields filled from the route's params, the attached rate confirmation
 * and the next invoice number. What is filled in is saved with the user's next change.
 */
export function useFilledValues(draft, { readyLoad, prefill }) {
  const attachedValues = attachSuggestedDocuments(draft.values, readyLoad?.documents);
  const documents = useDraftDocuments(attachedValues.documentIds, [
    ...(draft.invoice?.documents ?? []),
    ...(readyLoad?.documents ?? []),
  ]);

  const rateConfirmation = documents.find(({ type }) => type === 'rate_confirmation');
  const isFromReadyLoad = readyLoad?.documents.some(({ id }) => id === rateConfirmation?.id) ?? false;
  const suggestionsQuery = useDocumentSuggestions(rateConfirmation?.id, {
    enabled: rateConfirmation?.uploadState === 'done' && !isFromReadyLoad,
  });
  const suggestions = isFromReadyLoad ? readyLoad.suggestions : suggestionsQuery.data;
  const nextNumber = useNextNumber({ enabled: !attachedValues.number && !attachedValues.origins.number });

  // A load's tag comes before what was read, since its papers are filed under the tag.
  let values = applySuggestions(attachedValues, { loadRef: readyLoad?.loadRef, number: nextNumber.number }, 'prefill');
  values = applySuggestions(values, suggestions, 'rateConfirmation');
  values = applySuggestions(values, prefill, 'prefill');
  values = applySuggestions(values, { loadRef: documents.find(({ loadRef }) => loadRef)?.loadRef }, 'prefill');

  return { values, documents, suggestions, isReading: suggestionsQuery.isLoading, isNumbering: nextNumber.isLoading };
}
