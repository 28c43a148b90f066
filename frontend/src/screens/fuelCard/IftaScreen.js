import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '../../components/PeriodStepper';
import {
  Banner,
  Button,
  EmptyState,
  HeroCard,
  ListCard,
  ListRow,
  ListSkeleton,
  Monogram,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useIftaReport, useShareIftaCsv } from '../../hooks/useFuelCards';
import { formatGallons, getFilingQuarterOffset, getQuarter } from '../../utils/fuelCards';
import { formatCents } from '../../utils/money';

/** IFTA records are kept for four years after the return is due. */
const MIN_QUARTER_OFFSET = -20;

function IftaDetails({ report, emptyAction }) {
  const { t } = useTranslation();
  const dates = useDates();
  const describeGallons = (milligallons) =>
    t('fuelCard.gallons', { gallons: `${milligallons < 0 ? '−' : ''}${formatGallons(milligallons)}` });

  if (report.jurisdictions.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('fuelCard.ifta.empty')}
        message={t('fuelCard.ifta.emptyHint')}
        action={emptyAction}
      />
    );
  }
  return (
    <>
      <HeroCard
        label={t('fuelCard.ifta.total')}
        value={describeGallons(report.milligallons)}
        caption={t('fuelCard.ifta.cost', { amount: formatCents(report.costCents), range: dates.formatRange(report) })}
      />
      <ListCard title={t('fuelCard.ifta.byState')}>
        {report.jurisdictions.map(({ state, purchaseCount, milligallons, costCents }) => (
          <ListRow
            key={state ?? ''}
            leading={<Monogram text={state?.slice(0, 2) ?? '?'} tone={state ? 'info' : 'warning'} />}
            title={state ? t(`fuelCard.states.${state}`, { defaultValue: state }) : t('fuelCard.ifta.unknownState')}
            subtitle={t('fuelCard.ifta.purchases', { count: purchaseCount })}
            value={describeGallons(milligallons)}
            trailing={formatCents(costCents)}
          />
        ))}
      </ListCard>
      <Banner title={t('fuelCard.ifta.milesTitle')}>{t('fuelCard.ifta.miles')}</Banner>
    </>
  );
}

export function IftaScreen() {
  const { t } = useTranslation();
  const { today } = useDates();
  const [offset, setOffset] = useState(() => getFilingQuarterOffset(today));
  const period = getQuarter(today, offset);
  const query = useIftaReport(period);
  const shareCsv = useShareIftaCsv(period);
  const currentQuarterAction = {
    label: t('fuelCard.ifta.showCurrent'),
    variant: 'secondary',
    onPress: () => setOffset(0),
  };

  return (
    <Screen
      header={<ScreenHeader title={t('fuelCard.links.ifta')} />}
      toolbar={
        <PeriodStepper
          label={t('fuelCard.ifta.quarter', period)}
          caption={offset === 0 && t('common.soFar')}
          offset={offset}
          minOffset={MIN_QUARTER_OFFSET}
          onChange={setOffset}
        />
      }
      footer={
        query.data?.jurisdictions.length > 0 && (
          <Button
            label={t('fuelCard.ifta.share')}
            icon="share-outline"
            loading={shareCsv.isPending}
            onPress={() => shareCsv.mutate()}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ListSkeleton showHero />}>
        {(report) => <IftaDetails report={report} emptyAction={offset < 0 && currentQuarterAction} />}
      </QueryState>
    </Screen>
  );
}
