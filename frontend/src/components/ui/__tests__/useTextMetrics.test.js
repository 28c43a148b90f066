import { renderHook } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { installAdapters } from '../../../adapters/registry';
import { createTestAdapters } from '../../../testing/createTestAdapters';
import { useIsCompact } from '../useTextMetrics';

it.each([
  { width: 360, factor: 1, isCompact: false },
  { width: 320, factor: 1, isCompact: true },
  { width: 390, factor: 1.15, isCompact: false },
  { width: 390, factor: 1.4, isCompact: true },
])('gives $isCompact at $width wide with a font scale of $factor', ({ width, factor, isCompact }) => {
  useSafeAreaFrame.mockReturnValue({ width });
  installAdapters(createTestAdapters({ fontScale: { getFactor: () => factor, subscribe: () => () => {} } }));

  expect(renderHook(useIsCompact).result.current).toBe(isCompact);
});
