import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '../../components/InvoiceRow';
import { LinkButton, ListCard } from '../../components/ui';
import { ROUTES } from '../../constants/routes';

export function RecentInvoices({ title, invoices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard
      title={title}
      trailing={<LinkButton label={t('common.seeAll')} onPress={() => navigation.navigate(ROUTES.Invoices)} />}
    >
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
    </ListCard>
  );
}
