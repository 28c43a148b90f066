import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { KeyValueTable, ListCard, ListRow, RichText } from '../../components/ui';
import { ROUTES } from '../../constants/routes';

/** How the payout was sent, with the reference that a bank asks for, and its invoice. */
export function StatementDetails({ statement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { method, accountLast4, providerRef, returnCode, invoiceId, invoiceNumber, loadRef } = statement;

  return (
    <>
      {method ? (
        <KeyValueTable
          divided
          title={t('payouts.transfer.title')}
          rows={[
            { label: t('payouts.transfer.method'), value: t(`payouts.method.${method}`) },
            { label: t('payouts.transfer.account'), value: `••••${accountLast4}`, mono: true },
            providerRef && {
              label: t(method === 'ach' ? 'payouts.transfer.trace' : 'payouts.transfer.reference'),
              value: providerRef,
              mono: true,
            },
            returnCode && { label: t('payouts.transfer.returnCode'), value: returnCode, mono: true },
          ]}
        />
      ) : null}
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('payouts.statement.openInvoice')}
          subtitle={<RichText i18nKey="payouts.statement.invoiceAndLoad" values={{ invoiceNumber, loadRef }} />}
          onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId }, { pop: true })}
        />
      </ListCard>
    </>
  );
}
