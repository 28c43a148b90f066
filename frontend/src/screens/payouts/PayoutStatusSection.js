import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PayoutStatusBadge } from '../../components/PayoutStatusBadge';
import { Banner, FigureCard, HeroCard } from '../../components/ui';
import { PAYOUT_STATES } from '../../constants/payouts';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { formatCents } from '../../utils/money';
import { getPayoutBlocker, getPayoutState, isReturnedAsDuplicate, isUnconfirmedTransfer } from '../../utils/payouts';

function getDueKey(payout, today) {
  if (payout.paymentDate === today) return 'dueToday';
  if (payout.paymentDate > today) return 'dueLater';
  return isUnconfirmedTransfer(payout) ? 'lateUnconfirmed' : 'late';
}

function PayoutAmount({ payout, state }) {
  const { t } = useTranslation();
  const dates = useDates();
  const isDue = state === 'pending' || state === 'inTransit';
  const changedAt = payout.failedAt ?? payout.paidAt;
  const label = t(payout.status === 'paid' ? 'payouts.statement.paidToYou' : 'payouts.statement.amount');
  const value = formatCents(payout.amountCents);
  const badge = <PayoutStatusBadge payout={payout} />;
  const caption = t(`payouts.caption.${isDue ? getDueKey(payout, dates.today) : state}`, {
    last4: payout.accountLast4,
    date: dates.formatWeekday(payout.paymentDate),
    time: changedAt && dates.formatDateTime(changedAt),
  });
  const figureProps = { label, value, caption, trailing: badge };

  if (isDue || payout.status === 'paid') return <HeroCard {...figureProps} />;
  return (
    <FigureCard {...figureProps} valueColor={['replaced', 'cancelled'].includes(state) ? 'textSecondary' : 'text'} />
  );
}

/** The amount, where it stands, and what happens next if it is held, returned or cancelled. */
export function PayoutStatusSection({ payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getPayoutState(payout);
  const blocker = getPayoutBlocker(payout);
  const returnReason =
    payout.returnCode && t([`payouts.returnReason.${payout.returnCode}`, 'payouts.returnReason.other']);
  const buildPayoutLink = (labelKey, payoutId) => ({
    label: t(labelKey),
    onPress: () => navigation.replace(ROUTES.PayoutDetail, { payoutId }),
  });

  return (
    <>
      <PayoutAmount payout={payout} state={state} />
      {blocker ? (
        <Banner {...PAYOUT_STATES[state]} title={returnReason ?? t('payouts.statement.heldTitle')}>
          {t(`payouts.blocker.${blocker}`)}
        </Banner>
      ) : null}
      {state === 'replaced' ? (
        <Banner
          title={returnReason}
          action={buildPayoutLink('payouts.statement.openReplacement', payout.replacementPayoutId)}
        >
          {t('payouts.statement.replaced')}
        </Banner>
      ) : null}
      {state === 'paid' && isReturnedAsDuplicate(payout) ? (
        <Banner>{t('payouts.statement.duplicateKept')}</Banner>
      ) : null}
      {state === 'cancelled' ? <Banner tone="neutral">{t('payouts.statement.cancelled')}</Banner> : null}
      {payout.replacesPayoutId && payout.status !== 'failed' ? (
        <Banner action={buildPayoutLink('payouts.statement.openReturned', payout.replacesPayoutId)}>
          {t('payouts.statement.replaces')}
        </Banner>
      ) : null}
    </>
  );
}
