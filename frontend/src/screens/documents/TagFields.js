import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chip, ChipRow, Column, Divider, Icon, ListRow, SectionHeader } from '../../components/ui';
import { DOCUMENT_TYPES } from '../../constants/documents';
import { useLoadChoices } from '../../hooks/useDocuments';
import { spacing } from '../../theme';
import { isSameLoad, listSuggestedLoads } from '../../utils/loadChoices';
import { LoadRow } from './LoadRow';
import { LoadSheet } from './LoadSheet';

/** The type and load of a document. `onChange` receives `{ type }` or `{ loadRef }`. */
export function TagFields({ tags: { type, loadRef }, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const loads = listSuggestedLoads(useLoadChoices(), loadRef);

  return (
    <>
      <Column gap="xs">
        <SectionHeader title={t('documents.tags.type')} style={styles.heading} />
        <ChipRow label={t('documents.tags.type')} wrap>
          {DOCUMENT_TYPES.map((option) => (
            <Chip
              key={option}
              label={t(`documents.types.${option}`)}
              icon={option === type ? 'checkmark' : undefined}
              selected={option === type}
              onPress={() => onChange({ type: option })}
            />
          ))}
        </ChipRow>
      </Column>
      <Column gap="sm">
        <SectionHeader title={t('documents.tags.load')} style={styles.heading} />
        <Card padded={false}>
          {loads.map((load) => (
            <Column key={load.loadRef}>
              <LoadRow
                load={load}
                selected={isSameLoad(load.loadRef, loadRef)}
                onPress={() => onChange({ loadRef: load.loadRef })}
              />
              <Divider />
            </Column>
          ))}
          <ListRow
            leading={<Icon name="search-outline" size={24} color="primary" />}
            title={t('documents.load.find')}
            titleColor="primary"
            showChevron={false}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      </Column>
      <LoadSheet
        visible={isSheetOpen}
        loadRef={loadRef}
        onChange={(selectedRef) => onChange({ loadRef: selectedRef })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
