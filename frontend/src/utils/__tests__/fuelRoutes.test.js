import { findRouteIndex, formatMiles, nameRoutes } from '../fuelRoutes';

const listNames = (...highwayLists) =>
  nameRoutes(highwayLists.map((highwayNames) => ({ highwayNames }))).map((route) => route.name);

it('names an alternative after a highway that no better route is named after', () => {
  expect(listNames(['I-80', 'I-76'], ['I-80', 'I-25'])).toEqual(['I-80', 'I-25']);
});

it('gives distinct names to routes on the same highways', () => {
  expect(new Set(listNames(['I-80'], ['I-80'], ['I-80'])).size).toBe(3);
});

it('falls back to the best route when the chosen one is no longer offered', () => {
  expect(findRouteIndex([{ name: 'I-80' }, { name: 'I-70' }], 'US-36')).toBe(0);
});

it('formats tenths of a mile only under ten miles', () => {
  expect([0.4, 2, 12.4, 1286.5].map(formatMiles)).toEqual(['0.4', '2', '12', '1,287']);
});
