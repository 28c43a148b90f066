import { useState } from 'react';

import { useReadyDrafts } from '../../hooks/useInvoiceSubmission';
import { calculateFees } from '../../utils/money';

/** The drafts that can be submitted as they are, which of them are ticked, and the totals of those. */
export function useBatchSelection(terms) {
  const { query, drafts } = useReadyDrafts();
  const [choiceById, setChoiceById] = useState({});

  const isSelected = (draft) => choiceById[draft.id] ?? true;
  const selectedDrafts = drafts.filter(isSelected);
  const sumFees = (name) =>
    selectedDrafts.reduce((total, draft) => total + calculateFees(draft.amountCents, terms)[name], 0);

  return {
    query,
    drafts,
    selectedDrafts,
    isSelected,
    setSelected: (draft, isChecked) => setChoiceById({ ...choiceById, [draft.id]: isChecked }),
    setAllSelected: (isChecked) => setChoiceById(Object.fromEntries(drafts.map(({ id }) => [id, isChecked]))),
    totals: {
      ...terms,
      amountCents: sumFees('amountCents'),
      advanceCents: sumFees('advanceCents'),
      feeCents: sumFees('feeCents'),
      reserveCents: sumFees('reserveCents'),
      releaseCents: sumFees('releaseCents'),
      netCents: sumFees('netCents'),
    },
  };
}
