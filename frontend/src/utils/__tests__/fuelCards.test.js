import { createFuelCard, createFuelCardOverview } from '../../testing/createFuelCard';
import {
  calculateUnitemizedCents,
  formatGallons,
  getFilingQuarterOffset,
  getQuarter,
  listAvailableAssignees,
} from '../fuelCards';

it.each([
  [60_000, 1, '60'],
  [97_900, 1, '97.9'],
  [2_080_450, 1, '2,080.5'],
  [2_080_450, 0, '2,080'],
  [12_050, 3, '12.05'],
  [99_960, 1, '100'],
])('formats %d milligallons to %d decimals as %s', (milligallons, decimalCount, expected) => {
  expect(formatGallons(milligallons, decimalCount)).toBe(expected);
});

it('finds the fees that the product lines leave out of the total', () => {
  expect(calculateUnitemizedCents({ totalCents: 21_264, lines: [{ amountCents: 21_114 }] })).toBe(150);
});

it.each([
  ['2027-01-31', { year: 2026, quarter: 4 }],
  ['2027-02-01', { year: 2027, quarter: 1 }],
  ['2027-10-01', { year: 2027, quarter: 3 }],
])('opens the IFTA report of %s on %j', (today, expected) => {
  expect(getQuarter(today, getFilingQuarterOffset(today))).toEqual(expected);
});

it('offers a card’s holder for that card but not for a new one', () => {
  const card = createFuelCard();
  const overview = createFuelCardOverview([card]);

  expect(listAvailableAssignees(overview, card)).toEqual(overview.assignees);
  expect(listAvailableAssignees(overview)).toEqual([]);
});
