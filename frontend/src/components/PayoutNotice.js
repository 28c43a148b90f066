import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BLOCKER_ACTIONS, PAYOUT_STATES } from '../constants/payouts';
import { formatCents } from '../utils/money';
import { getPayoutBlocker } from '../utils/payouts';
import { Banner } from './ui';

/**
 * Says that money is returned or on hold, and what to do next. It renders nothing otherwise.
 *
 * @param {{ heldCents: number, returnedCents: number, holdReason: string | null }} props.summary
 */
export function PayoutNotice({ summary: { heldCents, returnedCents, holdReason } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReturned = returnedCents > 0;
  if (!isReturned && heldCents === 0) return null;

  const state = isReturned ? 'returned' : 'held';
  const blocker = getPayoutBlocker({ holdReason, isAwaitingReplacement: isReturned });
  const action = BLOCKER_ACTIONS[blocker];
  const titles = [
    isReturned && t('payouts.notice.returned', { amount: formatCents(returnedCents) }),
    heldCents > 0 &&
      t(isReturned ? 'payouts.notice.alsoHeld' : 'payouts.notice.held', { amount: formatCents(heldCents) }),
  ];

  return (
    <Banner
      {...PAYOUT_STATES[state]}
      title={titles.filter(Boolean).join(' ')}
      action={action && { label: t(action.labelKey), onPress: () => navigation.navigate(action.route) }}
    >
      {t(`payouts.blocker.${blocker}`)}
    </Banner>
  );
}
