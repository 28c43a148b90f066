import { i18n } from '../../i18n';
import { addDays, createDateFormatters, formatAge, formatDuration, getCalendarDate } from '../dates';

const createFormatters = (language) =>
  createDateFormatters({ timeZone: 'America/Chicago', today: '2027-01-28', language, t: i18n.getFixedT(language) });

it("takes the calendar date in the carrier's time zone", () => {
  expect(getCalendarDate('2027-01-13T03:30:00Z', 'America/Los_Angeles')).toBe('2027-01-12');
});

it('leaves a calendar date unchanged in any time zone', () => {
  expect(getCalendarDate('2027-01-13', 'Pacific/Honolulu')).toBe('2027-01-13');
});

it('counts days across the end of daylight-saving time', () => {
  expect(addDays('2027-01-12', -90)).toBe('2026-10-14');
});

it.each([
  ['formatDateTime', '2027-01-26T19:42:07.123456Z', 'Jan 26, 1:42 pm'],
  ['formatDateTime', '2027-01-26T06:05:00Z', 'Jan 26, 12:05 am'],
  ['formatTime', '2027-07-01T19:00:00Z', '2:00 pm'],
  ['formatDate', '2026-12-31', 'Dec 31, 2026'],
  ['formatDay', '2027-01-28T05:59:00Z', 'Yesterday'],
  ['formatFullDate', '2027-01-28', 'Today, Jan 28, 2027'],
  ['formatWeekday', '2027-01-19', 'Tue, Jan 19'],
])('%s turns %s into %s', (name, value, expected) => {
  expect(createFormatters('en')[name](value)).toBe(expected);
});

it('puts the day first in Spanish', () => {
  expect(createFormatters('es').formatFullDate('2027-01-28')).toBe('Hoy, 28 ene 2027');
});

it('rounds a duration up to a minute', () => {
  expect(formatDuration((191 * 60 + 1) * 1000, i18n.t)).toBe('3 h 12 min');
});

it('gives an age in its largest whole unit', () => {
  expect(formatAge('2027-01-26T10:00:00Z', Date.parse('2027-01-28T11:00:00Z'), i18n.t)).toBe('2 days ago');
});
