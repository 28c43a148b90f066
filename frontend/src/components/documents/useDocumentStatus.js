import { useTranslation } from 'react-i18next';

import { useDates } from '../../hooks/useDates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getCodeMessage } from '../../utils/errors';
import { joinParts } from '../../utils/text';

/** One line that says where a document stands. */
export function useDocumentStatus(document) {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  const isOnline = useIsOnline();

  switch (document.uploadState) {
    case 'editing':
      return t('documents.status.editing');
    case 'queued':
      if (!isOnline) return t('documents.status.waitingForSignal');
      return t(document.retryCount > 0 ? 'documents.status.retrying' : 'documents.status.waitingInLine');
    case 'uploading':
      return t('documents.states.uploading');
    case 'failed':
      return document.refusalCode
        ? getCodeMessage(document.refusalCode, 'upload_refused')
        : t('documents.status.failed', { count: document.retryCount });
    default:
      return document.invoiceNumber
        ? t('documents.status.onInvoice', { number: document.invoiceNumber })
        : joinParts(t('documents.pageCount', { count: document.pages }), formatDay(document.createdAt));
  }
}
