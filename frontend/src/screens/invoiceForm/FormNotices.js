import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { hasRateConfirmationValues } from '../../utils/draftSuggestions';

/** The notes above the form: a refused save, why it was rejected, a locked account, and what was filled in. */
export function FormNotices({ draft, values, isReading }) {
  const { t } = useTranslation();
  const { carrier } = useAccount();
  const { rejectReason, rejectNote } = draft.invoice ?? {};
  const hasSuggestions = hasRateConfirmationValues(values);

  return (
    <>
      <ErrorBanner error={draft.refusal} title={t('invoiceForm.notSaved')} />
      {rejectReason ? (
        <Banner tone="error" title={`${t(`invoices.rejectReason.${rejectReason}`)}.`}>
          {rejectNote}
        </Banner>
      ) : null}
      {carrier.status === 'verified' ? null : (
        <Banner tone="warning">{t(`invoiceForm.locked.${carrier.status}`)}</Banner>
      )}
      {isReading || hasSuggestions ? (
        <Banner icon="sparkles-outline">{t(isReading ? 'invoiceForm.reading' : 'invoiceForm.filledIn')}</Banner>
      ) : null}
    </>
  );
}
