import { i18n } from '../../i18n';
import { createDateFormatters } from '../dates';
import { calculateChangePercent } from '../reportFigures';
import { getCustomParams, getPresetParams } from '../reportRanges';

const TODAY = '2027-01-10';
const t = i18n.getFixedT('en');
const dates = createDateFormatters({ timeZone: 'America/Chicago', today: TODAY, language: 'en', t });

it.each([
  ['week', 0, { from: '2027-01-04', to: TODAY, interval: 'day' }],
  ['week', -1, { from: '2026-12-28', to: '2027-01-03', interval: 'day' }],
  ['month', 0, { from: '2027-01-01', to: TODAY, interval: 'week' }],
  ['month', -11, { from: '2026-02-01', to: '2026-02-28', interval: 'week' }],
  ['year', -1, { from: '2026-01-01', to: '2026-12-31', interval: 'month' }],
])('requests the %s at offset %d from a Sunday', (preset, offset, expected) => {
  expect(getPresetParams(preset, offset, TODAY)).toEqual({ ...expected, compareOffset: preset });
});

it('charts a custom range of several years by year', () => {
  expect(getCustomParams({ from: '2022-03-01', to: TODAY }).interval).toBe('year');
});

it.each([
  ['2027-01-01', '2027-01-10', 'Jan 1–10'],
  ['2027-01-10', '2027-01-10', 'Jan 10'],
  ['2026-11-25', '2026-12-07', 'Nov 25 – Dec 7, 2026'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('formats the range from %s to %s as %s', (from, to, expected) => {
  expect(dates.formatRange({ from, to })).toBe(expected);
});

it.each([
  [112, 100, 12],
  [50, 200, -75],
  [100, 0, null],
])('gives the change to %d from %d as %p percent', (value, previousValue, expected) => {
  expect(calculateChangePercent(value, previousValue)).toBe(expected);
});
