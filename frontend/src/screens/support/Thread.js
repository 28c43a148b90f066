import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  QueryFallback,
  Skeleton,
  useRefreshControl,
} from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useMarkMessagesRead } from '../../hooks/useSupport';
import { useUnsentMessages } from '../../hooks/useSupportOutbox';
import { radius, spacing } from '../../theme';
import { buildThreadRows, findFirstUnreadId } from '../../utils/supportThread';
import { MessageRow } from './MessageRow';

const SKELETON_BUBBLES = [
  { width: '62%', height: 64, align: 'flex-end' },
  { width: '74%', height: 86, align: 'flex-start' },
  { width: '44%', height: 44, align: 'flex-end' },
  { width: '66%', height: 64, align: 'flex-start' },
];

function ThreadSkeleton() {
  const { t } = useTranslation();

  return (
    <Column gap="lg" accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_BUBBLES.map(({ align, width, height }) => (
        <Column key={width} align={align}>
          <Skeleton width={width} height={height} borderRadius={radius.hero} />
        </Column>
      ))}
    </Column>
  );
}

function EmptyThread({ query, refreshControl }) {
  const { t } = useTranslation();

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {query.data ? (
        <EmptyState icon="chatbubbles-outline" title={t('support.emptyTitle')} message={t('support.emptyMessage')} />
      ) : (
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      )}
    </ScrollView>
  );
}

/** The first reply that was unread during this visit. It stays marked after the server records it as read. */
function useFirstUnreadId(messages) {
  const [firstUnreadId, setFirstUnreadId] = useState();
  const currentId = findFirstUnreadId(messages);
  if (currentId && !firstUnreadId) setFirstUnreadId(currentId);
  return firstUnreadId;
}

export function Thread({ query, listRef }) {
  const { t } = useTranslation();
  const { toDate } = useDates();
  const messages = query.data ?? [];
  const unsentMessages = useUnsentMessages();
  const rows = buildThreadRows({ messages, unsentMessages, toDate, firstUnreadId: useFirstUnreadId(messages) });
  const refreshControl = useRefreshControl(query.refetch);
  useMarkMessagesRead(messages);
  if (rows.length === 0) return <EmptyThread query={query} refreshControl={refreshControl} />;

  const loadEarlier = () => query.fetchNextPage({ cancelRefetch: false });
  const earlierButton = (
    <Button
      label={t('support.loadEarlier')}
      variant="text"
      size="small"
      loading={query.isFetchingNextPage}
      onPress={loadEarlier}
    />
  );

  // Unsent messages are listed even when the thread has not loaded.
  const loadError = (
    <ErrorBanner
      error={query.isLoadingError ? query.error : null}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );

  // The list is inverted: its footer is at the top, and it is refreshed by pulling up from the newest message.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={({ item }) => <MessageRow message={item} />}
      ListFooterComponent={query.hasNextPage ? earlierButton : loadError}
      refreshControl={refreshControl}
      onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadEarlier : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
