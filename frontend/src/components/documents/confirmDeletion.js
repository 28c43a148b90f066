import { i18n } from '../../i18n';
import { confirmAction } from '../ui';

/** Warns that a document still on the phone exists nowhere else. */
export function confirmDeletion(document) {
  return confirmAction({
    title: i18n.t('documents.deletion.title'),
    message: i18n.t(document.files ? 'documents.deletion.unsentMessage' : 'documents.deletion.message'),
    confirmLabel: i18n.t('documents.deletion.confirm'),
    destructive: true,
  });
}
