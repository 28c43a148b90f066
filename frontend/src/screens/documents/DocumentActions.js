import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { confirmDeletion } from '../../components/documents';
import { Icon, Row, showErrorToast, showToast, Text, Touchable } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDeleteDocument, usePrintDocument, useShareDocument } from '../../hooks/useDocuments';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { RetagSheet } from './RetagSheet';

function ActionButton({ icon, label, color = 'primary', loading = false, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable disabled={loading} aria-busy={loading} onPress={onPress} style={styles.action}>
      {loading ? (
        <ActivityIndicator color={colors[color]} aria-hidden style={styles.spinner} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
      <Text variant="captionStrong" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Share and print, and for the owner or the uploader also retag and delete. */
export function DocumentActions({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, isOwner } = useAccount();
  const [isRetagging, setIsRetagging] = useState(false);
  const share = useShareDocument();
  const print = usePrintDocument();
  const deletion = useDeleteDocument();
  const canChange = isOwner || document.uploadedBy === user.id;

  async function deleteDocument() {
    if (document.isAttached) {
      showErrorToast({ code: 'document_attached' });
      return;
    }
    if (!(await confirmDeletion(document))) return;
    // A deleted upload unmounts this component, and the callbacks of `mutate` would then not run.
    deletion.mutateAsync(document.id).then(() => {
      showToast(t('documents.deletion.done'));
      navigation.goBack();
    }, showErrorToast);
  }

  return (
    <Row gap="xs" align="stretch">
      <ActionButton
        icon="share-outline"
        label={t('common.share')}
        loading={share.isPending}
        onPress={() => share.mutate(document, { onError: showErrorToast })}
      />
      <ActionButton
        icon="print-outline"
        label={t('documents.viewer.print')}
        loading={print.isPending}
        onPress={() => print.mutate(document, { onError: showErrorToast })}
      />
      {canChange ? (
        <>
          <ActionButton
            icon="pricetag-outline"
            label={t('documents.viewer.retag')}
            onPress={() => setIsRetagging(true)}
          />
          <ActionButton
            icon="trash-outline"
            label={t('common.delete')}
            color="error"
            loading={deletion.isPending}
            onPress={deleteDocument}
          />
          <RetagSheet document={document} visible={isRetagging} onClose={() => setIsRetagging(false)} />
        </>
      ) : null}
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
