import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentRow, UnsentDocumentsCard } from '../../components/documents';
import {
  Button,
  CardSegment,
  Column,
  EmptyState,
  ErrorBanner,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchField,
  TabHeader,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDocumentCapture } from '../../hooks/useDocumentCapture';
import { useDocumentGroups } from '../../hooks/useDocuments';
import { useOrphanedUploads } from '../../hooks/useUploadQueue';
import { spacing } from '../../theme';
import { flattenDocumentGroups } from '../../utils/documentGroups';
import { GroupHeading } from './GroupHeading';

const IMPORT_SOURCES = ['photos', 'pdf'];

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { query, groups, isSearching } = useDocumentGroups(searchText);
  const items = useMemo(() => flattenDocumentGroups(groups), [groups]);
  const hasOrphanedUploads = useOrphanedUploads().length > 0;
  const captureDocument = useDocumentCapture();
  const scanDocument = () => captureDocument({ source: 'scanner' });
  const importDocument = () => captureDocument({ sources: IMPORT_SOURCES });
  const hasNoDocuments = query.data !== undefined && items.length === 0 && !isSearching && !searchText;

  function openDocument({ id, uploadState }) {
    if (uploadState === 'editing') navigation.navigate(ROUTES.TagScan, { uploadId: id });
    else navigation.navigate(ROUTES.DocumentViewer, { documentId: id });
  }

  function renderItem({ item: { group, document, isFirst, isLast } }) {
    if (group) return <GroupHeading group={group} />;
    return (
      <View style={isLast && styles.lastRow}>
        <CardSegment isLast={isLast} dividerInset={isFirst ? 0 : undefined}>
          <DocumentRow document={document} onPress={() => openDocument(document)} />
        </CardSegment>
      </View>
    );
  }

  // With uploads to list, the list's own error state does not show.
  const listError = query.isLoadingError && items.length > 0 ? query.error : null;
  const header = (listError || hasOrphanedUploads) && (
    <>
      <ErrorBanner error={listError} action={{ label: t('common.retry'), onPress: () => query.refetch() }} />
      <UnsentDocumentsCard />
    </>
  );

  const emptyState = isSearching ? (
    <EmptyState
      icon="search-outline"
      title={t('documents.list.noMatchTitle')}
      message={t('documents.list.noMatchMessage')}
      action={{ label: t('documents.list.clearSearch'), variant: 'secondary', onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState title={t('documents.list.emptyTitle')} message={t('documents.list.emptyMessage')}>
      <Button label={t('documents.list.scanFirst')} icon="scan-outline" onPress={scanDocument} />
      <Button label={t('documents.list.import')} icon="images-outline" variant="secondary" onPress={importDocument} />
    </EmptyState>
  );

  return (
    <Screen
      scroll={false}
      offlineMessage={t('documents.list.offline')}
      header={
        <TabHeader
          title={t('common.tabs.Documents')}
          wrapsActions
          actions={<Button label={t('documents.list.scan')} icon="scan-outline" size="pill" onPress={scanDocument} />}
        />
      }
      toolbar={
        hasNoDocuments ? null : (
          <Row gap="sm">
            <Column fill>
              <SearchField
                aria-label={t('documents.list.searchLabel')}
                placeholder={t('documents.list.searchPlaceholder')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </Column>
            <IconButton icon="images-outline" label={t('documents.list.import')} onPress={importDocument} />
          </Row>
        )
      }
    >
      <PagedList
        query={query}
        items={items}
        header={header}
        empty={emptyState}
        getItemType={(item) => (item.group ? 'heading' : 'document')}
        renderItem={renderItem}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.md },
});
