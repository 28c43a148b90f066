import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BlockSkeleton, EmptyState, QueryFallback, Screen, ScreenHeader } from '../../components/ui';
import { DraftConflict } from './DraftConflict';
import { showInvoiceDetail } from './leaveInvoiceFlow';

const SKELETON_HEIGHTS = [68, 136, 56, 56, 76, 76];

function ClosedNotice({ invoiceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('invoiceForm.closed.title')}
      message={t('invoiceForm.closed.message')}
      action={{ label: t('invoiceForm.closed.action'), onPress: () => showInvoiceDetail(navigation, invoiceId) }}
    />
  );
}

/** Renders `children` once `draft` can be edited, and until then what stands in the way. */
export function DraftGate({ draft, title, backButton, children }) {
  const renderScreen = (content) => (
    <Screen header={<ScreenHeader backButton={backButton} title={title} />}>{content}</Screen>
  );

  if (!draft.values) {
    return renderScreen(<QueryFallback query={draft.query} skeleton={<BlockSkeleton heights={SKELETON_HEIGHTS} />} />);
  }
  if (draft.refusal?.status === 409) return renderScreen(<DraftConflict draft={draft} />);
  if (draft.isClosed) return renderScreen(<ClosedNotice invoiceId={draft.id} />);
  return children;
}
