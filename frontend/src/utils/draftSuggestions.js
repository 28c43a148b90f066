import { createEmptyValues } from './draftValues';
import { formatCents } from './money';

/** The values that each form field consists of. */
const VALUE_NAMES_BY_FIELD = {
  debtor: ['debtor'],
  amount: ['amount', 'charges'],
  number: ['number'],
  loadRef: ['loadRef'],
};

const isEmpty = (value) => value === null || value.length === 0;

function convertAmount({ amountCents, charges }) {
  if (charges?.length) return { charges };
  return amountCents ? { amount: formatCents(amountCents) } : null;
}

/**
 * Fills the fields that are empty and that the user has not touched, and records `origin` for them.
 *
 * @param {{ debtorId?: string, debtorName?: string, amountCents?: number, charges?: object[], number?: string, loadRef?: string }} [suggestions]
 */
export function applySuggestions(values, suggestions, origin) {
  if (!suggestions) return values;

  const { debtorId, debtorName, number, loadRef } = suggestions;
  const changesByField = {
    debtor: debtorId && { debtor: { id: debtorId, name: debtorName } },
    amount: convertAmount(suggestions),
    number: number && { number },
    loadRef: loadRef && { loadRef },
  };
  const isFillable = (field) =>
    values.origins[field] !== 'user' && VALUE_NAMES_BY_FIELD[field].every((name) => isEmpty(values[name]));

  const filled = { ...values, origins: { ...values.origins } };
  for (const [field, changes] of Object.entries(changesByField)) {
    if (changes && isFillable(field)) {
      Object.assign(filled, changes);
      filled.origins[field] = origin;
    }
  }
  return filled;
}

export function hasRateConfirmationValues({ origins }) {
  return Object.values(origins).includes('rateConfirmation');
}

/** Empties the fields that still hold what a rate confirmation said, for when it is removed. */
export function clearRateConfirmationValues(values) {
  const emptyValues = createEmptyValues(values.invoiceDate);
  const cleared = { ...values, origins: { ...values.origins } };
  for (const [field, valueNames] of Object.entries(VALUE_NAMES_BY_FIELD)) {
    if (values.origins[field] === 'rateConfirmation') {
      valueNames.forEach((name) => (cleared[name] = emptyValues[name]));
      delete cleared.origins[field];
    }
  }
  return cleared;
}

/** Attaches each of `documents` once, so that one which the user takes off stays off. */
export function attachSuggestedDocuments(values, documents = []) {
  const newIds = documents.map(({ id }) => id).filter((id) => !values.suggestedDocumentIds.includes(id));
  return {
    ...values,
    documentIds: [...new Set([...values.documentIds, ...newIds])],
    suggestedDocumentIds: [...values.suggestedDocumentIds, ...newIds],
  };
}

/** Counts `number` up past `usedNumbers`: the server has not seen the drafts that were made offline. */
export function skipUsedNumbers(number, usedNumbers) {
  if (!usedNumbers.includes(number) || !/\d/.test(number)) return number;

  const nextNumber = number.replace(/\d+(?=\D*$)/, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, '0'),
  );
  return skipUsedNumbers(nextNumber, usedNumbers);
}
