import { useTranslation } from 'react-i18next';

import { BlockerList } from '../../components/BlockerList';
import { Banner, RichText } from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { hasBlocker } from '../../utils/invoices';
import { formatCents } from '../../utils/money';

/** Until when a draft can be factored, and what stands in the way. */
export function DraftNotices({ invoice }) {
  const { t } = useTranslation();
  const date = useDates().formatDate(invoice.lastSubmitDate);
  const { billingState, isReadyToSubmit, advanceCents, blockers } = invoice;
  if (billingState === 'paid') return null;
  if (hasBlocker(invoice, 'date_too_old')) {
    return (
      <Banner tone="warning" icon="calendar-outline">
        {t('invoices.draft.expired', { date })}
      </Banner>
    );
  }

  return (
    <>
      <Banner icon="calendar-outline">
        <RichText
          i18nKey={isReadyToSubmit ? 'invoices.draft.lastDay' : 'invoices.draft.lastDayIncomplete'}
          values={{ date, advance: formatCents(advanceCents ?? 0) }}
        />
        {billingState ? ` ${t('invoices.draft.alreadyBilled')}` : null}
      </Banner>
      <BlockerList invoiceId={invoice.id} blockers={blockers} />
    </>
  );
}
