// Parsers for what users type. Each returns the canonical value, or null if the text is not valid.
// The server has the same rules; test-vectors/typed-values.json holds both to the same results.

const AMOUNT_PATTERN = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;
const MAX_DOLLAR_DIGITS = 9;
const MC_NUMBER_PATTERN = /^(?:MC)?[\s#:.-]*(\d+)$/i;
const DOT_NUMBER_PATTERN = /^(?:(?:U\.?S\.?)?\s*DOT)?[\s#:.-]*(\d+)$/i;
const MAX_REGISTRATION_DIGITS = 8;
const EIN_PATTERN = /^(\d{2})[ -]?(\d{7})$/;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(?:\.[^\s@.]+)+$/;

/** "$3,212.00" gives 321200 cents. */
export function parseAmount(text) {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) return null;

  const dollars = match[1].replaceAll(',', '');
  const cents = match[2] ?? '';
  if (dollars + cents === '' || dollars.length > MAX_DOLLAR_DIGITS) return null;
  return Number(dollars + cents.padEnd(2, '0'));
}

function parseRegistrationNumber(text, pattern) {
  const digits = pattern.exec(text.trim())?.[1].replace(/^0+/, '');
  return digits && digits.length <= MAX_REGISTRATION_DIGITS ? digits : null;
}

/** "MC-001234" gives "1234". */
export function parseMcNumber(text) {
  return parseRegistrationNumber(text, MC_NUMBER_PATTERN);
}

/** "US DOT 01234567" gives "1234567". */
export function parseDotNumber(text) {
  return parseRegistrationNumber(text, DOT_NUMBER_PATTERN);
}

/** "01-2345678" gives "012345678". */
export function parseEin(text) {
  const match = EIN_PATTERN.exec(text.trim());
  return match ? match[1] + match[2] : null;
}

export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** The key by which load references are compared: "LD-48213" and "ld 48213" give "LD48213". */
export function normalizeLoadRef(text) {
  return text.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}
