import { i18n } from '../i18n';

/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ code, message, status, details }) {
    super(message ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details ?? {};
    /** True when the same request may succeed later: no response, or a 5xx. */
    this.isTransient = status === undefined || status >= 500;
  }
}

/** Translates an error code through `errors.<code>`. `values` fill its placeholders. */
export function getCodeMessage(code, fallbackCode = 'request_failed', values = {}) {
  return i18n.t([`errors.${code}`, `errors.${fallbackCode}`], { replace: values });
}

/** The user's words for a failed request. */
export function getErrorMessage(error) {
  return getCodeMessage(error?.code, error?.status >= 500 ? 'internal_error' : 'request_failed', error?.details);
}

/**
 * Shows the field errors of a 422 at a react-hook-form's fields.
 *
 * @param {Record<string, string>} [fieldNames] Form field names by API field name, where they differ.
 * @returns {boolean} Whether `error` had field errors.
 */
export function applyFieldErrors(error, setError, fieldNames = {}) {
  const fieldErrors = Object.entries(error?.details?.fields ?? {});
  fieldErrors.forEach(([name, code], index) => {
    setError(fieldNames[name] ?? name, { type: 'server', message: code }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}
