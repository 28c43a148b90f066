import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/useAuth';
import { useUnsentDocumentCount } from '../../hooks/useUploadQueue';
import { confirmAction } from '../ui';

/** Returns a function that asks first, warning of unsent documents, and then signs this phone out. */
export function useConfirmedSignOut() {
  const { t } = useTranslation();
  const unsentCount = useUnsentDocumentCount();
  const signOut = useSignOut();

  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: unsentCount > 0 ? t('settings.signOut.unsent', { count: unsentCount }) : t('settings.signOut.message'),
      confirmLabel: t('common.signOut'),
      destructive: true,
    });
    if (isConfirmed) signOut.mutate();
  };
}
