import { useTranslation } from 'react-i18next';

import { ColumnChart } from '../../../components/charts';
import { Card, Column, Divider, KeyValueRow, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { formatGallons } from '../../../utils/fuelCards';
import { formatCents } from '../../../utils/money';
import { buildColumns, calculateChangePercent } from '../../../utils/reportFigures';
import { joinParts } from '../../../utils/text';
import { FigureHeadline } from './FigureHeadline';

const SMALL_CHART_HEIGHT = 144;

/** One figure of the report: its total, its change, and its chart over time. */
function TrendCard({ report, name, field, describeDetail, isMain = false, children }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { totals, previous, interval } = report;
  const title = t(`reports.chart.${name}`, { interval: t(`reports.interval.${interval}`) });

  return (
    <Card>
      <FigureHeadline
        title={title}
        value={formatCents(totals[field])}
        variant={isMain ? 'hero' : 'total'}
        change={calculateChangePercent(totals[field], previous[field])}
        changeUnit="percent"
        goodDirection={isMain ? 1 : undefined}
        comparison={t('reports.change.comparison', {
          value: formatCents(previous[field]),
          range: dates.formatRange(previous),
        })}
      />
      <ColumnChart
        label={title}
        columns={buildColumns(report, field, { dates, t, describeDetail })}
        height={isMain ? undefined : SMALL_CHART_HEIGHT}
      />
      {children}
    </Card>
  );
}

export function RevenueCard({ report }) {
  const { t } = useTranslation();
  const { factoredCents, notFactoredCents } = report.totals;
  const describeDetail = (period) => t('reports.invoiceCount', { count: period.invoiceCount });

  return (
    <TrendCard report={report} name="revenue" field="revenueCents" describeDetail={describeDetail} isMain>
      {notFactoredCents > 0 ? (
        <Column gap="xs">
          <Divider />
          <KeyValueRow label={t('reports.figure.factored')} value={formatCents(factoredCents)} />
          <KeyValueRow label={t('reports.figure.notFactored')} value={formatCents(notFactoredCents)} />
        </Column>
      ) : null}
      {report.inReviewCents > 0 ? (
        <Text variant="secondary">{t('reports.inReview', { amount: formatCents(report.inReviewCents) })}</Text>
      ) : null}
    </TrendCard>
  );
}

export function FeesCard({ report }) {
  const { t } = useTranslation();
  const describeDetail = (period) => t('reports.feesOn', { amount: formatCents(period.factoredCents) });
  return <TrendCard report={report} name="fees" field="feeCents" describeDetail={describeDetail} />;
}

export function FuelSpendCard({ report }) {
  const { t } = useTranslation();
  const describeDetail = ({ dieselMilligallons, fuelSavingsCents }) =>
    joinParts(
      dieselMilligallons >= 0 && t('fuelCard.gallons', { gallons: formatGallons(dieselMilligallons, 0) }),
      fuelSavingsCents > 0 && t('fuelCard.charges.saved', { amount: formatCents(fuelSavingsCents) }),
    );
  return <TrendCard report={report} name="fuel" field="fuelCents" describeDetail={describeDetail} />;
}
