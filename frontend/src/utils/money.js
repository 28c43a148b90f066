const MINUS_SIGN = '−';
const BASIS_POINTS_PER_WHOLE = 10_000;

/** Divides non-negative integers, rounding half up. */
export function divideRoundingHalfUp(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** 1234567 gives "1,234,567". US carriers read US separators in both languages. */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats an integer count of 10^-`decimalCount` dollars. */
function formatMoney(units, decimalCount) {
  const digits = String(Math.abs(units)).padStart(decimalCount + 1, '0');
  const whole = formatInteger(digits.slice(0, digits.length - decimalCount));
  const fraction = decimalCount > 0 ? `.${digits.slice(-decimalCount)}` : '';
  return `${units < 0 ? MINUS_SIGN : ''}$${whole}${fraction}`;
}

/** 194000 gives "$1,940.00", and -6000 "−$60.00". */
export function formatCents(cents) {
  return formatMoney(cents, 2);
}

/** Rounds to whole dollars: 238450 gives "$2,385". */
export function formatDollars(cents) {
  return formatMoney(Math.sign(cents) * divideRoundingHalfUp(Math.abs(cents), 100), 0);
}

/** 3459 gives "$3.459". */
export function formatMills(mills) {
  return formatMoney(mills, 3);
}

/** 9700 basis points give "97%", and 250 "2.5%". */
export function formatRate(rateBps) {
  return `${rateBps / 100}%`;
}

function applyRate(amountCents, rateBps) {
  return divideRoundingHalfUp(amountCents * rateBps, BASIS_POINTS_PER_WHOLE);
}

/** The server's fee formula, repeated here so that the preview works offline. */
export function calculateFees(amountCents, { advanceRateBps, feeRateBps }) {
  const advanceCents = applyRate(amountCents, advanceRateBps);
  const feeCents = applyRate(amountCents, feeRateBps);
  const reserveCents = amountCents - advanceCents;
  const releaseCents = Math.max(0, reserveCents - feeCents);

  return {
    amountCents,
    advanceRateBps,
    feeRateBps,
    advanceCents,
    feeCents,
    reserveCents,
    releaseCents,
    netCents: advanceCents + releaseCents,
  };
}
