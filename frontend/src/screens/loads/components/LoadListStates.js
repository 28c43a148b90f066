import { useTranslation } from 'react-i18next';

import { Card, Column, EmptyState, Row, Skeleton } from '../../../components/ui';
import { clearLoadFilters, setLoadFilter, useLoadSearchStore } from '../../../stores/loadSearchStore';
import { radius } from '../../../theme';

const SKELETON_INDEXES = [0, 1, 2];

export function LoadListSkeleton() {
  const { t } = useTranslation();

  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_INDEXES.map((cardIndex) => (
        <Card key={cardIndex}>
          <Row align="flex-start">
            <Column fill gap="md">
              <Skeleton width="70%" />
              <Skeleton width="50%" />
            </Column>
            <Skeleton width={76} height={24} />
          </Row>
          <Row gap="sm">
            {SKELETON_INDEXES.map((figureIndex) => (
              <Column key={figureIndex} fill>
                <Skeleton height={48} borderRadius={radius.field} />
              </Column>
            ))}
          </Row>
          <Skeleton width="55%" height={24} />
        </Card>
      ))}
    </Column>
  );
}

export function NoLoads({ hasLocation, onRefresh, isRefreshing }) {
  const { t } = useTranslation();
  const { radiusMiles, ...filters } = useLoadSearchStore((state) => state.filters);

  if (filters.savedOnly) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('loads.empty.savedTitle')}
        message={t('loads.empty.savedMessage')}
        action={{ label: t('loads.empty.seeAll'), onPress: () => setLoadFilter('savedOnly', false) }}
      />
    );
  }
  if (Object.values(filters).some(Boolean)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('loads.empty.filteredTitle')}
        message={t('loads.empty.filteredMessage')}
        action={{ label: t('loads.empty.clearFilters'), onPress: clearLoadFilters }}
      />
    );
  }
  // The radius is on by default, and applies only to a known location.
  if (radiusMiles && hasLocation) {
    return (
      <EmptyState
        icon="location-outline"
        title={t('loads.empty.nearbyTitle', { miles: radiusMiles })}
        message={t('loads.empty.message')}
        action={{ label: t('loads.empty.anyDistance'), onPress: () => setLoadFilter('radiusMiles', null) }}
      />
    );
  }
  return (
    <EmptyState
      icon="cube-outline"
      title={t('loads.empty.title')}
      message={t('loads.empty.message')}
      action={{ label: t('loads.empty.refresh'), variant: 'secondary', loading: isRefreshing, onPress: onRefresh }}
    />
  );
}
