import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CutoffChip } from '../../components/CutoffChip';
import { PayoutStatusBadge } from '../../components/PayoutStatusBadge';
import { HeroCard, HeroPanel, Stat, StatRow, Touchable } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { createStyles, sizes, spacing } from '../../theme';
import { formatCents } from '../../utils/money';

function PressableStat({ onPress, ...statProps }) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.stat}>
      <Stat onGradient {...statProps} />
    </Touchable>
  );
}

function LastPayoutStat({ payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  if (!payout) return <Stat onGradient label={t('funding.lastPayoutLabel')} value={t('funding.noPayout')} />;

  const isUpcoming = ['pending', 'in_transit'].includes(payout.status);
  return (
    <PressableStat
      label={t(isUpcoming ? 'funding.nextPayout' : 'funding.lastPayout', {
        date: dates.formatDate(payout.paidAt ?? payout.paymentDate),
      })}
      value={formatCents(payout.amountCents)}
      trailing={<PayoutStatusBadge payout={payout} />}
      onPress={() => navigation.navigate(ROUTES.Payouts)}
    />
  );
}

export function FundingHero({ funding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSubmit = useAccount().carrier.status === 'verified';
  const { availableTodayCents, pendingCount, pendingCents, lastPayout, recentInvoices } = funding;
  const hasInvoices = recentInvoices.length > 0;

  return (
    <HeroCard
      label={t('funding.availableToday')}
      value={formatCents(availableTodayCents)}
      caption={hasInvoices && t(availableTodayCents > 0 ? 'funding.caption.available' : 'funding.caption.none')}
      trailing={canSubmit ? <CutoffChip /> : null}
    >
      {hasInvoices ? (
        <HeroPanel>
          <StatRow onGradient wrap>
            <PressableStat
              label={t('funding.pending', { invoiceCount: pendingCount })}
              value={formatCents(pendingCents)}
              onPress={() => navigation.navigate(ROUTES.Invoices)}
            />
            <LastPayoutStat payout={lastPayout} />
          </StatRow>
        </HeroPanel>
      ) : null}
    </HeroCard>
  );
}

const useStyles = createStyles(() => ({
  // The target reaches into the panel's padding, so it adds no height.
  stat: { minHeight: sizes.target, marginVertical: -spacing.xs, paddingVertical: spacing.xs },
}));
