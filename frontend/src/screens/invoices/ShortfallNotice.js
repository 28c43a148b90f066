import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useOpenBalances } from '../../hooks/usePayouts';
import { formatCents } from '../../utils/money';

/** What the debtor left unpaid on an invoice that was closed short, and how much of it the carrier still owes. */
export function ShortfallNotice({ invoice }) {
  const { t } = useTranslation();
  const charges = useOpenBalances().data?.charges;

  function describeOutcome() {
    const owedCents = charges
      .filter(({ invoiceId }) => invoiceId === invoice.id)
      .reduce((totalCents, { outstandingCents }) => totalCents + outstandingCents, 0);
    if (owedCents === 0) return t('invoices.detail.shortfallSettled');
    return t('invoices.detail.shortfallOwed', { amount: formatCents(owedCents) });
  }

  return (
    <Banner tone="warning" title={t('invoices.detail.shortfall', { amount: formatCents(invoice.shortfallCents) })}>
      {charges ? describeOutcome() : null}
    </Banner>
  );
}
