/** In the order that the type chips show them. */
export const DOCUMENT_TYPES = ['bol', 'rate_confirmation', 'invoice', 'receipt', 'other'];

export const PDF_MEDIA_TYPE = 'application/pdf';
export const CSV_MEDIA_TYPE = 'text/csv';
export const JPEG_MEDIA_TYPE = 'image/jpeg';

export const MAX_PAGE_COUNT = 50;
export const MAX_PAGE_BYTE_COUNT = 400_000;
export const MAX_DOCUMENT_BYTE_COUNT = 25 * 1024 * 1024;
export const MAX_LOAD_REF_LENGTH = 64;

/** The badge of each upload state. `editing` is a capture that the user has not saved yet. */
export const UPLOAD_STATE_BADGES = {
  editing: { tone: 'warning', icon: 'create-outline' },
  queued: { tone: 'warning', icon: 'time-outline' },
  uploading: { tone: 'info', icon: 'arrow-up' },
  done: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};
