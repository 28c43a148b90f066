import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvoiceStatusBadge } from '../../components/InvoiceStatusBadge';
import { PayoutNotice } from '../../components/PayoutNotice';
import { Banner, HeroCard } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { summarizePayouts } from '../../utils/invoices';
import { formatCents } from '../../utils/money';
import { getPayoutState } from '../../utils/payouts';

/** What an approved invoice has paid, or pays and when. */
export function PayoutHero({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { state, amountCents, advance } = summarizePayouts(invoice.payouts, dates.today);
  const deductedCents = advance.chargesCents + advance.fuelCents;
  const statementAction = {
    label: t('invoices.summary.openStatement'),
    onPress: () => navigation.navigate(ROUTES.PayoutDetail, { payoutId: advance.id }),
  };

  return (
    <>
      <HeroCard
        label={t(advance.status === 'paid' ? 'invoices.summary.paidToYou' : 'invoices.summary.youGet')}
        value={formatCents(amountCents)}
        caption={t(`invoices.summary.${state}`, {
          last4: advance.accountLast4,
          date: dates.formatWeekday(advance.paymentDate),
          time: invoice.fundedAt && dates.formatDateTime(invoice.fundedAt),
        })}
        trailing={<InvoiceStatusBadge invoice={invoice} />}
      />
      <PayoutNotice
        summary={{
          heldCents: state === 'held' ? amountCents : 0,
          returnedCents: state === 'returned' ? amountCents : 0,
          duplicateCents: getPayoutState(advance) === 'duplicate' ? amountCents : 0,
          holdReason: advance.holdReason,
        }}
      />
      {deductedCents > 0 ? (
        <Banner action={statementAction}>
          {t('invoices.summary.deducted', { amount: formatCents(deductedCents) })}
        </Banner>
      ) : null}
    </>
  );
}
