/** The tone of each invoice status, in the order of the list's filter chips. */
export const INVOICE_STATUS_TONES = {
  draft: 'neutral',
  submitted: 'info',
  in_review: 'warning',
  approved: 'info',
  funded: 'success',
  paid_by_debtor: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

/** The billing states that replace "Draft" in a status. A shared PDF may never have reached the broker. */
export const BILLED_STATES = ['sent', 'paid'];
