import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvoiceStatusBadge } from '../../components/InvoiceStatusBadge';
import { Card, ListRow } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useInvoice } from '../../hooks/useInvoices';
import { formatCents } from '../../utils/money';

/** The invoice that a message is about. An `action` replaces its amount and status. A driver's invoice has no amount. */
export function InvoiceCard({ invoice, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, number, debtorName, amountCents, status } = invoice;

  return (
    <Card padded={false}>
      <ListRow
        icon="receipt-outline"
        tone="neutral"
        title={number ? t('support.aboutInvoice', { number }) : t('support.aboutUnnumberedInvoice')}
        subtitle={debtorName}
        value={amountCents && !action ? formatCents(amountCents) : undefined}
        trailing={status && !action ? <InvoiceStatusBadge invoice={invoice} /> : null}
        action={action}
        showChevron={false}
        onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: id })}
      />
    </Card>
  );
}

/** The same card in the composer and the outbox, which know only the invoice's id. */
export function UnsentInvoiceCard({ invoiceId, action }) {
  const { data: invoice } = useInvoice(invoiceId);
  return <InvoiceCard invoice={{ debtorName: invoice?.debtor?.name, ...invoice, id: invoiceId }} action={action} />;
}
