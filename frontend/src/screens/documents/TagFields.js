import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chip, ChipRow, Column, Divider, Icon, ListRow, SectionHeader } from '../../components/ui';
import { DOCUMENT_TYPES } from '../../constants/documents';
import { useLoadChoices } from '../../hooks/useDocuments';
import { spacing } from '../../theme';
import { normalizeLoadRef } from '../../utils/typedValues';
import { LoadRow } from './LoadRow';
import { LoadSheet } from './LoadSheet';

const RECENT_LOAD_COUNT = 2;

/** The newest loads, preceded by the selected one if it is not among them. */
function listShownLoads(loads, loadRef) {
  const recentLoads = loads.slice(0, RECENT_LOAD_COUNT);
  const key = normalizeLoadRef(loadRef ?? '');
  if (!loadRef || recentLoads.some((load) => load.key === key)) return recentLoads;
  return [loads.find((load) => load.key === key) ?? { key, loadRef }, ...recentLoads];
}

/** The type and load of a document. `onChange` receives `{ type }` or `{ loadRef }`. */
export function TagFields({ tags: { type, loadRef }, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const loads = listShownLoads(useLoadChoices(), loadRef);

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
            <Column key={load.key}>
              <LoadRow
                load={load}
                selected={load.key === normalizeLoadRef(loadRef ?? '')}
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
