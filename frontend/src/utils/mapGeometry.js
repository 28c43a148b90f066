/** @typedef {{ lat: number, lng: number }} Coordinate */
/** @typedef {{ north: number, south: number, east: number, west: number }} Bounds */

/** The width of the world at zoom 0, in points. */
export const TILE_SIZE = 256;

const MILES_PER_DEGREE = 69.1;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator: the position of `coordinate` on a map of the world at `zoom`, in points. */
export function projectCoordinate({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

/** The inverse of `projectCoordinate`. */
export function unprojectPoint({ x, y }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** The zoom of a map that is `width` points wide and shows `bounds`. */
export function calculateZoom(bounds, width) {
  return Math.log2((360 * width) / (TILE_SIZE * (bounds.east - bounds.west)));
}

/** A flat-earth estimate, for distances of up to a few hundred miles. */
export function estimateDistanceMiles(from, to) {
  const eastDegrees = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.hypot(to.lat - from.lat, eastDegrees) * MILES_PER_DEGREE;
}

/** Opposite corners of a box that holds `coordinates` and is at least `minSpanMiles` across. */
export function calculateCorners(coordinates, minSpanMiles) {
  const [south, north] = calculateRange(coordinates.map(({ lat }) => lat));
  const [west, east] = calculateRange(coordinates.map(({ lng }) => lng));
  const span = Math.max(north - south, east - west);
  const margin = Math.max(0, minSpanMiles / MILES_PER_DEGREE - span) / 2;
  return [
    { lat: south - margin, lng: west - margin },
    { lat: north + margin, lng: east + margin },
  ];
}

function calculateRange(values) {
  return values.reduce(([min, max], value) => [Math.min(min, value), Math.max(max, value)], [Infinity, -Infinity]);
}
