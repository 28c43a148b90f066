import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../../adapters/registry';
import { Button, confirmAction, Row, showToast, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useReopenInvoice, useWithdrawInvoice } from '../../hooks/useInvoices';
import { useIsSelfBilling } from './useIsSelfBilling';

function DraftActions({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelfBilling = useIsSelfBilling(invoice);
  const openScreen = (name) => navigation.navigate(name, { invoiceId: invoice.id });

  if (!invoice.isReadyToSubmit) {
    const label = t(isSelfBilling ? 'common.edit' : 'invoices.draft.finish');
    return <Button label={label} onPress={() => openScreen(ROUTES.InvoiceForm)} />;
  }
  return (
    <Row align="stretch">
      <Button fill label={t('common.edit')} variant="secondary" onPress={() => openScreen(ROUTES.InvoiceForm)} />
      <Button fill label={t('invoices.draft.getPaid')} onPress={() => openScreen(ROUTES.InvoiceChoice)} />
    </Row>
  );
}

function WithdrawAction({ invoice }) {
  const { t } = useTranslation();
  const withdrawInvoice = useWithdrawInvoice(invoice.id, () => {
    getAdapters().haptics.notifySuccess();
    showToast(t('invoices.withdraw.done'));
  });

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('invoices.withdraw.confirmTitle'),
      message: t('invoices.withdraw.confirmMessage'),
      confirmLabel: t('invoices.withdraw.confirm'),
      cancelLabel: t('invoices.withdraw.cancel'),
      destructive: true,
    });
    if (isConfirmed) withdrawInvoice.mutate();
  }

  return (
    <>
      <Text variant="caption" align="center">
        {t('invoices.withdraw.hint')}
      </Text>
      <Button
        label={t('invoices.withdraw.action')}
        variant="secondary"
        tone="error"
        loading={withdrawInvoice.isPending}
        onPress={confirmWithdrawal}
      />
    </>
  );
}

function ResubmitAction({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate(ROUTES.InvoiceForm, { invoiceId: invoice.id });
  const reopenInvoice = useReopenInvoice(invoice.id, openForm);

  return (
    <Button
      label={t('invoices.rejection.resubmit')}
      icon={invoice.rejectDocumentId ? 'camera-outline' : 'create-outline'}
      loading={reopenInvoice.isPending}
      onPress={() => reopenInvoice.mutate()}
    />
  );
}

const ACTIONS_BY_STATUS = {
  draft: DraftActions,
  submitted: WithdrawAction,
  rejected: ResubmitAction,
  withdrawn: ResubmitAction,
};

export function hasActions(invoice) {
  return invoice.status in ACTIONS_BY_STATUS && invoice.billingState !== 'paid';
}

/** The owner's main action on an invoice for which `hasActions` is true. */
export function InvoiceActions({ invoice }) {
  const Actions = ACTIONS_BY_STATUS[invoice.status];
  return <Actions invoice={invoice} />;
}
