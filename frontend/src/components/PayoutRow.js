import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PAYOUT_STATES } from '../constants/payouts';
import { ROUTES } from '../constants/routes';
import { useDates } from '../hooks/useDates';
import { formatCents } from '../utils/money';
import { getPayoutDate, getPayoutKind, getPayoutState } from '../utils/payouts';
import { PayoutStatusBadge } from './PayoutStatusBadge';
import { ListRow, RichText } from './ui';

/** A payout in a list, which opens its statement. `showsInvoice` names its invoice and an advance's broker. */
export function PayoutRow({ payout, showsInvoice = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const date = getPayoutDate(payout);
  const kind = getPayoutKind(payout);
  const values = { reference: payout.invoiceNumber, date: dates.formatPattern(date, t('dates.monthDay')) };

  return (
    <ListRow
      {...PAYOUT_STATES[getPayoutState(payout)]}
      title={showsInvoice && kind === 'advance' ? payout.debtorName : t(`payouts.kind.${kind}`)}
      subtitle={
        showsInvoice ? <RichText i18nKey="invoices.referenceAndDate" values={values} /> : dates.formatDate(date)
      }
      value={formatCents(payout.amountCents)}
      trailing={<PayoutStatusBadge payout={payout} />}
      onPress={() => navigation.navigate(ROUTES.PayoutDetail, { payoutId: payout.id })}
    />
  );
}
