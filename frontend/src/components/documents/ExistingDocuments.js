import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentGroups } from '../../hooks/useDocuments';
import { listAttachableDocuments } from '../../utils/documentGroups';
import { getLoadTitle } from '../../utils/loadChoices';
import { joinParts } from '../../utils/text';
import { ListCard, SearchField, SectionHeader, Text } from '../ui';
import { DocumentRow } from './DocumentRow';

const MAX_ROW_COUNT = 6;

/** The saved documents of `type`, those of the load `loadRef` first. */
export function ExistingDocuments({ type, loadRef, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { groups } = useDocumentGroups(searchText);
  const choices = listAttachableDocuments(groups, { type, loadRef });
  const hasSearchField = Boolean(searchText) || choices.length > MAX_ROW_COUNT;
  if (choices.length === 0 && !searchText) return null;

  return (
    <>
      <SectionHeader title={t('documents.source.existing')} />
      {hasSearchField ? (
        <SearchField
          placeholder={t('documents.load.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : null}
      {choices.length === 0 ? (
        <Text variant="secondary">{t('documents.list.noMatchTitle')}</Text>
      ) : (
        <ListCard>
          {choices.slice(0, MAX_ROW_COUNT).map(({ document, group }) => (
            <DocumentRow
              key={document.id}
              document={document}
              subtitle={joinParts(group.loadRef ?? t('documents.load.none'), getLoadTitle(group, t))}
              trailing={document.isAttached ? t('documents.source.attached') : null}
              showChevron
              onPress={() => onSelect(document.id)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
