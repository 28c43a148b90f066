import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, Sheet } from '../../components/ui';
import { useRetagDocument } from '../../hooks/useDocuments';
import { TagFields } from './TagFields';

function RetagForm({ document, onSaved }) {
  const { t } = useTranslation();
  const [tags, setTags] = useState({ type: document.type, loadRef: document.loadRef });
  const retag = useRetagDocument();

  return (
    <>
      <TagFields tags={tags} onChange={(changes) => setTags({ ...tags, ...changes })} />
      <ErrorBanner error={retag.error} />
      <Button
        label={t('documents.viewer.saveTags')}
        loading={retag.isPending}
        onPress={() => retag.mutate({ id: document.id, ...tags }, { onSuccess: onSaved })}
      />
    </>
  );
}

export function RetagSheet({ document, visible, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet visible={visible} onClose={onClose} title={t('documents.viewer.retagTitle')}>
      <RetagForm document={document} onSaved={onClose} />
    </Sheet>
  );
}
