import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, HeroCard, HeroChip, HeroPanel, Stat, StatRow } from '../../../components/ui';
import { formatMiles } from '../../../utils/fuelRoutes';
import { formatCents } from '../../../utils/money';

function GapNotice({ gap }) {
  const { t } = useTranslation();
  const kind = gap.isAtOrigin ? 'originGap' : 'gap';
  const values = {
    fromMile: formatMiles(gap.fromMile),
    toMile: formatMiles(gap.toMile),
    rangeMiles: formatMiles(gap.rangeMiles),
  };

  return (
    <EmptyState
      icon="warning-outline"
      tone="warning"
      title={t(`fuel.plan.${kind}Title`)}
      message={t(`fuel.plan.${kind}Message`, values)}
    />
  );
}

/** The outcome of a plan: its saving, or why it has no stop. */
export function PlanSummary({ plan }) {
  const { t } = useTranslation();

  if (plan.gap) return <GapNotice gap={plan.gap} />;
  if (plan.stops.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('fuel.plan.noStopTitle')}
        message={t('fuel.plan.noStopMessage', { gallons: plan.arrivalGallons })}
      />
    );
  }

  const hasSaving = plan.savingsCents > 0;
  return (
    <>
      <HeroCard
        label={t(hasSaving ? 'fuel.plan.saving' : 'fuel.plan.cost')}
        value={formatCents(hasSaving ? plan.savingsCents : plan.totalCents)}
        trailing={<HeroChip icon="water-outline">{t('fuel.gallons', { gallons: plan.totalGallons })}</HeroChip>}
      >
        <HeroPanel>
          <StatRow onGradient>
            {hasSaving ? <Stat onGradient label={t('fuel.plan.youPay')} value={formatCents(plan.totalCents)} /> : null}
            <Stat onGradient label={t('fuel.plan.atAverage')} value={formatCents(plan.averageTotalCents)} />
          </StatRow>
        </HeroPanel>
      </HeroCard>
      {plan.usesReserve ? <Banner tone="warning">{t('fuel.plan.usesReserve')}</Banner> : null}
    </>
  );
}
