import { useEffect } from 'react';

import { useDocumentSuggestions } from '../../hooks/useDocuments';
import { useDraftDocuments } from '../../hooks/useDraft';
import { useNextNumber } from '../../hooks/useInvoiceSubmission';
import { applySuggestions, attachSuggestedDocuments } from '../../utils/draftSuggestions';
import { areFieldsEqual, buildDraftFields, getAmountCents } from '../../utils/draftValues';

/**
 * The draft's values, with empty fields filled from the route's params, the attached rate confirmation
 * and the next invoice number. Filling in alone creates no draft, but is saved to one that exists.
 *
 * @param {boolean} options.isDeleting Stops that saving, which would leave an edit of the deleted draft.
 */
export function useFilledValues(draft, { readyLoad, prefill, isDeleting }) {
  const attachedValues = attachSuggestedDocuments(draft.values, readyLoad?.documents);
  const documents = useDraftDocuments(attachedValues.documentIds, [
    ...(draft.invoice?.documents ?? []),
    ...(readyLoad?.documents ?? []),
  ]);

  const rateConfirmation = documents.find(({ type }) => type === 'rate_confirmation');
  const isFromReadyLoad =
    Boolean(readyLoad?.suggestions) && readyLoad.documents.some(({ id }) => id === rateConfirmation?.id);
  const suggestionsQuery = useDocumentSuggestions(rateConfirmation?.id, {
    enabled: rateConfirmation?.uploadState === 'done' && !isFromReadyLoad,
  });
  const suggestions = isFromReadyLoad ? readyLoad.suggestions : suggestionsQuery.data;
  const isReading = suggestionsQuery.isLoading;
  const nextNumber = useNextNumber();

  // A load's tag comes before what was read, since its papers are filed under the tag.
  let values = applySuggestions(attachedValues, { loadRef: readyLoad?.loadRef, number: nextNumber.number }, 'prefill');
  values = applySuggestions(values, suggestions, 'rateConfirmation');
  values = applySuggestions(values, prefill, 'prefill');
  // The server tags a rate confirmation with the reference that it read, which has to be marked as read.
  const taggedLoadRef = isReading ? undefined : documents.find(({ loadRef }) => loadRef)?.loadRef;
  values = applySuggestions(values, { loadRef: taggedLoadRef }, 'prefill');

  const hasUnsavedValues = draft.isSaved && !areFieldsEqual(buildDraftFields(values), buildDraftFields(draft.values));
  useEffect(() => {
    if (hasUnsavedValues && !isDeleting) draft.saveValues(values);
  });

  // On a slow connection the user can type what is awaited, and go on.
  const isAwaitingValues = (isReading && getAmountCents(values) === null) || (nextNumber.isLoading && !values.number);

  return { values, documents, suggestions, isReading, isAwaitingValues };
}
