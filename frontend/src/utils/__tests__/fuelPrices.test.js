import { createStation } from '../../testing/createStation';
import { filterByAmenities, formatSaving, getScaleLimitsCents, rateStations, sortStations } from '../fuelPrices';

const NOW_MS = Date.parse('2027-01-12T16:00:00Z');
const STALE_TIME = '2027-01-11T15:59:59Z';

const rate = (...overrides) => rateStations(overrides.map(createStation), NOW_MS);
const ratePrices = (...pricesMills) => rate(...pricesMills.map((cardDieselMills) => ({ cardDieselMills })));
const listIds = (stations) => stations.map((station) => station.id);

describe('rateStations', () => {
  it('splits the prices into a low, a middle and a high third', () => {
    const { stations } = ratePrices(3289, 3399, 3459, 3599, 3609, 3689);
    expect(stations.map((station) => station.tier)).toEqual(['low', 'low', 'middle', 'middle', 'high', 'high']);
  });

  it('gives the legend whole cents that match the tiers', () => {
    const { scale } = ratePrices(3289, 3399, 3459, 3599, 3609, 3689);
    expect(getScaleLimitsCents(scale)).toEqual({ lowCents: 340, lastMiddleCents: 359, highCents: 360 });
  });

  it('calls no price high when all are within a few cents', () => {
    expect(ratePrices(3289, 3299, 3309).stations.map((station) => station.tier)).not.toContain('high');
  });

  it('treats a price as stale only after 24 hours', () => {
    const { stations } = rate({ updatedAt: '2027-01-11T16:00:00Z' }, { updatedAt: STALE_TIME });
    expect(stations.map((station) => station.tier)).toEqual(['low', 'stale']);
  });

  it('never calls a stale price the cheapest', () => {
    const { stations } = rate({ cardDieselMills: 2999, updatedAt: STALE_TIME }, { cardDieselMills: 3599 });
    expect(stations.map((station) => station.isCheapest)).toEqual([false, true]);
  });

  it('has no scale when every price is stale', () => {
    expect(rate({ updatedAt: STALE_TIME }).scale).toBeNull();
  });
});

describe('sortStations', () => {
  const { stations } = rate(
    { id: 'stale', cardDieselMills: 2999, distanceMiles: 20, updatedAt: STALE_TIME },
    { id: 'dear', cardDieselMills: 3599, distanceMiles: 10 },
    { id: 'cheap', cardDieselMills: 3289, distanceMiles: 30 },
  );

  it('puts stale prices last when sorting by price', () => {
    expect(listIds(sortStations(stations, 'price'))).toEqual(['cheap', 'dear', 'stale']);
  });

  it('ignores prices when sorting by distance', () => {
    expect(listIds(sortStations(stations, 'distance'))).toEqual(['dear', 'stale', 'cheap']);
  });
});

it('keeps only the stations that have every chosen amenity', () => {
  const stations = [createStation({ id: 'both' }), createStation({ id: 'one', amenities: ['showers'] })];
  expect(listIds(filterByAmenities(stations, ['showers', 'parking']))).toEqual(['both']);
});

it('formats a saving in cents, with tenths only where there are some', () => {
  expect([440, 551].map(formatSaving)).toEqual(['44¢', '55.1¢']);
});
