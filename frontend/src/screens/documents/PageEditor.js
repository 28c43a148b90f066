import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { StoredPage } from '../../components/documents';
import { Column, confirmAction, Icon, IconButton, Text, Touchable } from '../../components/ui';
import { setUploadFiles } from '../../services/uploadQueue';
import { createStyles, radius, spacing } from '../../theme';
import { movePage, removePage, rotatePage } from '../../utils/pageEditing';

function ToolButton(props) {
  const styles = useStyles();
  return <IconButton variant="plain" color="onGradient" style={styles.tool} {...props} />;
}

function PageTile({ file, pageNumber, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('documents.pages.page', { pageNumber })}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.tilePage}>
        <StoredPage file={file} contentFit="cover" />
      </View>
      <View style={styles.pageNumber}>
        <Text variant="captionStrong" color="onGradient" maxFontSizeMultiplier={1.2}>
          {pageNumber}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * Shows the pages of an upload, to rotate, reorder, remove and add. `onAddPages` resolves with whether it added any.
 * `isTall` moves the tools from beside the page to below it, which widens the page.
 */
export function PageEditor({ upload: { id, files }, onAddPages, disabled, isTall, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = Math.min(requestedIndex, files.length - 1);
  const pageNumber = index + 1;

  function moveSelectedPage(toIndex) {
    setUploadFiles(id, movePage(files, index, toIndex));
    setRequestedIndex(toIndex);
  }

  async function removeSelectedPage() {
    const isConfirmed = await confirmAction({
      title: t('documents.pages.removeTitle', { pageNumber }),
      message: t('documents.pages.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) setUploadFiles(id, removePage(files, index));
  }

  async function addPages() {
    if (await onAddPages()) setRequestedIndex(files.length);
  }

  return (
    <View style={[styles.editor, style]}>
      <View style={[styles.pageArea, isTall && styles.tallPageArea]}>
        <View style={[styles.tools, isTall && styles.toolRow]}>
          <ToolButton
            icon="refresh-outline"
            label={t('documents.pages.rotate')}
            disabled={disabled}
            onPress={() => setUploadFiles(id, rotatePage(files, index))}
          />
          {files.length > 1 ? (
            <>
              <ToolButton
                icon="arrow-up-outline"
                label={t('documents.pages.moveEarlier')}
                disabled={disabled || index === 0}
                onPress={() => moveSelectedPage(index - 1)}
              />
              <ToolButton
                icon="arrow-down-outline"
                label={t('documents.pages.moveLater')}
                disabled={disabled || pageNumber === files.length}
                onPress={() => moveSelectedPage(index + 1)}
              />
              <ToolButton
                icon="trash-outline"
                label={t('documents.pages.remove')}
                disabled={disabled}
                onPress={removeSelectedPage}
              />
            </>
          ) : null}
        </View>
        <View style={styles.page}>
          <StoredPage
            key={files[index].fileName}
            file={files[index]}
            label={t('documents.pages.page', { pageNumber })}
          />
        </View>
      </View>
      <Column gap="sm">
        <ScrollView nestedScrollEnabled style={styles.strip}>
          <Column gap="xs" role="radiogroup" aria-label={t('documents.pages.title')}>
            {files.map((file, fileIndex) => (
              <PageTile
                key={file.fileName}
                file={file}
                pageNumber={fileIndex + 1}
                isSelected={fileIndex === index}
                onPress={() => setRequestedIndex(fileIndex)}
              />
            ))}
          </Column>
        </ScrollView>
        <Touchable
          aria-label={t('documents.source.titles.pages')}
          disabled={disabled}
          onPress={addPages}
          style={styles.addTile}
        >
          <Icon name="add" color="onGradientSecondary" />
          <Text variant="captionStrong" color="onGradientSecondary" maxFontSizeMultiplier={1.2}>
            {t('documents.pages.add')}
          </Text>
        </Touchable>
      </Column>
    </View>
  );
}

const TILE_WIDTH = 60;

const useStyles = createStyles((colors) => ({
  editor: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.stage,
  },
  pageArea: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  tallPageArea: { flexDirection: 'column-reverse' },
  tools: { gap: spacing.sm },
  toolRow: { flexDirection: 'row', justifyContent: 'space-evenly', gap: 0 },
  tool: { backgroundColor: colors.stageControl },
  page: { flex: 1 },
  strip: { flexGrow: 0, flexShrink: 1 },
  tile: { width: TILE_WIDTH, height: 76, padding: 2, borderRadius: 10, borderWidth: 2, borderColor: colors.stage },
  selectedTile: { borderColor: colors.chartMuted },
  tilePage: { flex: 1, overflow: 'hidden', borderRadius: 6, backgroundColor: colors.paper },
  pageNumber: {
    position: 'absolute',
    left: 5,
    bottom: 5,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.gradientStart,
  },
  addTile: {
    width: TILE_WIDTH,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chartMuted,
  },
}));
