import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, RadioRow, SearchField, Sheet, Text } from '../../components/ui';
import { MAX_LOAD_REF_LENGTH } from '../../constants/documents';
import { useLoadChoices } from '../../hooks/useDocuments';
import { cleanLoadRef, isSameLoad } from '../../utils/loadChoices';
import { LoadRow } from './LoadRow';

function LoadSearch({ loadRef, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const loads = useLoadChoices(searchText);
  const typedRef = cleanLoadRef(searchText);
  const isNewLoad = typedRef && !loads.some((load) => isSameLoad(load.loadRef, typedRef));

  return (
    <>
      <SearchField
        label={t('documents.load.searchLabel')}
        autoCapitalize="characters"
        maxLength={MAX_LOAD_REF_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      {typedRef ? null : <Text variant="secondary">{t('documents.load.addHint')}</Text>}
      {isNewLoad ? (
        <ListCard>
          <ListRow
            icon="add"
            title={t('documents.load.addNew', { loadRef: typedRef })}
            onPress={() => onSelect(typedRef)}
          />
        </ListCard>
      ) : null}
      <ListCard role="radiogroup" aria-label={t('documents.tags.load')} dividerInset={0}>
        {loads.map((load) => (
          <LoadRow
            key={load.loadRef}
            load={load}
            selected={isSameLoad(load.loadRef, loadRef)}
            onPress={() => onSelect(load.loadRef)}
          />
        ))}
        <RadioRow title={t('documents.load.none')} selected={!loadRef} onPress={() => onSelect(null)} />
      </ListCard>
    </>
  );
}

/** Finds one of the carrier's loads, or takes the reference of a new one. */
export function LoadSheet({ visible, loadRef, onChange, onClose }) {
  const { t } = useTranslation();

  function selectLoad(selectedRef) {
    onChange(selectedRef);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('documents.load.find')} fullHeight>
      <LoadSearch loadRef={loadRef} onSelect={selectLoad} />
    </Sheet>
  );
}
