import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Column, confirmAction, KeyValueRow } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { useResolveConflict } from '../../hooks/useDraftSync';
import { convertInvoiceToValues, getAmountCents } from '../../utils/draftValues';
import { getCodeMessage } from '../../utils/errors';
import { formatCents } from '../../utils/money';
import { leaveInvoiceFlow, showInvoiceDetail } from './leaveInvoiceFlow';

function useDescribeValues() {
  const { t } = useTranslation();
  const dates = useDates();

  return function describeValues(values) {
    const amountCents = getAmountCents(values);
    return {
      debtor: values.debtor?.name,
      amount: amountCents === null ? values.amount : formatCents(amountCents),
      charges: values.charges.map(({ kind }) => t(`invoiceForm.chargeKinds.${kind}`)).join(', '),
      number: values.number,
      loadRef: values.loadRef,
      invoiceDate: dates.formatDate(values.invoiceDate),
      papers: String(values.documentIds.length),
    };
  };
}

/** One side of a conflict. The values that differ from `otherValues` stand out. */
function VersionCard({ title, values, otherValues = values, children }) {
  const { t } = useTranslation();
  const describeValues = useDescribeValues();
  const texts = describeValues(values);
  const otherTexts = describeValues(otherValues);

  return (
    <Card title={title} role="group" aria-label={title}>
      <Column>
        {Object.keys(texts)
          .filter((field) => texts[field] || otherTexts[field])
          .map((field) => (
            <KeyValueRow
              key={field}
              label={t(`invoiceForm.fields.${field}`)}
              value={texts[field] || '—'}
              mono={field === 'number' || field === 'loadRef'}
              valueColor={texts[field] === otherTexts[field] ? 'text' : 'warning'}
            />
          ))}
      </Column>
      {children}
    </Card>
  );
}

/** The draft changed elsewhere while this phone had an edit of it. The user chooses what to keep. */
export function DraftConflict({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keepPhoneVersion, saveAsNewDraft, discardEdit } = useResolveConflict(draft.id);
  const { code, details } = draft.refusal;
  const serverValues = details.invoice && convertInvoiceToValues(details.invoice);
  const isDeleted = code === 'invoice_deleted';

  async function keepAsNewDraft() {
    const invoiceId = await saveAsNewDraft();
    leaveInvoiceFlow(navigation, draft.id);
    navigation.navigate(ROUTES.InvoiceForm, { invoiceId });
  }

  async function discardChanges() {
    const isConfirmed = await confirmAction({
      title: t('invoiceForm.conflict.discardTitle'),
      message: t('invoiceForm.conflict.discardMessage'),
      confirmLabel: t('invoiceForm.conflict.discardConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;

    if (isDeleted) leaveInvoiceFlow(navigation, draft.id);
    else showInvoiceDetail(navigation, draft.id);
    discardEdit();
  }

  return (
    <>
      <Banner tone="warning" icon="swap-horizontal-outline">
        {getCodeMessage(code)} {serverValues ? t('invoiceForm.conflict.choose') : null}
      </Banner>
      <VersionCard title={t('invoiceForm.conflict.phoneVersion')} values={draft.values} otherValues={serverValues}>
        {serverValues ? <Button label={t('invoiceForm.conflict.keepPhone')} onPress={keepPhoneVersion} /> : null}
        {isDeleted ? <Button label={t('invoiceForm.conflict.keepAsNew')} onPress={keepAsNewDraft} /> : null}
      </VersionCard>
      {serverValues ? (
        <VersionCard title={t('invoiceForm.conflict.serverVersion')} values={serverValues} otherValues={draft.values}>
          <Button label={t('invoiceForm.conflict.keepServer')} variant="secondary" onPress={discardEdit} />
        </VersionCard>
      ) : (
        <Button label={t('invoiceForm.conflict.discard')} variant="secondary" tone="error" onPress={discardChanges} />
      )}
    </>
  );
}
