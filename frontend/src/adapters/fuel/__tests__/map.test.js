import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { map } from '../map';

const mockFitToCoordinates = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="line" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

const { MapView, Marker, Line } = map;
const OMAHA = { lat: 41.26, lng: -95.94 };
const OMAHA_LAT_LNG = { latitude: 41.26, longitude: -95.94 };

const isAndroid = Platform.OS === 'android';

const createMap = (props) => <MapView isVisible padding={{ top: 100, bottom: 300 }} onReady={jest.fn()} {...props} />;
const createLine = (key) => <Line key={key} coordinates={[OMAHA]} />;
const createMarker = (key) => <Marker key={key} coordinate={OMAHA} anchor="center" />;

function renderMap(props) {
  render(createMap(props));
  return screen.getByTestId('map');
}

function renderMarker() {
  render(
    <Marker coordinate={OMAHA} anchor="bottom">
      <Text>$3.289</Text>
    </Marker>,
  );
  fireEvent(screen.getByText('$3.289'), 'layout', { nativeEvent: { layout: { height: 30 } } });
  return screen.getByTestId('marker');
}

beforeEach(() => {
  jest.useFakeTimers();
  Constants.expoConfig.extra = {};
});
afterEach(() => jest.useRealTimers());

describe('MapView', () => {
  it('uses Google on Android, and Apple on an iOS build without a key', () => {
    expect(renderMap().props.provider).toBe(Platform.select({ android: 'google', ios: undefined }));
  });

  it('uses Google on both platforms when the iOS key is set', () => {
    Constants.expoConfig.extra = { hasIosGoogleMapsKey: true };
    expect(renderMap().props.provider).toBe('google');
  });

  it('applies the padding only once the native map exists', () => {
    const nativeMap = renderMap();
    expect(nativeMap.props.mapPadding).toBeUndefined();
    fireEvent(nativeMap, 'mapReady');
    expect(nativeMap.props.mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
  });

  it('reports the region as bounds', () => {
    const onBoundsChange = jest.fn();
    const region = { latitude: 41, longitude: -96, latitudeDelta: 2, longitudeDelta: 4 };
    fireEvent(renderMap({ onBoundsChange }), 'regionChangeComplete', region);
    expect(onBoundsChange).toHaveBeenCalledWith({ north: 42, south: 40, east: -94, west: -98 });
  });

  it('fits coordinates with the given edge padding', () => {
    const ref = createRef();
    const edgePadding = { top: 1, right: 2, bottom: 3, left: 4 };
    renderMap({ ref });
    ref.current.fitCoordinates([OMAHA], edgePadding);
    expect(mockFitToCoordinates).toHaveBeenCalledWith([OMAHA_LAT_LNG], { edgePadding });
  });
});

describe("Android's list of map children", () => {
  it('remounts the markers, and not the lines, when a marker is inserted', () => {
    renderMap({ children: [createLine('route'), createMarker('last')] });
    const [line, marker] = [screen.getByTestId('line'), screen.getByTestId('marker')];

    screen.rerender(createMap({ children: [createLine('route'), createMarker('first'), createMarker('last')] }));

    expect(screen.getByTestId('line') === line).toBe(true);
    expect(screen.getAllByTestId('marker').includes(marker)).toBe(!isAndroid);
  });

  it('remounts the markers when a line is inserted', () => {
    renderMap({ children: [createMarker('station')] });
    const marker = screen.getByTestId('marker');

    screen.rerender(createMap({ children: [createLine('route'), createMarker('station')] }));

    expect(screen.getByTestId('marker') === marker).toBe(!isAndroid);
  });

  it('unmounts the map while another screen covers it', () => {
    render(createMap({ isVisible: false }));
    expect(screen.queryAllByTestId('map')).toHaveLength(isAndroid ? 0 : 1);
  });
});

describe('Marker', () => {
  it('stops redrawing once its content has been captured', () => {
    const marker = renderMarker();
    expect(marker.props.tracksViewChanges).toBe(true);
    act(() => jest.runAllTimers());
    expect(marker.props.tracksViewChanges).toBe(false);
  });

  it('puts its bottom edge on the coordinate for both providers', () => {
    expect(renderMarker().props).toMatchObject({
      coordinate: OMAHA_LAT_LNG,
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -15 },
    });
  });
});

it('makes a line tappable when it has a handler', () => {
  render(<Line coordinates={[OMAHA]} color="#2F58EE" width={5} onPress={jest.fn()} />);
  expect(screen.getByTestId('line').props).toMatchObject({ coordinates: [OMAHA_LAT_LNG], tappable: true });
});
