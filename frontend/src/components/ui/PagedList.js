import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { QueryFallback, StaleBanner } from './QueryState';
import { useBottomPadding, useRefreshControl } from './useScrollProps';

function NextPageFooter({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={styles.footer} />;
  }
  if (query.isFetchNextPageError) {
    return <Button label={t('common.loadMore')} variant="text" onPress={() => query.fetchNextPage()} />;
  }
  return null;
}

function ItemGap() {
  return <View style={styles.gap} />;
}

/**
 * A FlashList over a `usePagedQuery` (or any query whose data is an array), with every state of that
 * query. Put it in a `Screen` with `scroll={false}`. Other props go to the FlashList.
 *
 * @param {unknown[]} [props.items] Replaces `query.data`, for instance to add section headers.
 * @param {React.ReactNode} props.empty An `EmptyState`.
 * @param {boolean} [props.spaced] Leaves the card gap between items.
 */
export function PagedList({ query, items = query.data, header, empty, skeleton, spaced = false, onRefresh, ...props }) {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);

  async function fetchNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    // Cancelling a running refetch would leave the loaded rows out of date, so it ends first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        <>
          <StaleBanner query={query} style={styles.header} />
          {header ? <View style={styles.header}>{header}</View> : null}
        </>
      }
      ListEmptyComponent={query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty}
      ListFooterComponent={<NextPageFooter query={query} />}
      ItemSeparatorComponent={spaced ? ItemGap : undefined}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { padding: spacing.lg },
  gap: { height: spacing.md },
});
