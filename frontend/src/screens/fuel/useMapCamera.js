import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { spacing } from '../../theme';
import { calculateCorners, calculateZoom } from '../../utils/mapGeometry';

const OVERVIEW_MIN_SPAN_MILES = 20;
const STATION_SPAN_MILES = 6;
const CLUSTER_MIN_SPAN_MILES = 0.5;
/** The strip of map that stays visible above the station's sheet. */
const STATION_VIEW_HEIGHT = 130;
/** Room for the price labels, which are centered above their stations. */
const LABEL_PADDING = { top: 40, right: 44, bottom: spacing.md, left: 44 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * Moves the map, and tells where it is. The map shows `overviewCoordinates` whenever `overviewKey`
 * or the layout changes, and otherwise stays where the driver put it.
 *
 * @param {import('./useMapLayout').MapLayout} layout
 */
export function useMapCamera(layout, overviewCoordinates, overviewKey) {
  const mapRef = useRef(null);
  const focusRef = useRef(null);
  // The adapter can create the map anew, such as when the theme changes, so this counts rather than flags.
  const [readyCount, setReadyCount] = useState(0);
  const [bounds, setBounds] = useState(null);
  const viewport = useMemo(
    () => bounds && { bounds, zoom: calculateZoom(bounds, layout.width) },
    [bounds, layout.width],
  );

  function fitCoordinates(coordinates, minSpanMiles, edgePadding) {
    if (readyCount === 0 || coordinates.length === 0) return;
    mapRef.current?.fitCoordinates(calculateCorners(coordinates, minSpanMiles), edgePadding);
  }

  const showOverview = () => fitCoordinates(overviewCoordinates, OVERVIEW_MIN_SPAN_MILES, LABEL_PADDING);

  function showStation(station) {
    const freeHeight = layout.height - layout.padding.top - layout.padding.bottom;
    const bottom = Math.max(0, Math.round(freeHeight - STATION_VIEW_HEIGHT));
    fitCoordinates([station], STATION_SPAN_MILES, { ...LABEL_PADDING, bottom });
  }

  const refit = useEffectEvent(() => (focusRef.current ? showStation(focusRef.current.station) : showOverview()));
  useEffect(() => {
    refit();
  }, [overviewKey, readyCount, layout]);

  return {
    mapProps: { ref: mapRef, onReady: () => setReadyCount((count) => count + 1), onBoundsChange: setBounds },
    viewport,
    showOverview,
    showCluster: (stations) => fitCoordinates(stations, CLUSTER_MIN_SPAN_MILES, LABEL_PADDING),

    focusStation(station) {
      focusRef.current = { station, previousBounds: bounds };
      showStation(station);
    },

    /** Undoes `focusStation`. */
    restoreView() {
      const previousBounds = focusRef.current?.previousBounds;
      focusRef.current = null;
      if (!previousBounds) return;
      const { north, south, east, west } = previousBounds;
      fitCoordinates(
        [
          { lat: south, lng: west },
          { lat: north, lng: east },
        ],
        0,
        NO_PADDING,
      );
    },
  };
}
