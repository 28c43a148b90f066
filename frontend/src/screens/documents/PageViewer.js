import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DocumentPage } from '../../components/documents';
import { Button, Column, Icon, IconButton, Row, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { ZoomableView } from './ZoomableView';

function StageMessage({ icon, message, children }) {
  const styles = useStyles();

  return (
    <Column gap="md" align="center" style={styles.message}>
      <Icon name={icon} size={44} color="onGradientSecondary" />
      <Text color="onGradientSecondary" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

function PageFallback({ hasFailed, retry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (!hasFailed) {
    return (
      <ActivityIndicator color={colors.onGradient} aria-label={t('common.loading')} style={StyleSheet.absoluteFill} />
    );
  }
  return isOnline ? (
    <StageMessage icon="alert-circle-outline" message={t('documents.viewer.pageFailed')}>
      <Button label={t('common.retry')} icon="refresh" variant="tonal" size="small" onPress={retry} />
    </StageMessage>
  ) : (
    <StageMessage icon="cloud-offline-outline" message={t('common.notSavedMessage')} />
  );
}

/** One zoomable page at a time. The server draws the pages of a PDF, so an unsent one has none to show. */
export function PageViewer({ document, initialPageNumber = 1 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoomRef = useRef(null);
  const [requestedNumber, setRequestedNumber] = useState(initialPageNumber);
  const pageCount = document.pages;

  if (pageCount === null) {
    return (
      <View style={styles.stage}>
        <StageMessage
          icon="document-text-outline"
          message={t('documents.viewer.unsentPdf', { name: document.originalName })}
        />
      </View>
    );
  }

  const pageNumber = Math.min(Math.max(requestedNumber, 1), pageCount);
  const pageLabel = t('documents.viewer.pageOf', { pageNumber, pageCount });
  const turnPage = (step) => setRequestedNumber(pageNumber + step);
  const controlProps = { variant: 'plain', color: 'onGradient', style: styles.control };

  return (
    <View style={styles.stage}>
      <ZoomableView key={pageNumber} ref={zoomRef} onSwipe={turnPage}>
        <DocumentPage
          documentId={document.id}
          pageNumber={pageNumber}
          size="preview"
          label={pageLabel}
          renderFallback={(state) => <PageFallback {...state} />}
        />
      </ZoomableView>
      <Row gap="sm">
        <Text variant="secondaryStrong" color="onGradientSecondary" aria-live="polite" style={styles.pageLabel}>
          {pageLabel}
        </Text>
        {pageCount > 1 ? (
          <>
            <IconButton
              icon="chevron-back"
              label={t('documents.viewer.previousPage')}
              disabled={pageNumber === 1}
              onPress={() => turnPage(-1)}
              {...controlProps}
            />
            <IconButton
              icon="chevron-forward"
              label={t('documents.viewer.nextPage')}
              disabled={pageNumber === pageCount}
              onPress={() => turnPage(1)}
              {...controlProps}
            />
          </>
        ) : null}
        <IconButton
          icon="expand-outline"
          label={t('documents.viewer.zoom')}
          onPress={() => zoomRef.current.toggleZoom()}
          {...controlProps}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, gap: spacing.sm, padding: spacing.sm, borderRadius: radius.hero, backgroundColor: colors.stage },
  message: { flex: 1, justifyContent: 'center', padding: spacing.xl },
  pageLabel: { flex: 1, paddingLeft: spacing.sm },
  control: { backgroundColor: colors.stageControl },
}));
