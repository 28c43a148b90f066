import { useSyncExternalStore } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getAdapters } from '../../adapters/registry';
import { MAX_FONT_SCALE } from '../../theme';

/** The window's width divided by the font scale. */
const MIN_REGULAR_WIDTH = 330;

/** The factor by which the phone enlarges `Text`. */
export function useFontScale() {
  const { fontScale } = getAdapters();
  return Math.min(useSyncExternalStore(fontScale.subscribe, fontScale.getFactor), MAX_FONT_SCALE);
}

/** True on a narrow phone or with large text, where what is side by side has to stack. */
export function useIsCompact() {
  return useSafeAreaFrame().width / useFontScale() < MIN_REGULAR_WIDTH;
}
