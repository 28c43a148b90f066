import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReadyDraftsRow } from '../../components/ReadyDraftsRow';
import { Button, ListCard, ListRow } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useReadyDrafts } from '../../hooks/useInvoiceSubmission';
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
          style={styles.action}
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
          style={styles.action}
          onPress={() => navigation.navigate(ROUTES.InvoiceForm, { readyLoad: load })}
        />
      }
    />
  );
}

export function OwnerTasks({ funding: { rejectedInvoices, readyLoads } }) {
  const { t } = useTranslation();
  const readyDrafts = useReadyDrafts().drafts;
  // Keeping a draft is the owner's choice, so only the shortcut of submitting several at once is offered here.
  const hasBatch = readyDrafts.length > 1;
  if (rejectedInvoices.length === 0 && readyLoads.length === 0 && !hasBatch) return null;

  return (
    <ListCard title={t('funding.needsYou')}>
      {rejectedInvoices.map((invoice) => (
        <RejectedInvoiceRow key={invoice.id} invoice={invoice} />
      ))}
      {readyLoads.map((load) => (
        <ReadyLoadRow key={load.loadRef} load={load} />
      ))}
      {hasBatch ? <ReadyDraftsRow drafts={readyDrafts} /> : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 80 },
});
