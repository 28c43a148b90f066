import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReadyDraftsRow } from '../../components/ReadyDraftsRow';
import { Button, ListCard, ListRow } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { getShortNumber } from '../../utils/invoices';
import { joinParts } from '../../utils/text';

function RejectedInvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const number = getShortNumber(invoice.number);

  return (
    <ListRow
      icon="alert-circle-outline"
      tone="error"
      title={t('funding.rejected', { number })}
      subtitle={t(`invoices.rejectReason.${invoice.rejectReason}`)}
      action={
        <Button
          label={t('funding.fix')}
          aria-label={t('funding.fixLabel', { number })}
          variant="tonal"
          tone="error"
          size="small"
          onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: invoice.id })}
        />
      }
    />
  );
}

function ReadyLoadRow({ load }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loadRef, suggestions } = load;
  const [origin, destination] = [suggestions.origin, suggestions.destination].map((city) => city?.split(',')[0]);

  return (
    <ListRow
      icon="cube-outline"
      title={t('funding.readyLoad')}
      subtitle={
        origin && destination ? t('funding.lane', { origin, destination }) : joinParts(loadRef, suggestions.debtorName)
      }
      action={
        <Button
          label={t('funding.invoiceLoad')}
          aria-label={t('funding.invoiceLoadLabel', { loadRef })}
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate(ROUTES.InvoiceForm, { readyLoad: load })}
        />
      }
    />
  );
}

export function OwnerTasks({ funding: { rejectedInvoices, readyLoads, readyDrafts } }) {
  const { t } = useTranslation();
  if ([rejectedInvoices, readyLoads, readyDrafts].every((tasks) => tasks.length === 0)) return null;

  return (
    <ListCard title={t('funding.needsYou')}>
      {rejectedInvoices.map((invoice) => (
        <RejectedInvoiceRow key={invoice.id} invoice={invoice} />
      ))}
      {readyLoads.map((load) => (
        <ReadyLoadRow key={load.loadRef} load={load} />
      ))}
      {readyDrafts.length > 0 ? <ReadyDraftsRow drafts={readyDrafts} /> : null}
    </ListCard>
  );
}
