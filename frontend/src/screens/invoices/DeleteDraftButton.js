import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, showErrorToast, showToast } from '../../components/ui';
import { useDeleteDraft } from '../../hooks/useDraftSync';

export function DeleteDraftButton({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('invoices.draft.deleteTitle'),
      message: t('invoices.draft.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteDraft.mutateAsync(invoice.id);
      showToast(t('invoices.draft.deleted'));
      navigation.goBack();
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
      loading={deleteDraft.isPending}
      onPress={confirmDeletion}
    />
  );
}
