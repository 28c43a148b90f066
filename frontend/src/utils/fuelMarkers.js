import Supercluster from 'supercluster';

import { compareByPrice } from './fuelPrices';
import { projectCoordinate, TILE_SIZE, unprojectPoint } from './mapGeometry';

/** Two price labels are at least this far apart on one axis, in points. */
const LABEL_SPACING = { x: 80, y: 64 };
/** A stale label also holds the age, and is about twice as wide. */
const STALE_LABEL_EXTRA_X = 36;
/** Half a label's width plus a cluster's radius; and how far above and below a label's tip they touch. */
const LABEL_COVER = { x: 50, above: 52, below: 17 };
const CLUSTER_RADIUS = 44;
const MAX_CLUSTER_ZOOM = 13;
/** Markers are kept this many viewports beyond each edge, so that a short pan shows no gap. */
const OVERSCAN_RATIO = 0.75;

/**
 * Decides how each rated station is drawn. From the cheapest up, a station gets a price label where
 * there is room for one; the others are clustered, and those left alone become dots.
 *
 * @param {{ bounds: import('./mapGeometry').Bounds, zoom: number }} viewport
 * @param {string | null} selectedId A station that always gets a label.
 * @returns {{ labelled: object[], dotted: object[], clusters: { key: string, coordinate: object, stations: object[] }[] }}
 */
export function arrangeMarkers(stations, viewport, selectedId) {
  const { north, south, east, west } = expandBounds(viewport.bounds);
  const isVisible = ({ lat, lng }) => lat <= north && lat >= south && lng <= east && lng >= west;

  // Every station takes part, and the zoom is stepped, so that panning changes no marker.
  const zoom = Math.floor(viewport.zoom * 4) / 4;
  const { labels, unlabelled } = assignLabels(stations, zoom, selectedId);
  const groups = clusterStations(unlabelled, Math.round(zoom)).filter((group) => isVisible(group.coordinate));
  return {
    labelled: labels.map((label) => label.station).filter(isVisible),
    dotted: groups.filter((group) => group.stations.length === 1).map((group) => group.stations[0]),
    clusters: groups
      .filter((group) => group.stations.length > 1)
      .map((group) => ({ ...group, coordinate: moveClearOfLabels(group.coordinate, labels, zoom) })),
  };
}

function expandBounds({ north, south, east, west }) {
  const latMargin = (north - south) * OVERSCAN_RATIO;
  const lngMargin = (east - west) * OVERSCAN_RATIO;
  return { north: north + latMargin, south: south - latMargin, east: east + lngMargin, west: west - lngMargin };
}

function assignLabels(stations, zoom, selectedId) {
  const candidates = [...stations].sort(
    (left, right) => Number(right.id === selectedId) - Number(left.id === selectedId) || compareByPrice(left, right),
  );
  const unlabelled = [];
  const labels = [];
  for (const station of candidates) {
    const label = { ...projectCoordinate(station, zoom), extraX: station.tier === 'stale' ? STALE_LABEL_EXTRA_X : 0 };
    if (labels.some((other) => doLabelsOverlap(label, other))) {
      unlabelled.push(station);
    } else {
      labels.push({ ...label, station });
    }
  }
  return { labels, unlabelled };
}

function doLabelsOverlap(left, right) {
  return (
    Math.abs(left.x - right.x) < LABEL_SPACING.x + left.extraX + right.extraX &&
    Math.abs(left.y - right.y) < LABEL_SPACING.y
  );
}

/** A cluster has no exact position, so one that a label would cover is moved below or beside it, whichever is nearer. */
function moveClearOfLabels(coordinate, labels, zoom) {
  const { x, y } = projectCoordinate(coordinate, zoom);
  const coveringLabel = labels.find(
    (label) =>
      Math.abs(label.x - x) < LABEL_COVER.x + label.extraX &&
      y > label.y - LABEL_COVER.above &&
      y < label.y + LABEL_COVER.below,
  );
  if (!coveringLabel) return coordinate;

  const below = { x, y: coveringLabel.y + LABEL_COVER.below };
  const beside = { x: coveringLabel.x + (x < coveringLabel.x ? -1 : 1) * (LABEL_COVER.x + coveringLabel.extraX), y };
  return unprojectPoint(Math.abs(beside.x - x) < below.y - y ? beside : below, zoom);
}

function clusterStations(stations, zoom) {
  const level = Math.max(0, Math.min(zoom, MAX_CLUSTER_ZOOM + 1));
  const options = { radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_CLUSTER_ZOOM };
  const index = new Supercluster({ ...options, minZoom: Math.min(level, MAX_CLUSTER_ZOOM) }).load(
    stations.map((station) => ({
      type: 'Feature',
      properties: { station },
      geometry: { type: 'Point', coordinates: [station.lng, station.lat] },
    })),
  );

  return index.getClusters([-180, -85, 180, 85], level).map((feature) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.properties.cluster_id, Infinity) : [feature];
    const members = leaves.map((leaf) => leaf.properties.station);
    const [lng, lat] = feature.geometry.coordinates;
    return { key: `${members[0].id}+${members.length}`, coordinate: { lat, lng }, stations: members };
  });
}
