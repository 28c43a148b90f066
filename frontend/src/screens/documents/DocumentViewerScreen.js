import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDocumentStatus } from '../../components/documents';
import { Banner, Column, QueryFallback, Screen, ScreenHeader, Skeleton } from '../../components/ui';
import { UPLOAD_STATE_BADGES } from '../../constants/documents';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { useDocument } from '../../hooks/useDocuments';
import { retryUpload } from '../../services/uploadQueue';
import { radius, spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import { DeleteButton, DocumentActions } from './DocumentActions';
import { PageViewer } from './PageViewer';

function UploadBanner({ document }) {
  const { t } = useTranslation();
  const status = useDocumentStatus(document);
  const canRetry = document.uploadState === 'failed' && !document.refusalCode;

  return (
    <Banner
      {...UPLOAD_STATE_BADGES[document.uploadState]}
      title={t('documents.viewer.unsent')}
      action={canRetry ? { label: t('common.retry'), onPress: () => retryUpload(document.id) } : undefined}
    >
      {status}
    </Banner>
  );
}

export function DocumentViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  const query = useDocument(route.params.documentId);
  const document = query.error?.status === 404 ? undefined : query.data;

  if (!document) {
    return (
      <Screen header={<ScreenHeader title={t('documents.viewer.title')} />}>
        <QueryFallback query={query} skeleton={<Skeleton height={480} borderRadius={radius.hero} />} />
      </Screen>
    );
  }

  const isInDraftFlow = navigation.getState().routes.some(({ name }) => name === ROUTES.InvoiceForm);
  const loadName = document.loadRef
    ? t('documents.load.title', { loadRef: document.loadRef })
    : t('documents.load.none');

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={t(`documents.types.${document.type}`)}
          subtitle={joinParts(loadName, formatDay(document.createdAt))}
          actions={<DeleteButton document={document} />}
        />
      }
      footer={<DocumentActions document={document} isInDraftFlow={isInDraftFlow} />}
    >
      <Column fill gap="md" style={styles.content}>
        {document.uploadState === 'done' ? null : <UploadBanner document={document} />}
        <PageViewer document={document} initialPageNumber={route.params.pageNumber} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
