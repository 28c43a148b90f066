import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, ListRow, QueryState, Screen, ScreenHeader, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { useReport, useShareReport } from '../../hooks/useReports';
import { hasActivity } from '../../utils/reportFigures';
import { getCustomParams, getPresetParams } from '../../utils/reportRanges';
import { CostSummary } from './components/CostSummary';
import { DaysToPayCard } from './components/DaysToPayCard';
import { OwedCard } from './components/OwedCard';
import { RangeControls } from './components/RangeControls';
import { ReportSkeleton } from './components/ReportSkeleton';
import { ShareButton } from './components/ShareButton';
import { FeesCard, FuelSpendCard, RevenueCard } from './components/TrendCards';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const dates = useDates();
  const [selection, setSelection] = useState({ preset: 'month', offset: 0 });
  const params = selection.range
    ? getCustomParams(selection.range)
    : getPresetParams(selection.preset, selection.offset, dates.today);
  const query = useReport(params);
  const shareReport = useShareReport(params, query.data);

  function renderReport(report) {
    const hasFigures = hasActivity(report.totals) || hasActivity(report.previous) || report.inReviewCents > 0;
    const newInvoiceAction = {
      label: t('reports.empty.action'),
      icon: 'add',
      onPress: () => navigation.navigate(ROUTES.InvoiceForm, {}),
    };

    return (
      <Fragment key={`${params.from} ${params.to} ${params.interval}`}>
        {hasFigures ? (
          <>
            <RevenueCard report={report} />
            <CostSummary totals={report.totals} />
            <FeesCard report={report} />
            <FuelSpendCard report={report} />
          </>
        ) : (
          <EmptyState
            icon="stats-chart-outline"
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
            action={newInvoiceAction}
          />
        )}
        {hasFigures || report.daysToPay.debtors.length > 0 ? <DaysToPayCard report={report} /> : null}
        {report.owed.totalCents > 0 ? <OwedCard owed={report.owed} /> : null}
        <ListCard>
          <ListRow
            icon="document-text-outline"
            title={t('reports.statement.title')}
            subtitle={t('reports.statement.hint')}
            onPress={() => navigation.navigate(ROUTES.YearStatement)}
          />
        </ListCard>
        {hasFigures ? <Text variant="caption">{t('reports.basis')}</Text> : null}
      </Fragment>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('reports.title')}
          actions={
            query.data && <ShareButton share={shareReport} subtitle={dates.formatRange(params, { showsYear: true })} />
          }
        />
      }
      toolbar={<RangeControls selection={selection} range={params} onChange={setSelection} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ReportSkeleton />}>
        {renderReport}
      </QueryState>
    </Screen>
  );
}
