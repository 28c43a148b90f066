import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { leaveInvoiceFlow } from './leaveInvoiceFlow';

/** Returns `keepDraft(values)`, which saves the draft and closes the form. */
export function useKeepDraft(draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return async function keepDraft(values) {
    await draft.saveValues(values);
    showToast(t(isOnline ? 'invoiceForm.saved' : 'invoiceForm.savedOffline'));
    leaveInvoiceFlow(navigation);
  };
}
