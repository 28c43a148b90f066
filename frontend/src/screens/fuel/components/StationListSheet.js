import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { createContext, use, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Divider,
  ErrorBanner,
  ListSkeleton,
  OfflineBanner,
  SheetBackground,
  SheetHandle,
  StaleBanner,
  Touchable,
  useBottomPadding,
  useRefreshControl,
} from '../../../components/ui';
import { clearAmenities, useFuelTripStore } from '../../../stores/fuelTripStore';
import { sizes, spacing } from '../../../theme';
import { StationListHeader } from './StationListHeader';
import { StationRow } from './StationRow';

const COLLAPSED_HEIGHT = 76;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;
/** A sideways drag scrolls the chips, and does not move the sheet. */
const DRAG_THRESHOLDS = { activeOffsetY: [-8, 8], failOffsetX: [-16, 16] };

/** The library passes no props of ours to its `handleComponent`. */
const HandleContext = createContext(null);

/** The header is part of the handle, because pulling the expanded list down refreshes it and leaves the sheet still. */
function StationListHandle() {
  const { t } = useTranslation();
  const { onToggle, ...headerProps } = use(HandleContext);

  return (
    <>
      <Touchable
        aria-label={t('fuel.list.resize')}
        hitSlop={{ top: 14, bottom: 14 }}
        onPress={onToggle}
        style={styles.handle}
      >
        <SheetHandle />
      </Touchable>
      <StationListHeader {...headerProps} />
    </>
  );
}

const RowDivider = () => <Divider inset={spacing.lg + sizes.tile + spacing.md} />;

/** The kit's full-size error state would put Retry below the resting sheet's edge. */
function PendingStations({ query }) {
  const { t } = useTranslation();

  if (query.isPaused) return null;
  if (!query.isError) return <ListSkeleton />;
  return <ErrorBanner error={query.error} action={{ label: t('common.retry'), onPress: () => query.refetch() }} />;
}

function NoStations({ search }) {
  const { t } = useTranslation();

  if (search.stations.length > 0) {
    return (
      <Banner tone="neutral" action={{ label: t('fuel.list.clearFilters'), onPress: clearAmenities }}>
        {t('fuel.list.noMatch')}
      </Banner>
    );
  }
  return (
    <Banner tone="neutral">{t(search.routes.length > 0 ? 'fuel.list.noneOnRoute' : 'fuel.list.noneNearby')}</Banner>
  );
}

/** The stations of `query`, in a sheet that rests over the lower part of the map. `position` receives its top. */
export function StationListSheet({ layout, position, query, stations, nowMs, onSelectStation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const ScrollComponent = useBottomSheetScrollableCreator();
  const sheetRef = useRef(null);
  const snapIndexRef = useRef(RESTING_INDEX);
  const { destination, sortOrder } = useFuelTripStore();
  const snapPoints = useMemo(() => [COLLAPSED_HEIGHT, layout.sheetHeight, '100%'], [layout.sheetHeight]);
  const search = query.isPlaceholderData ? undefined : query.data;
  const showsFilters = search ? search.stations.length > 0 : !query.isError && !query.isPaused;
  const refreshControl = useRefreshControl(() => query.isEnabled && query.refetch());
  const { refreshing, onRefresh } = refreshControl.props;

  function selectStation(station) {
    sheetRef.current.snapToIndex(RESTING_INDEX);
    onSelectStation(station);
  }

  function toggleSheet() {
    sheetRef.current.snapToIndex(snapIndexRef.current === RESTING_INDEX ? EXPANDED_INDEX : RESTING_INDEX);
  }

  const notices = (
    <>
      <OfflineBanner message={search ? undefined : t('common.notSavedMessage')} style={styles.notice} />
      <StaleBanner query={query} style={styles.notice} />
      {destination && search?.routes.length === 0 ? (
        <Banner tone="warning" style={styles.notice}>
          {t('fuel.list.noRoute', { city: destination.name })}
        </Banner>
      ) : null}
    </>
  );

  return (
    <HandleContext value={{ search, stationCount: stations.length, showsFilters, onToggle: toggleSheet }}>
      <BottomSheet
        ref={sheetRef}
        index={RESTING_INDEX}
        snapPoints={snapPoints}
        topInset={insets.top + spacing.sm}
        animatedPosition={position}
        animateOnMount={false}
        enableDynamicSizing={false}
        handleComponent={StationListHandle}
        backgroundComponent={SheetBackground}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onChange={(index) => (snapIndexRef.current = index)}
        {...DRAG_THRESHOLDS}
      >
        <FlashList
          // A new order starts at its first row.
          key={sortOrder}
          role="group"
          aria-label={t('fuel.list.label')}
          data={stations}
          keyExtractor={(station) => station.id}
          renderItem={({ item }) => <StationRow station={item} nowMs={nowMs} onPress={() => selectStation(item)} />}
          renderScrollComponent={ScrollComponent}
          refreshControl={refreshControl}
          // On Android the sheet replaces `refreshControl` with its own, which takes these two props.
          overrideProps={{ refreshing, onRefresh }}
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={RowDivider}
          ListHeaderComponent={notices}
          ListEmptyComponent={
            <View style={styles.notice}>
              {search ? <NoStations search={search} /> : <PendingStations query={query} />}
            </View>
          }
          contentContainerStyle={{ paddingBottom: bottomPadding }}
        />
      </BottomSheet>
    </HandleContext>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', paddingHorizontal: spacing.xl, borderRadius: spacing.md },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
