/** True if the bank sent the payout back as a duplicate entry, so the carrier may have another copy of it. */
export function isReturnedAsDuplicate({ returnCode }) {
  return returnCode === 'R24';
}

/** True for a wire or instant payment that staff have started, but not confirmed as sent. */
export function isUnconfirmedTransfer({ status, method }) {
  return status === 'in_transit' && method !== 'ach';
}

/** Refines a payout's status into a key of `PAYOUT_STATES`. */
export function getPayoutState(payout) {
  switch (payout.status) {
    case 'pending':
      return payout.holdReason ? 'held' : 'pending';
    case 'in_transit':
      return 'inTransit';
    case 'paid':
      return payout.amountCents === 0 ? 'offset' : 'paid';
    default:
      if (payout.isAwaitingReplacement) return isReturnedAsDuplicate(payout) ? 'duplicate' : 'returned';
      return payout.replacementPayoutId ? 'replaced' : 'cancelled';
  }
}

export function getPayoutKind({ kind, isCredit, isRecovery }) {
  if (isRecovery) return 'recovery';
  return isCredit ? 'credit' : kind;
}

/** When the payout failed or was paid, or else when it is due. */
export function getPayoutDate({ failedAt, paidAt, paymentDate }) {
  return failedAt ?? paidAt ?? paymentDate;
}

/** `duplicate`, the hold reason, `bank_refused` for a return from an account that is still verified, or null. */
export function getPayoutBlocker(payout) {
  const { holdReason, isAwaitingReplacement } = payout;
  if (isAwaitingReplacement && isReturnedAsDuplicate(payout)) return 'duplicate';
  return holdReason ?? (isAwaitingReplacement ? 'bank_refused' : null);
}

/**
 * Turns payouts into list items: a header for each month, then its rows.
 *
 * @param {(value: string) => string} toDate Gives the calendar date of a timestamp.
 */
export function buildPayoutListItems(payouts, toDate) {
  const groups = new Map();
  for (const payout of payouts) {
    const month = toDate(getPayoutDate(payout)).slice(0, 7);
    if (!groups.has(month)) groups.set(month, []);
    groups.get(month).push(payout);
  }

  return [...groups]
    .sort(([firstMonth], [secondMonth]) => secondMonth.localeCompare(firstMonth))
    .flatMap(([month, members]) => [
      { type: 'header', id: month, date: `${month}-01` },
      ...members.map((payout, index) => ({
        type: 'payout',
        id: payout.id,
        payout,
        isFirst: index === 0,
        isLast: index === members.length - 1,
      })),
    ]);
}

/** Whether an owner's `carrier` may submit invoices, while its payouts wait for a verified bank account. */
export function isBankVerificationPending(carrier) {
  return carrier.status === 'verified' && carrier.company.bankAccount?.status !== 'verified';
}
