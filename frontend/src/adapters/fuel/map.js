import Constants from 'expo-constants';
import { Children, Fragment, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker as NativeMarker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

/** Long enough for a marker's text to be drawn before its bitmap is frozen. */
const MARKER_CAPTURE_MS = 400;
const LOWER_48_REGION = { latitude: 38, longitude: -96, latitudeDelta: 40, longitudeDelta: 60 };
const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };

const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Google's iOS SDK is linked only in a build that has its key. Apple's map is used otherwise. */
function getProvider() {
  const hasGoogleMaps = Platform.OS === 'android' || Constants.expoConfig?.extra?.hasIosGoogleMapsKey;
  return hasGoogleMaps ? PROVIDER_GOOGLE : undefined;
}

/**
 * On Android, react-native-maps 1.27 overwrites a child when another is inserted before it, and later leaves that
 * child on the map. So a change remounts every child from there on: all markers, or all lines and markers.
 */
function groupForRemounting(children) {
  const features = Children.toArray(children);
  const lines = features.filter((feature) => feature.type === Line);
  const markers = features.filter((feature) => feature.type !== Line);
  const joinKeys = (elements) => elements.map((element) => element.key).join();

  return (
    <Fragment key={joinKeys(lines)}>
      {lines}
      <Fragment key={joinKeys(markers)}>{markers}</Fragment>
    </Fragment>
  );
}

/**
 * The ref has `fitCoordinates(coordinates, edgePadding)`, usable after `onReady`.
 *
 * @param {boolean} props.isVisible False while another screen covers the map.
 * @param {{ top: number, bottom: number }} props.padding What the screen's controls cover. The
 *   provider's logo stays clear of it, and `edgePadding` adds to it.
 * @param {(bounds: import('../../utils/mapGeometry').Bounds) => void} props.onBoundsChange Called when the map comes to rest.
 * @param {React.ReactNode} props.children `Line` and `Marker` elements or arrays of them, with no wrapping component.
 */
function MapView({ isVisible, isDark, children, ...props }) {
  const isAndroid = Platform.OS === 'android';
  const colorScheme = isDark ? 'dark' : 'light';
  // Android's map misses the removal of children while it is covered, and reads the color scheme only when created.
  if (isAndroid && !isVisible) return null;

  return (
    <MapInstance key={colorScheme} colorScheme={colorScheme} {...props}>
      {isAndroid ? groupForRemounting(children) : children}
    </MapInstance>
  );
}

function MapInstance({ ref, label, colorScheme, padding, onReady, onBoundsChange, children }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    fitCoordinates(coordinates, edgePadding) {
      mapRef.current.fitToCoordinates(coordinates.map(toLatLng), { edgePadding });
    },
  }));

  function handleRegionChange({ latitude, longitude, latitudeDelta, longitudeDelta }) {
    onBoundsChange({
      north: latitude + latitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
    });
  }

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <NativeMapView
      ref={mapRef}
      aria-label={label}
      provider={getProvider()}
      initialRegion={LOWER_48_REGION}
      userInterfaceStyle={colorScheme}
      mapPadding={isReady ? { left: 0, right: 0, ...padding } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={handleReady}
      onRegionChangeComplete={handleRegionChange}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </NativeMapView>
  );
}

/**
 * Google's maps draw a marker from a bitmap of `children`, and would recapture it on every frame.
 * This captures it once, so give the marker a new `key` whenever its appearance changes.
 *
 * @param {'bottom' | 'center'} props.anchor The point of `children` that sits on `coordinate`.
 */
function Marker({ coordinate, anchor, label, zIndex, onPress, children }) {
  const [height, setHeight] = useState(null);
  const [isCaptured, setIsCaptured] = useState(false);

  useEffect(() => {
    if (height === null) return undefined;
    const timer = setTimeout(() => setIsCaptured(true), MARKER_CAPTURE_MS);
    return () => clearTimeout(timer);
  }, [height]);

  return (
    <NativeMarker
      coordinate={toLatLng(coordinate)}
      anchor={ANCHORS[anchor]}
      // Apple's map ignores `anchor`, and centers the view.
      centerOffset={{ x: 0, y: (0.5 - ANCHORS[anchor].y) * (height ?? 0) }}
      tracksViewChanges={!isCaptured}
      accessibilityLabel={label}
      zIndex={zIndex}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </NativeMarker>
  );
}

function Line({ coordinates, color, width, zIndex, onPress }) {
  const latLngs = useMemo(() => coordinates.map(toLatLng), [coordinates]);

  return (
    <Polyline
      coordinates={latLngs}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      tappable={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

export const map = { MapView, Marker, Line };
