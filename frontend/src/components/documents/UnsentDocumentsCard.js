import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDates } from '../../hooks/useDates';
import { useDeleteDocument, useShareDocument } from '../../hooks/useDocuments';
import { useOrphanedUploads } from '../../hooks/useUploadQueue';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import { Card, IconButton, ListRow, Row, showErrorToast, Text } from '../ui';
import { confirmDeletion } from './confirmDeletion';

function OrphanedUploadRow({ upload }) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const share = useShareDocument();
  const deletion = useDeleteDocument();
  const name = t(`documents.types.${upload.type}`);

  async function deleteUpload() {
    if (await confirmDeletion(upload)) deletion.mutate(upload.id, { onError: showErrorToast });
  }

  return (
    <ListRow
      title={name}
      subtitle={joinParts(upload.loadRef, formatDate(upload.createdAt))}
      action={
        <Row gap="sm">
          <IconButton
            icon="share-outline"
            label={t('documents.orphaned.share', { name })}
            variant="tonal"
            disabled={share.isPending}
            onPress={() => share.mutate(upload, { onError: showErrorToast })}
          />
          <IconButton
            icon="trash-outline"
            label={t('documents.orphaned.delete', { name })}
            color="error"
            onPress={deleteUpload}
          />
        </Row>
      }
    />
  );
}

/** The pages that a user captured for a carrier that they have since left. Renders nothing without any. */
export function UnsentDocumentsCard() {
  const { t } = useTranslation();
  const uploads = useOrphanedUploads();
  if (uploads.length === 0) return null;

  return (
    <Card title={t('documents.orphaned.title')} padded={false}>
      <Text variant="secondary" style={styles.message}>
        {t('documents.orphaned.message')}
      </Text>
      {uploads.map((upload) => (
        <OrphanedUploadRow key={upload.id} upload={upload} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
