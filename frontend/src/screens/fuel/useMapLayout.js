import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

const SHEET_HEIGHT_SHARE = 0.46;
/** On a small phone the sheet gives way, so that the map and its controls keep this much. */
const MIN_MAP_HEIGHT = 345;
const MIN_SHEET_HEIGHT = 160;

/** The row with the legend and the locate button, above the sheet. */
export const MAP_CONTROLS_HEIGHT = sizes.target + spacing.sm;

/**
 * @typedef {object} MapLayout
 * @property {number} width
 * @property {number} height
 * @property {number} sheetHeight The list at rest.
 * @property {{ top: number, bottom: number }} padding What covers the map while the list is at rest.
 */

/** Divides the screen between the map and the controls over it. The sizes are estimates until it is laid out. */
export function useMapLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState({ width: frame.width, height: frame.height - sizes.tabBar - insets.bottom });
  const [hasSize, setHasSize] = useState(true);
  const [tripBarHeight, setTripBarHeight] = useState(insets.top + sizes.control + spacing.sm);

  const layout = useMemo(() => {
    const preferredHeight = Math.min(size.height * SHEET_HEIGHT_SHARE, size.height - MIN_MAP_HEIGHT);
    const sheetHeight = Math.round(Math.max(MIN_SHEET_HEIGHT, preferredHeight));
    return { ...size, sheetHeight, padding: { top: tripBarHeight, bottom: sheetHeight + MAP_CONTROLS_HEIGHT } };
  }, [size, tripBarHeight]);

  // A screen that is hidden behind another can report a size of zero. `layout` keeps the last real one.
  return {
    layout,
    hasSize,
    handleScreenLayout({
      nativeEvent: {
        layout: { width, height },
      },
    }) {
      setHasSize(height > 0);
      if (height > 0) setSize({ width, height });
    },
    handleTripBarLayout({
      nativeEvent: {
        layout: { height },
      },
    }) {
      if (height > 0) setTripBarHeight(Math.round(height));
    },
  };
}
