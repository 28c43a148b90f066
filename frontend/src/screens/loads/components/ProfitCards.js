import { useTranslation } from 'react-i18next';

import { Banner, HeroCard, HeroPanel, KeyValueTable, Stat, StatRow, Text } from '../../../components/ui';
import { isProfitable } from '../../../utils/loads';
import { formatCents, formatDollars, formatInteger, formatMills, formatRate } from '../../../utils/money';
import { ChangeCostsButton } from './ChangeCostsButton';

const getProfitLabelKey = (estimate) => (estimate.feeCents === null ? 'loads.sum.profitBeforeFee' : 'loads.sum.profit');

export function ProfitHero({ load }) {
  const { t } = useTranslation();

  return (
    <HeroCard label={t(getProfitLabelKey(load.estimate))} value={formatDollars(load.estimate.profitCents)}>
      <HeroPanel>
        <StatRow onGradient wrap>
          <Stat onGradient label={t('loads.sum.rate')} value={formatCents(load.rateCents)} />
          <Stat onGradient label={t('loads.detail.ratePerMile')} value={formatCents(load.ratePerMileCents)} />
        </StatRow>
      </HeroPanel>
    </HeroCard>
  );
}

function CostLabel({ name, basis }) {
  return (
    <>
      {`${name}\n`}
      <Text variant="caption" color="textTertiary">
        {basis}
      </Text>
    </>
  );
}

export function ProfitSum({ load }) {
  const { t } = useTranslation();
  const { estimate } = load;
  const miles = formatInteger(estimate.totalMiles);
  const rows = [
    { label: t('loads.sum.rate'), value: formatCents(load.rateCents), dividerAfter: true },
    {
      label: (
        <CostLabel
          name={t('loads.sum.fuel')}
          basis={t('loads.sum.fuelBasis', {
            miles,
            mpg: estimate.milesPerGallon,
            price: formatMills(estimate.dieselMills),
          })}
        />
      ),
      value: formatCents(-estimate.fuelCents),
    },
    estimate.feeCents !== null && {
      label: t('loads.sum.fee', { rate: formatRate(estimate.feeRateBps) }),
      value: formatCents(-estimate.feeCents),
    },
    {
      label: (
        <CostLabel
          name={t('loads.sum.otherCosts')}
          basis={t('loads.sum.otherCostsBasis', { miles, amount: formatCents(estimate.otherCostPerMileCents) })}
        />
      ),
      value: formatCents(-estimate.otherCostCents),
    },
  ];
  const total = {
    label: t(getProfitLabelKey(estimate)),
    value: formatCents(estimate.profitCents),
    tone: isProfitable(load) ? 'success' : 'error',
  };

  return (
    <>
      <KeyValueTable title={t('loads.sum.title')} trailing={<ChangeCostsButton />} rows={rows} total={total} />
      {estimate.emptyMiles === null ? <Banner icon="location-outline">{t('loads.sum.noLocation')}</Banner> : null}
      {estimate.isDieselPriceAssumed ? <Banner tone="warning">{t('loads.sum.assumedPrice')}</Banner> : null}
    </>
  );
}
