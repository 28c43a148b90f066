import { useTranslation } from 'react-i18next';

import { PAYOUT_STATES } from '../constants/payouts';
import { getPayoutState } from '../utils/payouts';
import { Badge } from './ui';

export function PayoutStatusBadge({ payout }) {
  const { t } = useTranslation();
  const state = getPayoutState(payout);

  return <Badge label={t(`payouts.state.${state}`)} tone={PAYOUT_STATES[state].tone} />;
}
