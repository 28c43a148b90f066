import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../constants/routes';
import { useAccount } from '../hooks/useAccount';
import { useDates } from '../hooks/useDates';
import { formatCents } from '../utils/money';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { ListRow, Monogram, RichText } from './ui';

/** An invoice in a list, which opens its detail. A driver sees the load reference and no amount. */
export const InvoiceRow = memo(function InvoiceRow({ invoice, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const date = useDates().formatPattern(invoice.invoiceDate, t('dates.monthDay'));
  const reference = isOwner ? (invoice.number ?? invoice.loadRef) : (invoice.loadRef ?? invoice.number);
  const hasMonogram = isOwner && invoice.debtorName;

  return (
    <ListRow
      icon={hasMonogram ? undefined : 'cube-outline'}
      tone="neutral"
      leading={<Monogram name={invoice.debtorName} />}
      title={invoice.debtorName ?? t('invoices.noBroker')}
      subtitle={reference ? <RichText i18nKey="invoices.referenceAndDate" values={{ reference, date }} /> : date}
      value={Number.isInteger(invoice.amountCents) ? formatCents(invoice.amountCents) : undefined}
      trailing={<InvoiceStatusBadge invoice={invoice} />}
      showChevron={false}
      onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: invoice.id })}
      {...rowProps}
    />
  );
});
