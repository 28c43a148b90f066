/** A `FuelStation` on a route, with a price set at `updatedAt`. */
export function createStation(overrides) {
  return {
    id: 'prairie-lantern',
    name: 'Prairie Lantern',
    address: 'I-80 exit 312',
    city: 'Grand Island',
    state: 'NE',
    lat: 40.82,
    lng: -98.38,
    isLocationApproximate: false,
    dieselMills: 3729,
    cardDieselMills: 3289,
    updatedAt: '2027-01-12T15:00:00Z',
    amenities: ['showers', 'parking'],
    distanceMiles: 286.2,
    offRouteMiles: 0.4,
    ...overrides,
  };
}
