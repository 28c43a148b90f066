import dayjs from 'dayjs';

import { countDays, DATE_FORMAT } from './dates';

export const PRESETS = ['week', 'month', 'year'];

const YEARS_OF_HISTORY = 7;
const PERIODS_PER_YEAR = { week: 52, month: 12, year: 1 };
const MAX_DAYS_CHARTED_BY_WEEK = 98;
const MAX_DAYS_CHARTED_BY_MONTH = 731;

function chooseInterval({ from, to }) {
  const dayCount = countDays(from, to) + 1;
  if (dayCount <= MAX_DAYS_CHARTED_BY_WEEK) return 'week';
  return dayCount <= MAX_DAYS_CHARTED_BY_MONTH ? 'month' : 'year';
}

function getPeriodStart(date, preset) {
  // A week starts on Monday in every language, as the server's do.
  return preset === 'week' ? date.subtract((date.day() + 6) % 7, 'day') : date.startOf(preset);
}

/** The request for the week, month or year that is `offset` periods from the current one, which ends `today`. */
export function getPresetParams(preset, offset, today) {
  const start = getPeriodStart(dayjs.utc(today), preset).add(offset, preset);
  const to = offset === 0 ? today : start.add(1, preset).subtract(1, 'day').format(DATE_FORMAT);
  const range = { from: start.format(DATE_FORMAT), to };
  return { ...range, interval: preset === 'week' ? 'day' : chooseInterval(range), compareOffset: preset };
}

export function getCustomParams({ from, to }) {
  return { from, to, interval: chooseInterval({ from, to }) };
}

export function getMinOffset(preset) {
  return -YEARS_OF_HISTORY * PERIODS_PER_YEAR[preset];
}

export function getEarliestReportDate(today) {
  return getPresetParams('year', getMinOffset('year'), today).from;
}

export function getYear(date, offset = 0) {
  return dayjs.utc(date).year() + offset;
}

/** Until April's tax deadline has passed, the statement that an accountant needs is last year's. */
export function getTaxYearOffset(today) {
  return dayjs.utc(today).month() < 4 ? -1 : 0;
}
