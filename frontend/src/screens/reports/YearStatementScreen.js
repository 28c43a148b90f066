import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '../../components/PeriodStepper';
import {
  EmptyState,
  HeroCard,
  KeyValueTable,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useShareYearStatement, useYearStatement } from '../../hooks/useReports';
import { spacing } from '../../theme';
import { formatCents } from '../../utils/money';
import { hasActivity, listStatementSections } from '../../utils/reportFigures';
import { getMinOffset, getTaxYearOffset, getYear } from '../../utils/reportRanges';
import { ShareButton } from './components/ShareButton';

function StatementSection({ section: { name, lines } }) {
  const { t } = useTranslation();
  const rows = lines.map((line, index) => ({
    label: t(`reports.figure.${line.name}`),
    value: formatCents(line.cents),
    dividerAfter: lines[index + 1]?.isTotal,
  }));

  return <KeyValueTable title={t(`reports.section.${name}`)} rows={rows.slice(0, -1)} total={rows.at(-1)} />;
}

function Statement({ statement: { year, totals, months }, emptyAction }) {
  const { t } = useTranslation();
  const dates = useDates();

  if (!hasActivity(totals)) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('reports.statement.empty', { year })}
        message={t('reports.statement.emptyHint')}
        action={emptyAction}
      />
    );
  }
  return (
    <>
      <HeroCard
        label={t('reports.statement.gross')}
        value={formatCents(totals.revenueCents)}
        caption={t('reports.invoiceCount', { count: totals.invoiceCount })}
      />
      {listStatementSections(totals).map((section) => (
        <StatementSection key={section.name} section={section} />
      ))}
      <ListCard title={t('reports.by.month')} trailing={t('reports.figure.revenue')} dividerInset={spacing.lg}>
        {months.filter(hasActivity).map((month) => (
          <ListRow key={month.from} title={dates.formatMonthTitle(month.from)} value={formatCents(month.revenueCents)}>
            <Text variant="secondary">{t('reports.statement.monthFees', { amount: formatCents(month.feeCents) })}</Text>
            <Text variant="secondary">
              {t('reports.statement.monthDeposits', { amount: formatCents(month.depositCents) })}
            </Text>
          </ListRow>
        ))}
      </ListCard>
      <Text variant="caption">{t('reports.basis')}</Text>
    </>
  );
}

export function YearStatementScreen() {
  const { t } = useTranslation();
  const { today } = useDates();
  const [offset, setOffset] = useState(() => getTaxYearOffset(today));
  const year = getYear(today, offset);
  const query = useYearStatement(year);
  const shareStatement = useShareYearStatement(year, query.data);
  const currentYearAction = {
    label: t('reports.statement.showCurrent'),
    variant: 'secondary',
    onPress: () => setOffset(0),
  };
  const canShare = query.data && hasActivity(query.data.totals);

  return (
    <Screen
      header={<ScreenHeader title={t('reports.statement.title')} />}
      toolbar={
        <PeriodStepper
          label={String(year)}
          caption={offset === 0 && t('common.soFar')}
          offset={offset}
          minOffset={getMinOffset('year')}
          onChange={setOffset}
        />
      }
      footer={
        canShare && (
          <ShareButton
            share={shareStatement}
            subtitle={String(year)}
            label={t('reports.statement.share')}
            variant="primary"
            size="large"
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ListSkeleton showHero />}>
        {(statement) => <Statement statement={statement} emptyAction={offset < 0 && currentYearAction} />}
      </QueryState>
    </Screen>
  );
}
