import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BLOCKER_ACTIONS, PAYOUT_STATES } from '../constants/payouts';
import { formatCents } from '../utils/money';
import { getPayoutBlocker } from '../utils/payouts';
import { Banner } from './ui';

function BlockerBanner({ state, blocker, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = BLOCKER_ACTIONS[blocker];

  return (
    <Banner
      {...PAYOUT_STATES[state]}
      title={title}
      action={action && { label: t(action.labelKey), onPress: () => navigation.navigate(action.route) }}
    >
      {t(`payouts.blocker.${blocker}`)}
    </Banner>
  );
}

/**
 * Says that money is returned or on hold, and what to do next. It renders nothing otherwise.
 * `duplicateCents` is the part of `returnedCents` that the carrier may already have, so it is not promised again.
 *
 * @param {{ heldCents: number, returnedCents: number, duplicateCents?: number, holdReason: string | null }} props.summary
 */
export function PayoutNotice({ summary: { heldCents, returnedCents, duplicateCents = 0, holdReason } }) {
  const { t } = useTranslation();
  const owedCents = returnedCents - duplicateCents;
  const isReturned = owedCents > 0;
  const titles = [
    isReturned && t('payouts.notice.returned', { amount: formatCents(owedCents) }),
    heldCents > 0 &&
      t(isReturned ? 'payouts.notice.alsoHeld' : 'payouts.notice.held', { amount: formatCents(heldCents) }),
  ].filter(Boolean);

  return (
    <>
      {titles.length > 0 ? (
        <BlockerBanner
          state={isReturned ? 'returned' : 'held'}
          blocker={getPayoutBlocker({ holdReason, isAwaitingReplacement: isReturned })}
          title={titles.join(' ')}
        />
      ) : null}
      {duplicateCents > 0 ? (
        <BlockerBanner
          state="duplicate"
          blocker="duplicate"
          title={t('payouts.notice.duplicate', { amount: formatCents(duplicateCents) })}
        />
      ) : null}
    </>
  );
}
