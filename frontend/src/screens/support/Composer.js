import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { DocumentRow } from '../../components/documents';
import { Card, Column, IconButton, Row, Text } from '../../components/ui';
import { useDocumentCapture } from '../../hooks/useDocumentCapture';
import { useDocument } from '../../hooks/useDocuments';
import { useComposer } from '../../hooks/useSupportOutbox';
import { createStyles, sizes, spacing, typography, useTheme } from '../../theme';
import { UnsentInvoiceCard } from './InvoiceCard';

const MAX_MESSAGE_LENGTH = 5000;
const MAX_INPUT_HEIGHT = 132;

function RemoveButton({ label, onPress }) {
  return <IconButton icon="close" label={label} variant="plain" color="textSecondary" onPress={onPress} />;
}

function PendingAttachment({ documentId, onRemove }) {
  const { t } = useTranslation();
  const { data: document } = useDocument(documentId);
  if (!document) return null;

  return (
    <Card padded={false}>
      <DocumentRow
        document={document}
        trailing={null}
        action={<RemoveButton label={t('support.removeAttachment')} onPress={onRemove} />}
      />
    </Card>
  );
}

/** `invoiceId` is attached to the next message, after which `onRemoveInvoice` is called. */
export function Composer({ invoiceId, onRemoveInvoice, onSubmitted }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const captureDocument = useDocumentCapture();
  const { text, setText, submit } = useComposer();
  const [documentId, setDocumentId] = useState();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = Boolean(text.trim() || documentId) && !isTooLong;

  async function attachDocument() {
    const capturedId = await captureDocument({ defaultType: 'other', allowsExisting: true });
    if (capturedId) setDocumentId(capturedId);
  }

  function sendMessage() {
    submit({ documentId, invoiceId });
    setDocumentId(undefined);
    onRemoveInvoice();
    onSubmitted();
  }

  return (
    <Column gap="sm">
      {invoiceId ? (
        <UnsentInvoiceCard
          invoiceId={invoiceId}
          action={<RemoveButton label={t('support.removeInvoice')} onPress={onRemoveInvoice} />}
        />
      ) : null}
      {documentId ? <PendingAttachment documentId={documentId} onRemove={() => setDocumentId(undefined)} /> : null}
      {isTooLong ? (
        <Text variant="secondary" color="error" role="alert">
          {t('errors.message_too_long')}
        </Text>
      ) : null}
      <Row gap="sm" align="flex-end">
        <IconButton icon="attach" label={t('support.attach')} color="primary" onPress={attachDocument} />
        <View style={styles.field}>
          <TextInput
            multiline
            value={text}
            onChangeText={setText}
            aria-label={t('support.placeholder')}
            placeholder={t('support.placeholder')}
            placeholderTextColor={colors.textTertiary}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('support.send')}
          variant="filled"
          disabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  field: { flex: 1, borderRadius: sizes.target / 2, borderWidth: 1, borderColor: colors.outline, overflow: 'hidden' },
  input: {
    ...typography.body,
    minHeight: sizes.target - 2,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
  },
}));
