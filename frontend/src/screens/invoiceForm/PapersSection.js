import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentRow } from '../../components/documents';
import { Button, Card, Column, Icon, IconButton, IconTile, SectionHeader, Text, Touchable } from '../../components/ui';
import { MAX_DOCUMENT_COUNT, REQUIRED_DOCUMENT_TYPES } from '../../constants/drafts';
import { ROUTES } from '../../constants/routes';
import { createStyles, radius, spacing } from '../../theme';

const PROMPT_ICONS = {
  rate_confirmation: 'document-attach-outline',
  bol: 'camera-outline',
  receipt: 'receipt-outline',
};

function PaperPrompt({ type, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.prompt}>
      <IconTile icon={PROMPT_ICONS[type]} tone="solid" size={48} round />
      <Column fill>
        <Text variant="bodyStrong" color="onPrimaryContainer">
          {t(`invoiceForm.papers.prompts.${type}.title`)}
        </Text>
        <Text variant="secondary">{t(`invoiceForm.papers.prompts.${type}.subtitle`)}</Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="onPrimaryContainer" />
    </Touchable>
  );
}

function AttachedPaper({ document, isRejected, onReplace, onDetach }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card padded={false} style={isRejected && styles.rejectedPaper}>
      <View style={styles.paper}>
        <DocumentRow
          document={document}
          onPress={() => navigation.navigate(ROUTES.DocumentViewer, { documentId: document.id })}
          {...((isRejected || document.uploadState === 'done') && { trailing: null })}
          {...(isRejected && { subtitle: t('invoiceForm.papers.rejected'), subtitleColor: 'error' })}
          style={styles.paperRow}
        />
        <IconButton
          icon="close"
          label={t('invoiceForm.papers.detach', { paper: t(`documents.types.${document.type}`) })}
          variant="plain"
          color="textSecondary"
          onPress={onDetach}
          style={styles.detach}
        />
      </View>
      {isRejected ? (
        <Button
          label={t('invoiceForm.papers.replace')}
          icon="camera-outline"
          variant="tonal"
          tone="error"
          size="small"
          onPress={onReplace}
          style={styles.replace}
        />
      ) : null}
    </Card>
  );
}

/** The attached papers, and a prompt for each one that is missing. */
export function PapersSection({ documents, charges, rejectedDocumentId, onAttach, onDetach }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasType = (type) => documents.some((document) => document.type === type);
  const hasLumper = charges.some(({ kind }) => kind === 'lumper');
  const expectedTypes = hasLumper ? [...REQUIRED_DOCUMENT_TYPES, 'receipt'] : REQUIRED_DOCUMENT_TYPES;

  const renderPaper = (document) => (
    <AttachedPaper
      key={document.id}
      document={document}
      isRejected={document.id === rejectedDocumentId}
      onReplace={() => onAttach(document.type, document)}
      onDetach={() => onDetach(document)}
    />
  );

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('invoiceForm.papers.title')}
        trailing={t('invoiceForm.papers.progress', {
          attached: REQUIRED_DOCUMENT_TYPES.filter(hasType).length,
          required: REQUIRED_DOCUMENT_TYPES.length,
        })}
        style={styles.header}
      />
      {expectedTypes.map((type) =>
        hasType(type) ? (
          documents.filter((document) => document.type === type).map(renderPaper)
        ) : (
          <PaperPrompt key={type} type={type} onPress={() => onAttach(type)} />
        ),
      )}
      {documents.filter(({ type }) => !expectedTypes.includes(type)).map(renderPaper)}
      {documents.length < MAX_DOCUMENT_COUNT ? (
        <Button
          label={t('invoiceForm.papers.addAnother')}
          icon="attach"
          variant="text"
          size="small"
          onPress={() => onAttach()}
        />
      ) : null}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  header: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.primaryContainer,
  },
  paper: { flexDirection: 'row', alignItems: 'center' },
  rejectedPaper: { borderColor: colors.errorDot },
  paperRow: { flex: 1 },
  replace: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  detach: { marginLeft: -spacing.md, marginRight: spacing.xs },
}));
