import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DocumentThumbnail } from '../../components/documents';
import {
  Banner,
  Button,
  confirmAction,
  ErrorBanner,
  LinkButton,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { MAX_PAGE_COUNT, PDF_MEDIA_TYPE } from '../../constants/documents';
import { usePageCapture } from '../../hooks/useDocumentCapture';
import { useEnqueueUpload, useUpload } from '../../hooks/useUploadQueue';
import { deleteUpload } from '../../services/uploadQueue';
import { updateUpload } from '../../stores/uploadStore';
import { joinParts } from '../../utils/text';
import { PageEditor } from './PageEditor';
import { TagFields } from './TagFields';

const EDITOR_HEIGHT = 264;
/** The share of the window that the pages take when there are no tags to choose. */
const TALL_EDITOR_RATIO = 0.52;

function PdfSummary({ upload }) {
  const { t } = useTranslation();
  const isLoadReadable = upload.type === 'rate_confirmation' && !upload.loadRef;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<DocumentThumbnail documentId={upload.id} />}
          title={upload.originalName}
          subtitle={t('documents.pdf')}
        />
      </ListCard>
      {isLoadReadable ? <Banner icon="sparkles-outline">{t('documents.tag.readsLoad')}</Banner> : null}
    </>
  );
}

function getSaveLabelKey(upload, hasFixedTags) {
  if (hasFixedTags) return 'documents.tag.usePages';
  return upload.loadRef ? 'documents.tag.saveToLoad' : 'documents.tag.save';
}

function UploadEditor({ upload, hasFixedTags }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const capturePages = usePageCapture(upload.id);
  const enqueue = useEnqueueUpload();
  const isPdf = upload.mediaType === PDF_MEDIA_TYPE;
  const pageCount = upload.files.length;
  const isBusy = enqueue.isPending;

  usePreventRemove(upload.uploadState === 'editing', async () => {
    if (isBusy) return;
    const isConfirmed = await confirmAction({
      title: t('documents.tag.discardTitle'),
      message: t('documents.tag.discardMessage'),
      confirmLabel: t('documents.tag.discard'),
      cancelLabel: t('documents.tag.keep'),
      destructive: true,
    });
    if (isConfirmed) deleteUpload(upload.id);
  });

  async function retakePages() {
    const isConfirmed =
      pageCount === 1 ||
      (await confirmAction({
        title: t('documents.tag.retakeTitle'),
        message: t('documents.tag.retakeMessage', { count: pageCount }),
        confirmLabel: t('documents.tag.retake'),
      }));
    if (isConfirmed) capturePages({ source: 'scanner', replacesPages: true });
  }

  const imageTitle = t(hasFixedTags ? 'documents.tag.checkTitle' : 'documents.tag.title');
  const pageSummary = joinParts(
    hasFixedTags && t(`documents.types.${upload.type}`),
    t('documents.pageCount', { count: pageCount }),
  );

  return (
    <Screen
      offlineMessage={t('documents.tag.offline')}
      header={
        <ScreenHeader
          backButton="close"
          title={isPdf ? t('documents.tag.pdfTitle') : imageTitle}
          subtitle={isPdf ? null : pageSummary}
          actions={
            isPdf ? null : <LinkButton label={t('documents.tag.retake')} disabled={isBusy} onPress={retakePages} />
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={pageCount > MAX_PAGE_COUNT ? { code: 'too_many_pages' } : enqueue.error} />
          <Button
            label={t(getSaveLabelKey(upload, hasFixedTags), { count: pageCount })}
            loading={isBusy}
            disabled={pageCount > MAX_PAGE_COUNT}
            onPress={() => enqueue.mutate(upload.id)}
          />
        </>
      }
    >
      {isPdf ? (
        <PdfSummary upload={upload} />
      ) : (
        <PageEditor
          upload={upload}
          onAddPages={capturePages}
          disabled={isBusy}
          isTall={hasFixedTags}
          style={{ height: Math.max(EDITOR_HEIGHT, hasFixedTags ? windowHeight * TALL_EDITOR_RATIO : 0) }}
        />
      )}
      {hasFixedTags ? (
        <Banner icon="checkmark-circle-outline">
          {t(upload.type === 'bol' ? 'documents.tag.bolTip' : 'documents.tag.tip')}
        </Banner>
      ) : (
        <TagFields tags={upload} onChange={(changes) => updateUpload(upload.id, changes)} />
      )}
    </Screen>
  );
}

/** Edits a capture that is already stored on the phone, and closes once that is saved or discarded. */
export function TagScanScreen({ navigation, route }) {
  const { uploadId, hasFixedTags = false } = route.params;
  const upload = useUpload(uploadId);
  const isEditing = upload?.uploadState === 'editing';

  useEffect(() => {
    if (!isEditing) navigation.goBack();
  }, [isEditing, navigation]);

  return upload ? <UploadEditor upload={upload} hasFixedTags={hasFixedTags} /> : <Screen />;
}
