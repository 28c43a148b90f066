import { formatDollars } from './money';

const MAX_STEP_COUNT = 4;
const STEP_FACTORS = [1, 2, 4, 5, 10];
const CENTS_PER_THOUSAND = 100_000;
const CENTS_PER_MILLION = 100_000_000;

/** Round values from 0 to at least `maxValue`, in at most four equal steps of at least `minStep`. */
export function calculateTicks(maxValue, minStep) {
  const smallestStep = Math.max(maxValue / MAX_STEP_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step = STEP_FACTORS.map((factor) => factor * magnitude).find((candidate) => candidate >= smallestStep);
  const stepCount = Math.max(Math.ceil(maxValue / step), 2);
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}

/** "$400", "$1.5k", "$12k" or "$1.2M". */
export function formatCompactDollars(cents) {
  const formatUnits = (unitCents) => Math.round((cents / unitCents) * 10) / 10;
  if (cents >= CENTS_PER_MILLION) return `$${formatUnits(CENTS_PER_MILLION)}M`;
  return cents >= CENTS_PER_THOUSAND ? `$${formatUnits(CENTS_PER_THOUSAND)}k` : formatDollars(cents);
}
