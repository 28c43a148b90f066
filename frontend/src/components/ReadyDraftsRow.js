import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../constants/routes';
import { sumCents } from '../utils/invoices';
import { formatCents } from '../utils/money';
import { ListRow } from './ui';

/** Leads to submitting the drafts that nothing blocks: one through its choice, several together. */
export function ReadyDraftsRow({ drafts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDrafts() {
    if (drafts.length === 1) navigation.navigate(ROUTES.InvoiceChoice, { invoiceId: drafts[0].id });
    else navigation.navigate(ROUTES.BatchSubmit);
  }

  return (
    <ListRow
      icon="flash-outline"
      tone="success"
      title={t('invoices.readyDrafts.title', { count: drafts.length })}
      subtitle={t('invoices.readyDrafts.subtitle', { amount: formatCents(sumCents(drafts, 'advanceCents')) })}
      onPress={openDrafts}
    />
  );
}
