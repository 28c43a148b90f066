import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { confirmDeletion } from '../../components/documents';
import { Icon, IconButton, Row, showErrorToast, showToast, Text, Touchable } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useDeleteDocument, usePrintDocument, useShareDocument } from '../../hooks/useDocuments';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { AttachSheet } from './AttachSheet';
import { RetagSheet } from './RetagSheet';

function useCanChange(document) {
  const { user, isOwner } = useAccount();
  return isOwner || document.uploadedBy === user.id;
}

function ActionButton({ icon, label, loading = false, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable disabled={loading} aria-busy={loading} onPress={onPress} style={styles.action}>
      {loading ? (
        <ActivityIndicator color={colors.primary} aria-hidden style={styles.spinner} />
      ) : (
        <Icon name={icon} size={24} color="primary" />
      )}
      <Text variant="captionStrong" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

function RetagAction({ document }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ActionButton icon="pricetag-outline" label={t('documents.viewer.retag')} onPress={() => setIsOpen(true)} />
      <RetagSheet document={document} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Opens the invoice that the document is on, or attaches it to one. */
function InvoiceAction({ document: { id, invoiceId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  if (invoiceId) {
    const openInvoice = () => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId }, { pop: true });
    return <ActionButton icon="receipt-outline" label={t('documents.viewer.openInvoice')} onPress={openInvoice} />;
  }
  return (
    <>
      <ActionButton icon="attach-outline" label={t('documents.viewer.attach')} onPress={() => setIsOpen(true)} />
      <AttachSheet documentId={id} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Renders nothing for a driver who did not upload the document. */
export function DeleteButton({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteDocument();
  if (!useCanChange(document)) return null;

  async function deleteDocument() {
    if (document.isAttached) {
      showErrorToast({ code: 'document_attached' });
    } else if (await confirmDeletion(document)) {
      // A deleted upload unmounts this component, and the callbacks of `mutate` would then not run.
      deletion.mutateAsync(document.id).then(() => {
        showToast(t('documents.deletion.done'));
        navigation.goBack();
      }, showErrorToast);
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      color="error"
      disabled={deletion.isPending}
      onPress={deleteDocument}
    />
  );
}

/** `isInDraftFlow` leaves out the invoice action while an invoice form is open beneath the viewer. */
export function DocumentActions({ document, isInDraftFlow }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const canChange = useCanChange(document);
  const share = useShareDocument();
  const print = usePrintDocument();
  const getExportProps = (mutation) => ({
    loading: mutation.isPending,
    onPress: () => mutation.mutate(document, { onError: showErrorToast }),
  });

  return (
    <Row gap="xs" align="stretch">
      <ActionButton icon="share-outline" label={t('common.share')} {...getExportProps(share)} />
      <ActionButton icon="print-outline" label={t('documents.viewer.print')} {...getExportProps(print)} />
      {canChange ? <RetagAction document={document} /> : null}
      {isOwner && !isInDraftFlow && !document.refusalCode ? <InvoiceAction document={document} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.field,
  },
  spinner: { height: 24 },
});
