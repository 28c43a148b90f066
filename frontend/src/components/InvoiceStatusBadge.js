import { useTranslation } from 'react-i18next';

import { BILLED_STATES, INVOICE_STATUS_TONES } from '../constants/invoices';
import { Badge } from './ui';

function getLabelKey({ status, billingState, shortfallCents }) {
  if (status === 'draft' && BILLED_STATES.includes(billingState)) return `invoices.billingState.${billingState}`;
  if (shortfallCents > 0) return 'invoices.closedShort';
  return `invoices.status.${status}`;
}

export function InvoiceStatusBadge({ invoice }) {
  const { t } = useTranslation();
  const tone = invoice.shortfallCents > 0 ? 'warning' : INVOICE_STATUS_TONES[invoice.status];

  return <Badge label={t(getLabelKey(invoice))} tone={tone} />;
}
