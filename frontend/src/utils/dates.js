import dayjs from 'dayjs';
import 'dayjs/locale/es';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** The format of a calendar date, in the API and throughout the app. */
export const DATE_FORMAT = 'YYYY-MM-DD';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const formattersByTimeZone = new Map();

function getZoneFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', { ...fields, hourCycle: 'h23', timeZone }));
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Returns the wall-clock time in `timeZone` as a dayjs value in UTC mode. A calendar date is kept as it is.
 * dayjs's timezone plugin is not used: it parses a locale string with `new Date`, which Hermes rejects.
 *
 * @param {string | number} value A calendar date, an ISO timestamp, or epoch milliseconds.
 */
function convertToZonedTime(value, timeZone) {
  if (CALENDAR_DATE_PATTERN.test(value)) return dayjs.utc(value);

  const text = getZoneFormatter(timeZone).format(dayjs(value).toDate());
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

export function getCalendarDate(value, timeZone) {
  return convertToZonedTime(value, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDays(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

/** Date formatters for one time zone and language. Each takes a calendar date or a timestamp. */
export function createDateFormatters({ timeZone, today, language, t }) {
  const toDate = (value) => getCalendarDate(value, timeZone);
  const formatPattern = (value, pattern) => convertToZonedTime(value, timeZone).locale(language).format(pattern);
  const getRelativeDayKey = (value) => RELATIVE_DAY_KEYS[countDays(today, toDate(value))];
  const isThisYear = (value) => toDate(value).slice(0, 4) === today.slice(0, 4);

  /** "Jan 28", with the year if it is another. */
  const formatDate = (value) => formatPattern(value, t(isThisYear(value) ? 'dates.monthDay' : 'dates.monthDayYear'));
  /** "1:42 pm". */
  const formatTime = (value) => formatPattern(value, 'h:mm a');
  /** "January", with the year if it is another. */
  const formatMonth = (value) => formatPattern(value, isThisYear(value) ? 'MMMM' : 'MMMM YYYY');

  /** "Jan 1–10", "Jan 25 – Feb 7" or "Dec 28, 2026 – Jan 3, 2027", for two calendar dates. */
  function formatRange({ from, to }, { showsYear = !isThisYear(to) } = {}) {
    const isSame = (pattern) => formatPattern(from, pattern) === formatPattern(to, pattern);
    const joinDates = (key) => [...new Set([from, to])].map((date) => formatPattern(date, t(key))).join(' – ');
    if (!isSame('YYYY')) return joinDates('dates.monthDayYear');

    const days = { month: formatPattern(to, 'MMM'), from: formatPattern(from, 'D'), to: formatPattern(to, 'D') };
    const date = isSame('M') && from !== to ? t('dates.dayRange', days) : joinDates('dates.monthDay');
    return showsYear ? t('dates.withYear', { date, year: formatPattern(to, 'YYYY') }) : date;
  }

  return {
    today,
    toDate,
    formatPattern,
    formatDate,
    formatTime,
    /** "Jan 26, 1:42 pm". */
    formatDateTime: (value) => `${formatDate(value)}, ${formatTime(value)}`,
    /** "Tue, Jan 19". */
    formatWeekday: (value) => formatPattern(value, t('dates.weekdayMonthDay')),
    formatMonth,
    /** The month as a heading: Spanish writes months in lower case elsewhere. */
    formatMonthTitle: (value) => formatMonth(value).replace(/^./, (initial) => initial.toUpperCase()),
    formatRange,
    /** "Today", "Yesterday", "Tomorrow" or "Jan 28". */
    formatDay: (value) => (getRelativeDayKey(value) ? t(getRelativeDayKey(value)) : formatDate(value)),
    /** "Today, Jan 28, 2027" or "Jan 12, 2027". */
    formatFullDate(value) {
      const text = formatPattern(value, t('dates.monthDayYear'));
      return getRelativeDayKey(value) ? `${t(getRelativeDayKey(value))}, ${text}` : text;
    },
  };
}

/** "3 h 12 min" or "12 min", rounded up to a minute. */
export function formatDuration(durationMs, t) {
  const minuteCount = Math.ceil(durationMs / 60_000);
  const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  return t(values.hours > 0 ? 'dates.hoursMinutes' : 'dates.minutes', values);
}

/** "just now", "18 min ago", "3 h ago" or "2 days ago". */
export function formatAge(timestamp, nowMs, t) {
  const minuteCount = dayjs(nowMs).diff(timestamp, 'minute');
  if (minuteCount < 1) return t('dates.justNow');
  if (minuteCount < 60) return t('dates.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60) return t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return t('dates.daysAgo', { count: Math.floor(minuteCount / (24 * 60)) });
}
