import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '../../../components/documents';
import { LinkButton, ListCard, ListRow } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useDocumentCapture } from '../../../hooks/useDocumentCapture';
import { useDocumentsById } from '../../../hooks/useDocuments';
import { useReceipt } from '../../../hooks/useFuelCards';

export function ReceiptCard({ transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const captureDocument = useDocumentCapture();
  const { documentId, setReceipt } = useReceipt(transaction);
  const [receipt] = useDocumentsById(documentId ? [documentId] : []);

  async function addReceipt() {
    const capturedId = await captureDocument({ type: 'receipt', allowsExisting: true });
    if (capturedId) setReceipt(capturedId);
  }

  return receipt ? (
    <ListCard
      title={t('fuelCard.receipt.title')}
      trailing={<LinkButton label={t('fuelCard.receipt.unlink')} onPress={() => setReceipt(null)} />}
    >
      <DocumentRow document={receipt} onPress={() => navigation.navigate(ROUTES.DocumentViewer, { documentId })} />
    </ListCard>
  ) : (
    <ListCard>
      <ListRow
        icon="camera-outline"
        title={t('fuelCard.receipt.add')}
        subtitle={t('fuelCard.receipt.hint')}
        onPress={addReceipt}
      />
    </ListCard>
  );
}
