import { addDays } from './dates';
import { divideRoundingHalfUp, formatRate } from './money';

/** The names of the entries of `centsByAge`, with the colour of each. */
export const AGE_BANDS = [
  { name: 'upTo30', color: 'chartMuted' },
  { name: 'upTo60', color: 'primary' },
  { name: 'upTo90', color: 'warningDot' },
  { name: 'over90', color: 'errorDot' },
];

/** The most days to pay that still earn credit grade B. */
const MAX_TIMELY_DAYS = 40;

export function isSlowPayer(averageDays) {
  return averageDays > MAX_TIMELY_DAYS;
}

/** The change in whole percent; null when there is nothing positive to compare with. */
export function calculateChangePercent(value, previousValue) {
  if (previousValue <= 0) return null;
  const difference = value - previousValue;
  return Math.sign(difference) * divideRoundingHalfUp(Math.abs(difference) * 100, previousValue);
}

/** The change in days; null unless both periods had payments. */
export function calculateChangeInDays({ averageDays, previousAverageDays }) {
  return averageDays === null || previousAverageDays === null ? null : averageDays - previousAverageDays;
}

/** `partCents` as a percentage of `wholeCents`, to one decimal: "2.5%". */
export function formatShare(partCents, wholeCents) {
  return formatRate(wholeCents > 0 ? divideRoundingHalfUp(partCents * 1000, wholeCents) * 10 : 0);
}

export function hasActivity({ invoiceCount, fuelCents, depositCents }) {
  return invoiceCount > 0 || fuelCents !== 0 || depositCents !== 0;
}

const isFirstOfMonth = (date) => date.endsWith('-01');

/** "Tue, Jan 5", "Jan 4–10" or "January". */
export function describePeriod(period, interval, dates) {
  if (interval === 'day') return dates.formatWeekday(period.from);
  const isWholeMonth = interval === 'month' && [period.from, addDays(period.to, 1)].every(isFirstOfMonth);
  return isWholeMonth ? dates.formatMonthTitle(period.from) : dates.formatRange(period);
}

const AXIS_PATTERNS = { day: 'ddd', month: 'MMM', year: 'YYYY' };

/** The periods of a report as the columns of a `ColumnChart` of the figure `field`. */
export function buildColumns({ periods, interval, totals }, field, { dates, t, describeDetail }) {
  const isOneMonth = totals.from.slice(0, 7) === totals.to.slice(0, 7);

  function formatAxisLabel({ from, to }) {
    if (interval !== 'week') return dates.formatPattern(from, AXIS_PATTERNS[interval]);
    if (!isOneMonth) return dates.formatPattern(from, t('dates.monthDay'));
    return [...new Set([from, to])].map((date) => dates.formatPattern(date, 'D')).join('–');
  }

  return periods.map((period) => ({
    key: period.from,
    label: formatAxisLabel(period),
    title: describePeriod(period, interval, dates),
    cents: period[field],
    detail: describeDetail(period),
  }));
}

/** The sums of a statement. A section's `name` is a key under `reports.section`, and a line's under `reports.figure`. */
export function listStatementSections(totals) {
  const { depositCents, fuelRepaidCents, chargesRepaidCents } = totals;

  return [
    {
      name: 'earnings',
      lines: [
        { name: 'factored', cents: totals.factoredCents },
        { name: 'notFactored', cents: totals.notFactoredCents },
        { name: 'revenue', cents: totals.revenueCents, isTotal: true },
        { name: 'fees', cents: -totals.feeCents },
        { name: 'fuel', cents: -totals.fuelCents },
        { name: 'net', cents: totals.netCents, isTotal: true },
      ],
    },
    {
      name: 'payouts',
      lines: [
        { name: 'grossPayouts', cents: depositCents + fuelRepaidCents + chargesRepaidCents },
        { name: 'fuelRepaid', cents: -fuelRepaidCents },
        { name: 'chargesRepaid', cents: -chargesRepaidCents },
        { name: 'deposits', cents: depositCents, isTotal: true },
      ],
    },
  ];
}
