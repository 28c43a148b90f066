import { useTranslation } from 'react-i18next';

import { InvoiceStatusBadge } from '../../components/InvoiceStatusBadge';
import { HeroCard } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useCutoff } from '../../hooks/useCutoff';
import { useDates } from '../../hooks/useDates';
import { formatCents } from '../../utils/money';
import { isBankVerificationPending } from '../../utils/payouts';

/** The advance that a submitted invoice brings, and when. */
export function PendingHero({ invoice }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { carrier } = useAccount();
  const { isToday, paymentDate } = useCutoff();

  function getCaption() {
    if (isBankVerificationPending(carrier)) return t('invoices.summary.pendingBank');
    if (!paymentDate || carrier.status !== 'verified') return t('invoices.summary.pending');
    if (isToday) return t('invoices.summary.pendingToday');
    return t('invoices.summary.pendingLater', { date: dates.formatWeekday(paymentDate) });
  }

  return (
    <HeroCard
      label={t('invoices.summary.advance')}
      value={formatCents(invoice.advanceCents)}
      caption={getCaption()}
      trailing={<InvoiceStatusBadge invoice={invoice} />}
    />
  );
}
