import { Banner, RichText } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useCutoff } from '../../hooks/useCutoff';
import { calculateFees, formatCents } from '../../utils/money';
import { isBankVerificationPending } from '../../utils/payouts';

/** What resubmitting would pay, at the carrier's current terms. */
export function ResubmitOffer({ invoice }) {
  const { carrier } = useAccount();
  const { isToday } = useCutoff();
  const canBeFixed = !['debtor_declined', 'duplicate_invoice'].includes(invoice.rejectReason);
  if (carrier.status !== 'verified' || !canBeFixed) return null;

  const { advanceCents, feeCents } = calculateFees(invoice.amountCents, carrier.company);
  const canPayToday = isToday && !isBankVerificationPending(carrier);
  return (
    <Banner icon="time-outline">
      <RichText
        i18nKey={canPayToday ? 'invoices.rejection.offerToday' : 'invoices.rejection.offerLater'}
        values={{ advance: formatCents(advanceCents), fee: formatCents(feeCents) }}
      />
    </Banner>
  );
}
