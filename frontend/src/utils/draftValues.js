import { formatCents } from './money';
import { normalizeLoadRef, parseAmount } from './typedValues';

/**
 * The invoice form's content, with text as it was typed.
 *
 * @typedef {object} DraftValues
 * @property {{ id: string, name: string } | null} debtor
 * @property {string} amount Ignored while there are `charges`.
 * @property {{ kind: string, amountCents: number, description: string | null }[]} charges
 * @property {string} number
 * @property {string} loadRef
 * @property {string} invoiceDate
 * @property {string[]} documentIds Includes documents that are still uploading.
 * @property {string[]} suggestedDocumentIds Those that were attached for the user.
 * @property {Record<string, 'user' | 'rateConfirmation' | 'prefill'>} origins Who filled each field.
 */

const formatAmount = (amountCents) => (amountCents == null ? '' : formatCents(amountCents));

/** @returns {DraftValues} */
export function createEmptyValues(invoiceDate) {
  return {
    debtor: null,
    amount: '',
    charges: [],
    number: '',
    loadRef: '',
    invoiceDate,
    documentIds: [],
    suggestedDocumentIds: [],
    origins: {},
  };
}

/** @returns {DraftValues} */
export function convertInvoiceToValues(invoice) {
  return {
    debtor: invoice.debtor,
    amount: invoice.charges.length > 0 ? '' : formatAmount(invoice.amountCents),
    charges: invoice.charges,
    number: invoice.number ?? '',
    loadRef: invoice.loadRef ?? '',
    invoiceDate: invoice.invoiceDate,
    documentIds: invoice.documentIds,
    suggestedDocumentIds: [],
    origins: {},
  };
}

/** Applies the user's `changes`, and marks those fields so that no suggestion replaces them. */
export function applyChanges(values, changes) {
  const fields = Object.keys(changes).map((name) => (name === 'charges' ? 'amount' : name));
  const origins = Object.fromEntries(fields.map((name) => [name, 'user']));
  return { ...values, ...changes, origins: { ...values.origins, ...origins } };
}

export function getSignedCents({ kind, amountCents }) {
  return kind === 'broker_advance' ? -amountCents : amountCents;
}

export function sumCharges(charges) {
  return charges.reduce((totalCents, charge) => totalCents + getSignedCents(charge), 0);
}

/** Null while the amount is blank or invalid, or the charges add up to less than zero. */
export function getAmountCents({ amount, charges }) {
  if (charges.length === 0) return parseAmount(amount);
  const totalCents = sumCharges(charges);
  return totalCents < 0 ? null : totalCents;
}

/** The changes that add `charge`. The first one turns the typed amount into the linehaul. */
export function addCharge(values, charge) {
  const linehaulCents = values.charges.length === 0 ? parseAmount(values.amount) : null;
  const linehaul = linehaulCents ? [{ kind: 'linehaul', amountCents: linehaulCents, description: null }] : [];
  return { amount: '', charges: [...linehaul, ...values.charges, charge] };
}

/** The changes that remove a charge. A linehaul left alone becomes a plain amount again. */
export function removeCharge(values, index) {
  const charges = values.charges.filter((_, chargeIndex) => chargeIndex !== index);
  const isPlainAmount = charges.length === 1 && charges[0].kind === 'linehaul' && !charges[0].description;
  return isPlainAmount ? { amount: formatAmount(charges[0].amountCents), charges: [] } : { amount: '', charges };
}

export function isAmountInvalid({ amount, charges }) {
  return charges.length === 0 && amount.trim() !== '' && parseAmount(amount) === null;
}

export function isLoadRefInvalid({ loadRef }) {
  return loadRef.trim() !== '' && normalizeLoadRef(loadRef) === '';
}

/** The request body for `values`. Invalid text and the documents of `excludedDocumentIds` are left out. */
export function buildDraftFields(values, excludedDocumentIds = []) {
  return {
    debtorId: values.debtor?.id ?? null,
    number: values.number.trim() || null,
    loadRef: isLoadRefInvalid(values) ? null : values.loadRef.trim() || null,
    amountCents: getAmountCents(values),
    invoiceDate: values.invoiceDate,
    charges: values.charges.map(({ kind, amountCents, description }) => ({ kind, amountCents, description })),
    documentIds: values.documentIds.filter((id) => !excludedDocumentIds.includes(id)).sort(),
  };
}

export function areFieldsEqual(fields, otherFields) {
  return JSON.stringify(fields) === JSON.stringify(otherFields);
}
