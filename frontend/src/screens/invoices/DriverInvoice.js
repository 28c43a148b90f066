import { useTranslation } from 'react-i18next';

import { InvoiceStatusBadge } from '../../components/InvoiceStatusBadge';
import { Banner, Button, ListCard, ListRow } from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useDocumentCapture } from '../../hooks/useDocumentCapture';
import { useUploads } from '../../hooks/useUploadQueue';
import { hasQueuedScan } from '../../utils/invoices';
import { PapersCard } from './PapersCard';
import { RejectionCard } from './RejectionCard';
import { Timeline } from './Timeline';

/** The type of the paper that the driver could scan for this invoice, if any. */
function getTypeToScan({ loadRef, documents, rejectDocumentId, replacementDocumentId, missingDocumentTypes }) {
  if (!loadRef || replacementDocumentId) return undefined;
  const rejectedDocument = documents.find(({ id }) => id === rejectDocumentId);
  return rejectedDocument?.type ?? missingDocumentTypes.find((type) => type === 'bol');
}

function ScanPrompt({ invoice }) {
  const { t } = useTranslation();
  const captureDocument = useDocumentCapture();
  const uploads = useUploads();
  const { loadRef, missingDocumentTypes } = invoice;
  const type = getTypeToScan(invoice);

  if (type && hasQueuedScan(uploads, { documentType: type, loadRef })) {
    return <Banner tone="success">{t('invoices.detail.scanQueued')}</Banner>;
  }
  return (
    <>
      {missingDocumentTypes.includes('bol') ? <Banner tone="warning">{t('invoices.detail.missingBol')}</Banner> : null}
      {type ? (
        <Button
          label={t('invoices.detail.scanPaper')}
          icon="scan-outline"
          onPress={() => captureDocument({ type, loadRef, source: 'scanner' })}
        />
      ) : null}
    </>
  );
}

export function DriverInvoice({ invoice }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { loadRef, invoiceDate } = invoice;

  return (
    <>
      <ListCard>
        <ListRow
          icon="cube-outline"
          title={loadRef ? t('invoices.detail.loadTitle', { loadRef }) : t('invoices.detail.untitled')}
          subtitle={dates.formatFullDate(invoiceDate)}
          trailing={<InvoiceStatusBadge invoice={invoice} />}
        />
      </ListCard>
      <RejectionCard invoice={invoice} />
      <ScanPrompt invoice={invoice} />
      <Timeline invoice={invoice} />
      <PapersCard invoice={invoice} />
    </>
  );
}
