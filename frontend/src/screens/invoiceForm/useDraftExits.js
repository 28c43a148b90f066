import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction, showErrorToast, showToast } from '../../components/ui';
import { useDeleteDraft } from '../../hooks/useDraftSync';
import { useIsOnline } from '../../hooks/useIsOnline';
import { leaveInvoiceFlow } from './leaveInvoiceFlow';

/** The ways to leave a draft without submitting it. */
export function useDraftExits(draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deletion = useDeleteDraft();

  async function keepDraft(values) {
    await draft.saveValues(values);
    showToast(t(isOnline ? 'invoiceForm.saved' : 'invoiceForm.savedOffline'));
    leaveInvoiceFlow(navigation);
  }

  async function deleteDraft() {
    const isConfirmed = await confirmAction({
      title: t('invoiceForm.delete.title'),
      message: t('invoiceForm.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    // Not `mutate`: its callbacks are dropped when the form unmounts, as it does once its draft is gone.
    if (isConfirmed)
      await deletion.mutateAsync(draft.id).then(() => leaveInvoiceFlow(navigation, draft.id), showErrorToast);
  }

  return { keepDraft, deleteDraft, isDeleting: deletion.isPending || deletion.isSuccess };
}
