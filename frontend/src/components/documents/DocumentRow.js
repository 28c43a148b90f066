import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UPLOAD_STATE_BADGES } from '../../constants/documents';
import { useUploadProgress } from '../../hooks/useUploadQueue';
import { retryUpload } from '../../services/uploadQueue';
import { Badge, Button, ListRow, ProgressBar, Row, Text, useIsCompact } from '../ui';
import { DocumentThumbnail } from './DocumentThumbnail';
import { useDocumentStatus } from './useDocumentStatus';

function UploadProgress({ uploadId }) {
  const { t } = useTranslation();
  const progress = useUploadProgress(uploadId);

  return (
    <Row gap="sm">
      <ProgressBar progress={progress} label={t('documents.states.uploading')} style={styles.progressBar} />
      <Text variant="secondary">{Math.round(progress * 100)}%</Text>
    </Row>
  );
}

/**
 * A document's thumbnail, type and upload state, with Retry after a failure that a retry can fix.
 * Other props go to `ListRow`: `trailing` replaces the badge, and `action` adds a control.
 */
export function DocumentRow({ document, action, ...props }) {
  const { t } = useTranslation();
  const status = useDocumentStatus(document);
  const isCompact = useIsCompact();
  const { id, type, uploadState, refusalCode } = document;
  const isUploading = uploadState === 'uploading';
  const canRetry = uploadState === 'failed' && !refusalCode;

  const retryButton = (
    <Button
      label={t('common.retry')}
      icon="refresh"
      variant="tonal"
      tone="error"
      size="small"
      onPress={() => retryUpload(id)}
    />
  );
  const badge = <Badge label={t(`documents.states.${uploadState}`)} {...UPLOAD_STATE_BADGES[uploadState]} />;

  return (
    <ListRow
      leading={<DocumentThumbnail documentId={id} />}
      title={t(`documents.${isCompact ? 'shortTypes' : 'types'}.${type}`)}
      subtitle={isUploading ? null : status}
      subtitleColor={uploadState === 'failed' ? 'error' : undefined}
      trailing={canRetry ? null : badge}
      action={canRetry ? retryButton : action}
      showChevron={false}
      {...props}
    >
      {isUploading ? <UploadProgress uploadId={id} /> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1, maxWidth: 96, height: 6 },
});
