import { createFakeLocation } from './fakeLocation';
import { FakeLine, FakeMapView, FakeMarker } from './FakeMap';

export function createFakeFuelAdapters() {
  return { location: createFakeLocation(), map: { MapView: FakeMapView, Marker: FakeMarker, Line: FakeLine } };
}
