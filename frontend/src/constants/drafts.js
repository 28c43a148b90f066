// The server enforces the same limits.
export const MIN_AMOUNT_CENTS = 5_000;
export const MAX_AMOUNT_CENTS = 10_000_000;
export const MAX_INVOICE_AGE_DAYS = 90;
export const MAX_NUMBER_LENGTH = 40;
export const MAX_CHARGE_DESCRIPTION_LENGTH = 80;
export const MAX_CHARGE_COUNT = 20;
export const MAX_DOCUMENT_COUNT = 20;
export const MAX_BATCH_SIZE = 50;

export const CHARGE_KINDS = ['lumper', 'detention', 'layover', 'fuel_surcharge', 'linehaul', 'other', 'broker_advance'];

export const REQUIRED_DOCUMENT_TYPES = ['rate_confirmation', 'bol'];

/**
 * Every reason that a draft cannot be submitted, in the order of the form. `field` is where the form
 * shows it, and `fix` names the action that resolves it.
 */
export const BLOCKERS = {
  carrier_pending: { fix: 'seeVerification' },
  carrier_suspended: { fix: 'messageSupport' },
  marked_paid: { fix: 'openInvoice' },
  debtor_required: { field: 'debtor', fix: 'edit' },
  debtor_not_approved: { field: 'debtor', fix: 'messageSupport' },
  amount_required: { field: 'amount', fix: 'edit' },
  amount_invalid: { field: 'amount', fix: 'edit' },
  amount_too_low: { field: 'amount', fix: 'edit' },
  amount_too_high: { field: 'amount', fix: 'edit' },
  number_required: { field: 'number', fix: 'edit' },
  number_taken: { field: 'number', fix: 'edit' },
  load_ref_required: { field: 'loadRef', fix: 'edit' },
  load_ref_invalid: { field: 'loadRef', fix: 'edit' },
  duplicate_load: { field: 'loadRef', fix: 'openInvoice' },
  date_in_future: { field: 'invoiceDate', fix: 'edit' },
  date_too_old: { field: 'invoiceDate', fix: 'edit' },
  rate_confirmation_required: { documentType: 'rate_confirmation', fix: 'addDocument' },
  bol_required: { documentType: 'bol', fix: 'addDocument' },
  upload_failed: { fix: 'edit' },
  upload_pending: {},
};
