import { useTranslation } from 'react-i18next';

import { CutoffChip } from '../../components/CutoffChip';
import { Badge, Button, EmptyState, HeroCard, ListCard, ListRow } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDocumentCapture } from '../../hooks/useDocumentCapture';
import { useUploads } from '../../hooks/useUploadQueue';
import { hasQueuedScan } from '../../utils/invoices';
import { joinParts } from '../../utils/text';
import { RecentInvoices } from './RecentInvoices';

function PaperworkRow({ paperwork: { loadRef, debtorName, documentType, rejectReason, isScanned } }) {
  const { t } = useTranslation();
  const captureDocument = useDocumentCapture();
  const label = t(rejectReason ? 'funding.driver.rescan' : 'funding.driver.scan');
  const scanButton = (
    <Button
      label={label}
      aria-label={t('funding.driver.scanLabel', { action: label, loadRef })}
      variant={rejectReason ? 'tonal' : 'primary'}
      tone={rejectReason ? 'error' : 'info'}
      size="small"
      onPress={() => captureDocument({ type: documentType, loadRef, source: 'scanner' })}
    />
  );

  return (
    <ListRow
      icon={rejectReason ? 'alert-circle-outline' : 'document-text-outline'}
      tone={rejectReason ? 'error' : 'warning'}
      title={t(rejectReason ? `invoices.rejectReason.${rejectReason}` : 'funding.driver.bolMissing')}
      subtitle={joinParts(loadRef, debtorName)}
      trailing={isScanned ? <Badge label={t('funding.driver.scanned')} tone="success" icon="checkmark" /> : null}
      action={isScanned ? null : scanButton}
    />
  );
}

export function DriverFunding({ funding: { missingPaperwork, recentInvoices } }) {
  const { t } = useTranslation();
  const { carrier } = useAccount();
  const captureDocument = useDocumentCapture();
  // Without signal the server still lists a paper that is already in the upload queue.
  const uploads = useUploads();
  const paperwork = missingPaperwork.map((item) => ({ ...item, isScanned: hasQueuedScan(uploads, item) }));
  const count = paperwork.filter(({ isScanned }) => !isScanned).length;
  const name = carrier.ownerName?.split(' ')[0] ?? carrier.legalName;

  function getSummary() {
    if (count > 0) {
      return { value: t('funding.driver.toScan', { count }), caption: t('funding.driver.reason', { count, name }) };
    }
    if (uploads.length > 0) {
      return {
        value: t('funding.driver.toSend', { count: uploads.length }),
        caption: t('funding.driver.toSendCaption'),
      };
    }
    return { value: t('funding.driver.allIn'), caption: t('funding.driver.allInCaption') };
  }

  return (
    <>
      <HeroCard
        label={t('funding.driver.paperwork')}
        {...getSummary()}
        trailing={carrier.status === 'verified' ? <CutoffChip countdownOnly /> : null}
      />
      {paperwork.length > 0 ? (
        <ListCard title={t('funding.needsYou')}>
          {paperwork.map((item, index) => (
            <PaperworkRow key={`${item.loadRef}.${index}`} paperwork={item} />
          ))}
        </ListCard>
      ) : null}
      {recentInvoices.length > 0 ? (
        <RecentInvoices title={t('funding.driver.loads')} invoices={recentInvoices} />
      ) : (
        <EmptyState
          title={t('invoices.list.emptyTitle')}
          message={t('invoices.list.driverEmptyMessage')}
          action={{
            label: t('funding.driver.scanBol'),
            icon: 'scan-outline',
            onPress: () => captureDocument({ source: 'scanner' }),
          }}
        />
      )}
    </>
  );
}
