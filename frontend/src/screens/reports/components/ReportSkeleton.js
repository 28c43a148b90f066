import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Skeleton } from '../../../components/ui';

const COLUMN_HEIGHTS = [72, 112, 96, 136];

/** The shape of the revenue card and the cost summary. */
export function ReportSkeleton() {
  const { t } = useTranslation();

  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        <Skeleton width="40%" height={12} />
        <Skeleton width="65%" height={40} />
        <Row align="flex-end" gap="lg">
          {COLUMN_HEIGHTS.map((height) => (
            <Column key={height} fill>
              <Skeleton height={height} />
            </Column>
          ))}
        </Row>
        <Skeleton height={52} />
      </Card>
      <Card>
        <Skeleton width="80%" />
        <Skeleton width="55%" />
      </Card>
    </Column>
  );
}
