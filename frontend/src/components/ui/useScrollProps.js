import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { onlineManager } from '@tanstack/react-query';
import { use, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdapters } from '../../adapters/registry';
import { spacing, useTheme } from '../../theme';

/** The padding that keeps the end of scrolling content clear of the home bar or the raised tab. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const isTabRoot = use(BottomTabBarHeightContext) !== undefined;
  return isTabRoot ? spacing.xxl + spacing.sm : insets.bottom + spacing.lg;
}

/** A pull-to-refresh control that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { RefreshControl } = getAdapters();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  function handleRefresh() {
    // Offline, a refetch is paused and its promise would stay pending.
    const refresh = onlineManager.isOnline() ? onRefresh() : undefined;
    setIsRefreshing(true);
    Promise.allSettled([refresh]).then(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
