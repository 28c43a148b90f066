import { projectCoordinate, unprojectPoint } from '../../../frontend/src/utils/mapGeometry';

const MIN_ZOOM = 2;
const MAX_ZOOM = 15;

/**
 * `x` and `y` place the view's top left corner on the world at zoom 0.
 *
 * @typedef {{ x: number, y: number, zoom: number }} Camera
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Area In the view's pixels.
 */

const clampZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

/** The camera that shows the point `world` at `pixel`. */
function createCamera(world, pixel, zoom) {
  return { x: world.x - pixel.x / 2 ** zoom, y: world.y - pixel.y / 2 ** zoom, zoom };
}

function convertPixelToWorld(camera, pixel) {
  return { x: camera.x + pixel.x / 2 ** camera.zoom, y: camera.y + pixel.y / 2 ** camera.zoom };
}

export function convertWorldToPixel(camera, world) {
  return { x: (world.x - camera.x) * 2 ** camera.zoom, y: (world.y - camera.y) * 2 ** camera.zoom };
}

export const projectToWorld = (coordinate) => projectCoordinate(coordinate, 0);

export function panCamera(camera, deltaX, deltaY) {
  return createCamera(camera, { x: deltaX, y: deltaY }, camera.zoom);
}

/** Zooms around `pixel`, which stays over the same place. */
export function zoomCamera(camera, pixel, zoomDelta) {
  return createCamera(convertPixelToWorld(camera, pixel), pixel, clampZoom(camera.zoom + zoomDelta));
}

/** The closest camera that shows all of `coordinates` within `area`. */
export function fitCamera(coordinates, { left, top, right, bottom }) {
  const points = coordinates.map(projectToWorld);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [minX, maxX, minY, maxY] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(Math.max(1, right - left) / (maxX - minX), Math.max(1, bottom - top) / (maxY - minY));
  return createCamera(
    { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    { x: (left + right) / 2, y: (top + bottom) / 2 },
    clampZoom(Math.log2(scale)),
  );
}

/** The latitudes and longitudes at the edges of `area`. */
export function calculateBounds(camera, { left, top, right, bottom }) {
  const { lat: north, lng: west } = unprojectPoint(convertPixelToWorld(camera, { x: left, y: top }), 0);
  const { lat: south, lng: east } = unprojectPoint(convertPixelToWorld(camera, { x: right, y: bottom }), 0);
  return { north, south, east, west };
}
