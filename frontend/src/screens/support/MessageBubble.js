import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentThumbnail, useDocumentStatus } from '../../components/documents';
import { Column, Text, Touchable } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDocument } from '../../hooks/useDocuments';
import { createStyles, radius, spacing } from '../../theme';

const THUMBNAIL_WIDTH = 52;
const TAIL_RADIUS = 6;

function Attachment({ document }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useDocumentStatus(document);

  return (
    <Touchable
      style={styles.attachment}
      onPress={() => navigation.navigate(ROUTES.DocumentViewer, { documentId: document.id })}
    >
      <DocumentThumbnail documentId={document.id} width={THUMBNAIL_WIDTH} />
      <Column style={styles.attachmentText}>
        <Text variant="secondaryStrong" color="onGradient">
          {t(`documents.types.${document.type}`)}
        </Text>
        <Text variant="caption" color="onGradientSecondary">
          {status}
        </Text>
      </Column>
    </Touchable>
  );
}

function MissingAttachment() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.attachment}>
      <Text variant="secondary" color="onGradientSecondary">
        {t('support.attachmentMissing')}
      </Text>
    </View>
  );
}

function UnsentAttachment({ documentId }) {
  const { data: document } = useDocument(documentId);
  return document ? <Attachment document={document} /> : <MissingAttachment />;
}

function MessageAttachment({ message }) {
  if (message.isUnsent) return <UnsentAttachment documentId={message.documentId} />;
  return message.attachment ? <Attachment document={message.attachment} /> : <MissingAttachment />;
}

export function MessageBubble({ message }) {
  const styles = useStyles();
  const { body, fromStaff, hasAttachment } = message;

  return (
    <View style={[styles.bubble, fromStaff ? styles.incoming : styles.outgoing]}>
      {hasAttachment ? <MessageAttachment message={message} /> : null}
      {body ? (
        <Text selectable color={fromStaff ? 'text' : 'onGradient'} style={styles.body}>
          {body}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { maxWidth: '84%', padding: spacing.xs, borderRadius: radius.hero, borderWidth: 1 },
  incoming: { borderBottomLeftRadius: TAIL_RADIUS, borderColor: colors.divider, backgroundColor: colors.surface },
  outgoing: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: 'transparent',
    backgroundColor: colors.gradientStart,
  },
  body: { paddingHorizontal: 10, paddingVertical: 6 },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.gradientChip,
  },
  attachmentText: { flexShrink: 1 },
}));
