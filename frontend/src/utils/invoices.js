import { addDays, countDays } from './dates';
import { isUnconfirmedTransfer } from './payouts';
import { normalizeLoadRef } from './typedValues';

/** The steps still ahead of an invoice, by status. */
const UPCOMING_STEPS = {
  submitted: ['review_started', 'approved', 'funded'],
  in_review: ['approved', 'funded'],
  approved: ['funded', 'paid_by_debtor'],
  funded: ['paid_by_debtor'],
};

/** Events that record something without moving the invoice on. */
const MINOR_EVENTS = ['packet_mailed', 'remit_to_confirmed'];

/** "INV-1043" gives "1043", so that a title does not read "Invoice INV-1043". */
export function getShortNumber(number) {
  return number.replace(/^inv[-\s#]*(?=\d)/i, '');
}

export function sumCents(items, fieldName) {
  return items.reduce((total, item) => total + (item[fieldName] ?? 0), 0);
}

export function hasBlocker(invoice, code) {
  return invoice.blockers.some((blocker) => blocker.code === code);
}

/** Whether one of `uploads` is this paper of this load, on its way to the server. An unsaved or failed one is not. */
export function hasQueuedScan(uploads, { documentType, loadRef }) {
  return uploads.some(
    (upload) =>
      ['queued', 'uploading'].includes(upload.uploadState) &&
      upload.type === documentType &&
      normalizeLoadRef(upload.loadRef ?? '') === normalizeLoadRef(loadRef),
  );
}

function getGroupKey(invoiceDate, today) {
  if (invoiceDate > today) return 'postdated';
  return invoiceDate === today ? 'today' : invoiceDate.slice(0, 7);
}

/**
 * Turns invoices, newest first, into list items: a header for today and for each month, then its rows.
 * The last header has no totals while more pages may belong to it.
 */
export function buildInvoiceListItems(invoices, { today, hasNextPage }) {
  const groups = new Map();
  for (const invoice of invoices) {
    const key = getGroupKey(invoice.invoiceDate, today);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(invoice);
  }

  return [...groups].flatMap(([key, members], groupIndex) => {
    const isComplete = !hasNextPage || groupIndex < groups.size - 1;
    const header = {
      type: 'header',
      id: key,
      date: members[0].invoiceDate,
      followsToday: groups.has('today') && key === today.slice(0, 7),
      totals: isComplete ? { count: members.length, amountCents: sumCents(members, 'amountCents') } : null,
    };
    const rows = members.map((invoice, index) => ({
      type: 'invoice',
      id: invoice.id,
      invoice,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    }));
    return [header, ...rows];
  });
}

/** The past events as `{ kind, at, isCurrent }`, then the steps ahead as `{ kind, isUpcoming, expectedInDays }`. */
export function buildTimelineSteps(invoice, today) {
  const events = invoice.timeline.filter(({ kind }) => kind !== 'created' || invoice.status === 'draft');
  const currentEvent = events.findLast(({ kind }) => !MINOR_EVENTS.includes(kind));
  const daysToPay = invoice.debtor?.avgDaysToPay;
  const remainingDays = daysToPay ? countDays(today, addDays(invoice.invoiceDate, daysToPay)) : 0;

  return [
    ...events.map((event) => ({ ...event, isCurrent: event === currentEvent })),
    ...(UPCOMING_STEPS[invoice.status] ?? []).map((kind) => ({
      kind,
      isUpcoming: true,
      expectedInDays: kind === 'paid_by_debtor' && remainingDays > 0 ? remainingDays : null,
    })),
  ];
}

/**
 * Where the money of an approved invoice stands: `{ state, amountCents, advance }`.
 * Once the advance is paid, `amountCents` is everything paid so far.
 */
export function summarizePayouts(payouts, today) {
  const advances = payouts.filter(({ kind }) => kind === 'advance');
  const advance =
    advances.find(({ status }) => status !== 'failed') ??
    advances.find(({ replacementPayoutId }) => !replacementPayoutId);
  if (advance.status === 'paid') {
    const paidPayouts = payouts.filter(({ status }) => status === 'paid');
    const state = advance.amountCents > 0 ? 'funded' : 'fundedByDeductions';
    return { state, amountCents: sumCents(paidPayouts, 'amountCents'), advance };
  }
  return { state: getUnpaidState(advance, today), amountCents: advance.amountCents, advance };
}

function getUnpaidState(advance, today) {
  const { status, holdReason, paymentDate } = advance;
  if (status === 'failed') return 'returned';
  if (holdReason) return 'held';
  if (paymentDate === today) return 'dueToday';
  if (paymentDate > today) return 'dueLater';
  return isUnconfirmedTransfer(advance) ? 'overdueUnconfirmed' : 'overdue';
}
