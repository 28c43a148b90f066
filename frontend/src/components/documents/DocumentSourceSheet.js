import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../../adapters/registry';
import { closeSourceSheet, useSourceSheetStore } from '../../stores/sourceSheetStore';
import { getCodeMessage } from '../../utils/errors';
import { Banner, ListCard, ListRow, Sheet } from '../ui';
import { ExistingDocuments } from './ExistingDocuments';

const SOURCE_ICONS = { scanner: 'scan-outline', photos: 'images-outline', pdf: 'document-attach-outline' };

function ScannerProblem({ code }) {
  const { t } = useTranslation();

  function openSettings() {
    closeSourceSheet();
    getAdapters().linking.openSettings();
  }

  return (
    <Banner
      tone="warning"
      icon="camera-outline"
      action={
        code === 'camera_denied' ? { label: t('documents.source.openSettings'), onPress: openSettings } : undefined
      }
    >
      {getCodeMessage(code)}
    </Banner>
  );
}

/** Renders the sheet of `chooseDocumentSource`. Mounted once, while a user is signed in. */
export function DocumentSourceSheet() {
  const { t } = useTranslation();
  const { isVisible, request } = useSourceSheetStore();
  useEffect(() => () => closeSourceSheet(), []);
  if (!request) return null;

  const { type, loadRef, sources, allowsExisting, scannerProblem, isAddingPages } = request;
  const titleKey = isAddingPages ? 'pages' : (type ?? 'other');

  return (
    <Sheet visible={isVisible} onClose={() => closeSourceSheet()} title={t(`documents.source.titles.${titleKey}`)}>
      {scannerProblem ? <ScannerProblem code={scannerProblem} /> : null}
      <ListCard>
        {sources
          .filter((source) => source !== 'scanner' || !scannerProblem)
          .map((source) => (
            <ListRow
              key={source}
              icon={SOURCE_ICONS[source]}
              title={t(`documents.source.${source}`)}
              subtitle={t(`documents.source.${source}Hint`)}
              onPress={() => closeSourceSheet({ source })}
            />
          ))}
      </ListCard>
      {allowsExisting ? (
        <ExistingDocuments type={type} loadRef={loadRef} onSelect={(documentId) => closeSourceSheet({ documentId })} />
      ) : null}
    </Sheet>
  );
}
