import {
  BLOCKERS,
  MAX_AMOUNT_CENTS,
  MAX_INVOICE_AGE_DAYS,
  MIN_AMOUNT_CENTS,
  REQUIRED_DOCUMENT_TYPES,
} from '../constants/drafts';
import { addDays } from './dates';
import {
  areFieldsEqual,
  buildDraftFields,
  convertInvoiceToValues,
  getAmountCents,
  isAmountInvalid,
  isLoadRefInvalid,
} from './draftValues';
import { normalizeLoadRef } from './typedValues';

const BLOCKER_ORDER = Object.keys(BLOCKERS);

/** A field shows one blocker at a time. */
const getSubject = ({ code }) => BLOCKERS[code]?.field ?? code;

export function getLastSubmitDate(invoiceDate) {
  return addDays(invoiceDate, MAX_INVOICE_AGE_DAYS);
}

function checkDebtor(debtor) {
  if (!debtor) return 'debtor_required';
  // A suggested debtor has no `approved` until it is fetched.
  return debtor.approved === false && 'debtor_not_approved';
}

function checkAmount(values) {
  const amountCents = getAmountCents(values);
  if (isAmountInvalid(values)) return 'amount_invalid';
  if (amountCents === null) return values.charges.length > 0 ? 'amount_too_low' : 'amount_required';
  if (amountCents < MIN_AMOUNT_CENTS) return 'amount_too_low';
  return amountCents > MAX_AMOUNT_CENTS && 'amount_too_high';
}

function checkLoadRef(values) {
  if (!values.loadRef.trim()) return 'load_ref_required';
  return isLoadRefInvalid(values) && 'load_ref_invalid';
}

function checkDate(invoiceDate, today) {
  if (invoiceDate > today) return 'date_in_future';
  return getLastSubmitDate(invoiceDate) < today && 'date_too_old';
}

function checkDocuments(documents) {
  const hasState = (...states) => documents.some(({ uploadState }) => states.includes(uploadState));
  return [
    ...REQUIRED_DOCUMENT_TYPES.map(
      (type) => !documents.some((document) => document.type === type) && `${type}_required`,
    ),
    hasState('failed') && 'upload_failed',
    hasState('queued', 'uploading') && 'upload_pending',
  ];
}

/** The server's blockers, for as long as the values that caused them are unchanged. */
function listServerBlockers(values, invoice) {
  if (!invoice) return [];

  if (areFieldsEqual(buildDraftFields(values), buildDraftFields(convertInvoiceToValues(invoice))))
    return invoice.blockers;

  const hasSameDebtor = values.debtor?.id === invoice.debtorId;
  const isCurrentByCode = {
    marked_paid: true,
    number_taken: hasSameDebtor && values.number.trim() === invoice.number,
    duplicate_load: hasSameDebtor && normalizeLoadRef(values.loadRef) === normalizeLoadRef(invoice.loadRef ?? ''),
  };
  return invoice.blockers.filter(({ code }) => isCurrentByCode[code]);
}

/**
 * Every reason that a draft cannot be submitted, as `{ code }` in the order of the form. It works offline
 * and as the user types; the server checks again at submission.
 *
 * @param {object} [draft.invoice] The server's copy, if there is one.
 */
export function listBlockers({ values, documents, invoice, carrierStatus, today }) {
  const codes = [
    carrierStatus !== 'verified' && `carrier_${carrierStatus}`,
    checkDebtor(values.debtor),
    checkAmount(values),
    !values.number.trim() && 'number_required',
    checkLoadRef(values),
    checkDate(values.invoiceDate, today),
    ...checkDocuments(documents),
  ];

  const phoneBlockers = codes.filter(Boolean).map((code) => ({ code }));
  const phoneSubjects = phoneBlockers.map(getSubject);
  const serverBlockers = listServerBlockers(values, invoice).filter(
    (blocker) => !phoneSubjects.includes(getSubject(blocker)),
  );

  return [...phoneBlockers, ...serverBlockers].sort(
    (a, b) => BLOCKER_ORDER.indexOf(a.code) - BLOCKER_ORDER.indexOf(b.code),
  );
}
