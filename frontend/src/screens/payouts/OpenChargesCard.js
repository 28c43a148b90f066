import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { formatCents } from '../../utils/money';

/** The charges that come off the next advance. Each opens the invoice that caused it. */
export function OpenChargesCard({ balances }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard title={t('payouts.openCharges')}>
      {balances.charges.map((charge) => (
        <ListRow
          key={charge.id}
          icon="remove-circle-outline"
          tone="warning"
          title={t(`payouts.chargeReason.${charge.reason}`)}
          subtitle={<Text variant="mono">{charge.invoiceNumber}</Text>}
          value={formatCents(-charge.outstandingCents)}
          onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: charge.invoiceId })}
        />
      ))}
    </ListCard>
  );
}
