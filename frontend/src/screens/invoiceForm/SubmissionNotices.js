import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/ui';
import { formatRate } from '../../utils/money';

/** Why a submission did not go through, except for blockers, which have their own list. */
export function SubmissionNotices({ submission: { error, terms, haveTermsChanged } }) {
  const { t } = useTranslation();
  const isUnconfirmed = error?.isTransient && error.code !== 'offline';
  const rates = { advanceRate: formatRate(terms.advanceRateBps), feeRate: formatRate(terms.feeRateBps) };

  return (
    <>
      {haveTermsChanged ? (
        <Banner tone="warning" title={t('errors.terms_changed')}>
          {t('invoiceForm.newTerms', rates)}
        </Banner>
      ) : null}
      {isUnconfirmed ? <Banner tone="error">{t('invoiceForm.unconfirmed')}</Banner> : null}
      {isUnconfirmed || error?.details?.blockers ? null : <ErrorBanner error={error} />}
    </>
  );
}
