import { useEffect, useEffectEvent, useRef } from 'react';

import { useDocumentCapture } from '../../hooks/useDocumentCapture';
import { clearRateConfirmationValues } from '../../utils/draftSuggestions';
import { applyChanges } from '../../utils/draftValues';

/** `values` without `document`, and without what was filled in from it. */
export function detachDocument(values, document) {
  const remainingValues = document.type === 'rate_confirmation' ? clearRateConfirmationValues(values) : values;
  return applyChanges(remainingValues, { documentIds: values.documentIds.filter((id) => id !== document.id) });
}

function addDocument(values, documentId) {
  return applyChanges(values, { documentIds: [...new Set([...values.documentIds, documentId])] });
}

/** Attaches the document that the form was opened with, once. */
export function useInitialDocument(documentId, values, saveValues) {
  const attachDocument = useEffectEvent(() => saveValues(addDocument(values, documentId)));
  useEffect(() => {
    if (documentId) attachDocument();
  }, [documentId]);
}

/** Returns `attachDocument(type, replacedDocument?)`, which scans, imports or picks a paper for the draft. */
export function useAttachDocument(values, saveValues) {
  const captureDocument = useDocumentCapture();
  // A capture takes a while, and the draft can sync or be filled in meanwhile.
  const latestRef = useRef(null);
  useEffect(() => {
    latestRef.current = { values, saveValues };
  });

  return async function attachDocument(type, replacedDocument) {
    const documentId = await captureDocument({ type, loadRef: values.loadRef, allowsExisting: true });
    if (!documentId) return;

    const latest = latestRef.current;
    const baseValues = replacedDocument ? detachDocument(latest.values, replacedDocument) : latest.values;
    latest.saveValues(addDocument(baseValues, documentId));
  };
}
