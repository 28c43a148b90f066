import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { isBankVerificationPending } from '../../utils/payouts';

/** What would delay the advance without blocking the submission. */
export function FactoringWarnings({ rejectedDocument, onReplaceDocument }) {
  const { t } = useTranslation();
  const { carrier } = useAccount();

  return (
    <>
      {rejectedDocument ? (
        <Banner
          tone="warning"
          action={{
            label: t('invoiceForm.papers.replace'),
            onPress: () => onReplaceDocument(rejectedDocument.type, rejectedDocument),
          }}
        >
          {t('invoiceForm.choice.rejectedPaper', { paper: t(`documents.types.${rejectedDocument.type}`) })}
        </Banner>
      ) : null}
      {isBankVerificationPending(carrier) ? <Banner tone="warning">{t('invoiceForm.choice.payoutHeld')}</Banner> : null}
    </>
  );
}
