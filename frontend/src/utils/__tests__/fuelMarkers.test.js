import { createStation } from '../../testing/createStation';
import { arrangeMarkers } from '../fuelMarkers';

const BOUNDS = { north: 43, south: 39, east: -94, west: -102 };

/** Five stations 0.02° apart, the cheapest in the middle. */
const STATIONS = [3500, 3400, 3200, 3300, 3600].map((cardDieselMills, index) =>
  createStation({ id: `station-${index}`, lng: -98 + index * 0.02, cardDieselMills, tier: 'low' }),
);

const arrange = (zoom, selectedId = null) => arrangeMarkers(STATIONS, { bounds: BOUNDS, zoom }, selectedId);
const listIds = (stations) => stations.map((station) => station.id);

it('labels the cheapest of stations that are close together, and clusters the others', () => {
  const { labelled, clusters } = arrange(6);
  expect(listIds(labelled)).toEqual(['station-2']);
  expect(clusters.map((cluster) => cluster.stations.length)).toEqual([4]);
});

it('moves a cluster out from under a label', () => {
  expect(arrange(6).clusters[0].coordinate.lat).toBeLessThan(STATIONS[2].lat - 0.2);
});

it('labels the selected station whatever its price', () => {
  expect(listIds(arrange(6, 'station-4').labelled)).toEqual(['station-4']);
});

it('labels every station once there is room', () => {
  expect(arrange(15).labelled).toHaveLength(STATIONS.length);
});

it.each([0, 5.3, 9, 10.8, 12, 20])('shows each station exactly once at zoom %d', (zoom) => {
  const { labelled, dotted, clusters } = arrange(zoom);
  const shownStations = [...labelled, ...dotted, ...clusters.flatMap((cluster) => cluster.stations)];
  expect(listIds(shownStations).sort()).toEqual(listIds(STATIONS));
});

it('leaves out stations far from the viewport', () => {
  const viewport = { bounds: { north: 35, south: 34, east: -117, west: -118 }, zoom: 9 };
  expect(arrangeMarkers(STATIONS, viewport, null)).toEqual({ labelled: [], dotted: [], clusters: [] });
});
