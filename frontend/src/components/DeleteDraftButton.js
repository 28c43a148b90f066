import { useTranslation } from 'react-i18next';

import { Button, confirmAction, showErrorToast, showToast } from './ui';

/** `deletion` is a `useDeleteDraft` mutation. */
export function DeleteDraftButton({ invoiceId, deletion, onDeleted }) {
  const { t } = useTranslation();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('invoices.draft.deleteTitle'),
      message: t('invoices.draft.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      // Not `mutate`: its callbacks are dropped when this unmounts, as it does once its draft is gone.
      await deletion.mutateAsync(invoiceId);
      showToast(t('invoices.draft.deleted'));
      onDeleted();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      label={t('invoices.draft.delete')}
      icon="trash-outline"
      variant="text"
      tone="error"
      size="small"
      loading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
