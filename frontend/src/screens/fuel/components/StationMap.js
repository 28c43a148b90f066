import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../../../adapters/registry';
import { selectRoute, useFuelTripStore } from '../../../stores/fuelTripStore';
import { useTheme } from '../../../theme';
import { decodeRouteLine, findRouteIndex, formatCity } from '../../../utils/fuelRoutes';
import { useMapCamera } from '../useMapCamera';
import { useStationMarkers } from '../useStationMarkers';
import { PositionDot, WaypointRing } from './MapMarks';

/** Without a route, the overview holds the origin and this many of the nearest stations. */
const OVERVIEW_STATION_COUNT = 12;
const WAYPOINT_Z_INDEX = 12;

function listOverviewCoordinates(search, lines, origin) {
  if (lines.length > 0) return lines.flat();
  if (search) return [search.params, ...search.stations.slice(0, OVERVIEW_STATION_COUNT)];
  return origin ? [origin] : [];
}

/** Changes with the trip, and about every 30 miles of driving. */
function getOverviewKey(search, origin) {
  const { lat, lng, destination, viaCity } = search?.params ?? origin ?? {};
  return [Boolean(search), Math.round(lat * 2), Math.round(lng * 2), destination, viaCity, origin?.name].join();
}

/**
 * The ref has `showOverview()`, `focusStation(station)` and `restoreView()`.
 *
 * @param {import('../../../hooks/useFuelStations').FuelSearch} [props.search]
 */
export function StationMap({ ref, layout, search, position, ...markerProps }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const isFocused = useIsFocused();
  const { MapView, Marker, Line } = getAdapters().map;
  const { originCity, viaCity, destination, routeName } = useFuelTripStore();
  const routes = search?.routes;
  const lines = useMemo(() => routes?.map((route) => decodeRouteLine(route.polyline)) ?? [], [routes]);
  const selectedIndex = findRouteIndex(routes ?? [], routeName);
  const waypoints = lines.length > 0 ? { originCity, viaCity, destination } : { originCity };

  const origin = originCity ?? position;
  const overviewCoordinates = useMemo(() => listOverviewCoordinates(search, lines, origin), [search, lines, origin]);
  const camera = useMapCamera(layout, overviewCoordinates, getOverviewKey(search, origin));
  useImperativeHandle(ref, () => camera);
  const stationMarkers = useStationMarkers({
    ...markerProps,
    viewport: camera.viewport,
    onSelectCluster: camera.showCluster,
  });

  return (
    <MapView
      {...camera.mapProps}
      label={t('fuel.map.label')}
      isVisible={isFocused}
      isDark={dark}
      padding={layout.padding}
    >
      {lines.map((line, index) =>
        index === selectedIndex ? (
          [
            <Line key="casing" coordinates={line} color={colors.surface} width={8} zIndex={2} />,
            <Line key="selected" coordinates={line} color={colors.accent} width={5} zIndex={3} />,
          ]
        ) : (
          <Line
            key={index}
            coordinates={line}
            color={colors.outline}
            width={4}
            zIndex={1}
            onPress={() => selectRoute(routes[index].name)}
          />
        ),
      )}
      {Object.entries(waypoints)
        .filter(([, city]) => city)
        .map(([waypoint, city]) => (
          <Marker key={waypoint} coordinate={city} anchor="center" zIndex={WAYPOINT_Z_INDEX} label={formatCity(city)}>
            <WaypointRing isDestination={waypoint === 'destination'} />
          </Marker>
        ))}
      {position ? (
        <Marker coordinate={position} anchor="center" zIndex={WAYPOINT_Z_INDEX} label={t('fuel.myLocation')}>
          <PositionDot />
        </Marker>
      ) : null}
      {stationMarkers}
    </MapView>
  );
}
