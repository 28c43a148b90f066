import { useTranslation } from 'react-i18next';

import { BarChart } from '../../../components/charts';
import { Card, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { calculateChangeInDays, isSlowPayer } from '../../../utils/reportFigures';
import { joinParts } from '../../../utils/text';
import { FigureHeadline } from './FigureHeadline';
import { useCollapsedList } from '../useCollapsedList';

const MIN_STEP_DAYS = 10;

export function DaysToPayCard({ report: { daysToPay, previous } }) {
  const { t } = useTranslation();
  const dates = useDates();
  const [debtors, expandButton] = useCollapsedList(daysToPay.debtors);
  const title = t('reports.daysToPay.title');
  const formatDays = (count) => t('reports.days', { count });

  function describePrevious({ previousAverageDays }) {
    const range = dates.formatRange(previous);
    return previousAverageDays === null
      ? t('reports.daysToPay.noPrevious', { range })
      : t('reports.change.comparison', { value: formatDays(previousAverageDays), range });
  }

  if (debtors.length === 0) {
    return (
      <Card title={title}>
        <Text variant="secondary">{t('reports.daysToPay.empty')}</Text>
      </Card>
    );
  }

  const bars = debtors.map((debtor) => {
    const isSlow = isSlowPayer(debtor.averageDays);
    return {
      key: debtor.debtorId,
      title: debtor.debtorName,
      value: debtor.averageDays,
      valueText: joinParts(isSlow && t('reports.daysToPay.slow'), formatDays(debtor.averageDays)),
      detail: joinParts(t('reports.daysToPay.paid', { count: debtor.invoiceCount }), describePrevious(debtor)),
      isWarning: isSlow,
    };
  });
  return (
    <Card>
      <FigureHeadline
        title={title}
        value={t('reports.daysToPay.average', { days: formatDays(daysToPay.averageDays) })}
        change={calculateChangeInDays(daysToPay)}
        changeUnit="days"
        goodDirection={-1}
        comparison={describePrevious(daysToPay)}
      />
      <BarChart label={title} bars={bars} minStep={MIN_STEP_DAYS} formatTick={String} />
      {expandButton}
    </Card>
  );
}
