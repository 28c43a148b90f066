import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DocumentThumbnail } from '../../components/documents';
import { Banner, Card, Column, Icon, Row, Text, Touchable } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { createStyles, spacing } from '../../theme';

const THUMBNAIL_WIDTH = 104;
const SCAN_REASONS = ['document_unreadable', 'signature_missing'];

/** Why staff rejected the invoice, beside the paper at fault. It stays on a reopened draft. */
export function RejectionCard({ invoice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { status, rejectReason, rejectNote, rejectDocumentId, replacementDocumentId, documents } = invoice;
  const document = documents.find(({ id }) => id === rejectDocumentId);
  const isReplaced = rejectDocumentId && !document;
  if (!rejectReason || isReplaced) return null;

  const note = rejectNote ?? (document && SCAN_REASONS.includes(rejectReason) && t('invoices.rejection.rescanHint'));
  const openDocument = (documentId) => navigation.navigate(ROUTES.DocumentViewer, { documentId });
  return (
    <Card padded={false} style={styles.card}>
      <Row gap="sm" style={styles.header}>
        <Icon name="alert-circle-outline" color="error" />
        <Text variant="bodyStrong" color="error" role="heading" style={styles.title}>
          {document
            ? t('invoices.rejection.paperTitle', { type: t(`documents.types.${document.type}`) })
            : t('invoices.rejection.title')}
        </Text>
      </Row>
      <Row gap="lg" align="flex-start" style={styles.body}>
        {document ? (
          <Touchable aria-label={t('invoices.rejection.viewPaper')} onPress={() => openDocument(document.id)}>
            <DocumentThumbnail documentId={document.id} width={THUMBNAIL_WIDTH} />
          </Touchable>
        ) : null}
        <Column fill gap="xs">
          <Text variant="bodyStrong">{t(`invoices.rejectReason.${rejectReason}`)}</Text>
          {note ? <Text variant="secondary">{note}</Text> : null}
        </Column>
      </Row>
      {replacementDocumentId ? (
        <Banner
          tone="success"
          style={styles.replacement}
          action={{
            label: t('invoices.rejection.viewReplacement'),
            onPress: () => openDocument(replacementDocumentId),
          }}
        >
          {t(`invoices.rejection.replacement.${status}`)}
        </Banner>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.errorDot },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.errorContainer },
  title: { flex: 1 },
  body: { padding: spacing.lg },
  replacement: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
