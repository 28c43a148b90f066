// What the stand-in map draws in place of tiles: state outlines, highways and names.
import { feature } from 'topojson-client';
import atlas from 'us-atlas/states-10m.json';

import { fonts } from '../../../frontend/src/theme';
import { decodeRouteLine } from '../../../frontend/src/utils/fuelRoutes';
import { callDevServer } from '../../devApi';
import { convertWorldToPixel, projectToWorld } from './camera';

const PALETTES = {
  light: { outside: '#DCE6F0', land: '#EDF0EA', border: '#AEB5C4', road: '#FFFFFF', city: '#30374D', state: '#767F95' },
  dark: { outside: '#0A0E1C', land: '#1A2036', border: '#465073', road: '#323B5C', city: '#C3CADB', state: '#7D87A8' },
};
const US_HIGHWAY_MIN_ZOOM = 5.5;
const STATE_NAME_ZOOM_RANGE = [4, 7];
const LABEL_SPACING = { x: 130, y: 64 };

let baseMapPromise;

function createPath(lines) {
  const path = new Path2D();
  for (const line of lines) {
    line.map(projectToWorld).forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
}

function readStates() {
  return feature(atlas, atlas.objects.states).features.map(({ properties, geometry }) => {
    const rings = (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()).map((ring) =>
      // The far Aleutians are east of the antimeridian.
      ring.map(([lng, lat]) => ({ lat, lng: lng > 0 ? lng - 360 : lng })),
    );
    const outline = rings.reduce((longest, ring) => (ring.length > longest.length ? ring : longest));
    const getMiddle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
    const center = { lat: getMiddle(outline.map(({ lat }) => lat)), lng: getMiddle(outline.map(({ lng }) => lng)) };
    return { name: properties.name.toUpperCase(), rings, ...projectToWorld(center) };
  });
}

export function loadBaseMap() {
  baseMapPromise ??= callDevServer('GET', '/dev/fuel/base-map').then(({ interstates, usHighways, cities }) => {
    const states = readStates();
    return {
      states,
      land: createPath(states.flatMap((state) => state.rings)),
      interstates: createPath(interstates.map(decodeRouteLine)),
      usHighways: createPath(usHighways.map(decodeRouteLine)),
      cities: cities.map((city) => ({ name: city.name, ...projectToWorld(city) })),
    };
  });
  return baseMapPromise;
}

/** Draws each of `places` that is in view and clear of the pixels in `takenPixels`, which it adds to. */
function drawNames(context, camera, size, places, takenPixels) {
  for (const place of places) {
    const { x, y } = convertWorldToPixel(camera, place);
    const isInView = x > 0 && x < size.width && y > 0 && y < size.height;
    const isNear = (other) => Math.abs(other.x - x) < LABEL_SPACING.x && Math.abs(other.y - y) < LABEL_SPACING.y;
    if (isInView && !takenPixels.some(isNear)) {
      takenPixels.push({ x, y });
      context.fillText(place.name, x, y + 22);
    }
  }
}

/** With a null `baseMap` the canvas is blank, as a map is whose tiles did not load. */
export function drawBaseMap(canvas, { baseMap, camera, size, isDark }) {
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  const context = canvas.getContext('2d');
  Object.assign(canvas, { width: size.width * devicePixelRatio, height: size.height * devicePixelRatio });
  context.scale(devicePixelRatio, devicePixelRatio);
  context.fillStyle = baseMap ? palette.outside : palette.land;
  context.fillRect(0, 0, size.width, size.height);
  if (!baseMap) return;

  const scale = 2 ** camera.zoom;
  const strokePath = (path, color, width) => {
    Object.assign(context, { strokeStyle: color, lineWidth: width / scale, lineJoin: 'round', lineCap: 'round' });
    context.stroke(path);
  };
  context.save();
  context.scale(scale, scale);
  context.translate(-camera.x, -camera.y);
  context.fillStyle = palette.land;
  context.fill(baseMap.land);
  strokePath(baseMap.land, palette.border, 0.6);
  if (camera.zoom >= US_HIGHWAY_MIN_ZOOM) strokePath(baseMap.usHighways, palette.road, camera.zoom / 5);
  strokePath(baseMap.interstates, palette.road, camera.zoom / 2);
  context.restore();

  Object.assign(context, { textAlign: 'center', font: `11px ${fonts.semibold}`, fillStyle: palette.city });
  const takenPixels = [];
  drawNames(context, camera, size, baseMap.cities.slice(0, Math.round(2 ** (camera.zoom + 1.5))), takenPixels);
  if (camera.zoom >= STATE_NAME_ZOOM_RANGE[0] && camera.zoom <= STATE_NAME_ZOOM_RANGE[1]) {
    Object.assign(context, { letterSpacing: '1.5px', fillStyle: palette.state });
    drawNames(context, camera, size, baseMap.states, takenPixels);
  }
}
