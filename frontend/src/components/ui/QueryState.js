import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';
import { ErrorState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

/** What stands in for a query that has no data: its skeleton, or an error with Retry. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }) {
  if (!query.isError && !query.isPaused) return skeleton;

  return (
    <ErrorState
      error={query.isPaused ? { code: 'offline' } : query.error}
      onRetry={() => query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}

/** Says that the data on screen is from the cache because the server did not answer. */
export function StaleBanner({ query, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError) return null;

  return (
    <Banner tone="warning" action={{ label: t('common.retry'), onPress: () => query.refetch() }} style={style}>
      {t('common.refreshFailed')}
    </Banner>
  );
}

/**
 * Calls `children` with the query's data, cached data included, and otherwise renders `QueryFallback`.
 *
 * @example
 * <QueryState query={payoutQuery}>{(payout) => <Statement payout={payout} />}</QueryState>
 */
export function QueryState({ query, skeleton, children }) {
  // After a 404 the cached copy describes a record that was deleted.
  if (query.data === undefined || query.error?.status === 404) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleBanner query={query} />
      {children(query.data)}
    </>
  );
}
