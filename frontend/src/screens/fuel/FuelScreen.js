import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ScreenStatusBar } from '../../components/ui';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFuelSearch, useRatedStations } from '../../hooks/useFuelStations';
import { setTripCity, useFuelTripStore } from '../../stores/fuelTripStore';
import { createStyles } from '../../theme';
import { CityPrompt } from './components/CityPrompt';
import { MapControls } from './components/MapControls';
import { StationListSheet } from './components/StationListSheet';
import { StationMap } from './components/StationMap';
import { StationSheet } from './components/StationSheet';
import { TripBar } from './components/TripBar';
import { useMapLayout } from './useMapLayout';

export function FuelScreen() {
  const styles = useStyles();
  const mapRef = useRef(null);
  const { layout, hasSize, handleScreenLayout, handleTripBarLayout } = useMapLayout();
  const sheetPosition = useSharedValue(0);
  const [selection, setSelection] = useState({ station: null, isOpen: false });

  const location = useDeviceLocation();
  const originCity = useFuelTripStore((state) => state.originCity);
  const needsCity = !originCity && ['denied', 'unavailable'].includes(location.status);
  const searchQuery = useFuelSearch(location.position);
  const search = needsCity ? undefined : searchQuery.data;
  const { stations, scale, nowMs } = useRatedStations(searchQuery.isPlaceholderData ? undefined : search?.stations);
  // An open sheet follows new prices, and keeps its station if the truck has left it behind.
  const selectedStation = stations.find((station) => station.id === selection.station?.id) ?? selection.station;

  function openStation(station) {
    setSelection({ station, isOpen: true });
    mapRef.current.focusStation(station);
  }

  function closeStation() {
    setSelection({ ...selection, isOpen: false });
    mapRef.current.restoreView();
  }

  function showMyLocation() {
    if (originCity) {
      setTripCity('originCity', null);
    } else {
      mapRef.current.showOverview();
      if (location.position) searchQuery.refetch();
    }
  }

  return (
    <View style={styles.screen} onLayout={handleScreenLayout}>
      <ScreenStatusBar />
      <StationMap
        ref={mapRef}
        layout={layout}
        search={search}
        position={location.position}
        stations={stations}
        selectedId={selection.isOpen ? selection.station.id : null}
        nowMs={nowMs}
        onSelectStation={openStation}
      />
      {needsCity ? (
        <CityPrompt location={location} />
      ) : (
        <>
          <TripBar routes={search?.routes} onLayout={handleTripBarLayout} />
          {selection.isOpen ? null : (
            <MapControls layout={layout} sheetPosition={sheetPosition} scale={scale} onLocate={showMyLocation} />
          )}
          {/* A sheet that is laid out in no space loses its snap point. */}
          {hasSize ? (
            <StationListSheet
              layout={layout}
              position={sheetPosition}
              query={searchQuery}
              stations={stations}
              nowMs={nowMs}
              onSelectStation={openStation}
            />
          ) : null}
        </>
      )}
      {selectedStation ? (
        <StationSheet station={selectedStation} nowMs={nowMs} visible={selection.isOpen} onClose={closeStation} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
