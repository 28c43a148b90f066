import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { create } from 'zustand';

import { createStyles, radius, spacing } from '../../theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

const useDialogStore = create(() => ({ isVisible: false, request: null }));

/**
 * Asks the user to confirm an action.
 *
 * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string, destructive?: boolean }} options
 * @returns {Promise<boolean>}
 */
export function confirmAction(options) {
  Keyboard.dismiss();
  useDialogStore.getState().request?.resolve(false);
  return new Promise((resolve) => useDialogStore.setState({ isVisible: true, request: { ...options, resolve } }));
}

/** Renders the dialog of `confirmAction`. Mounted once, at the app's root. */
export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isVisible, request } = useDialogStore();
  if (!request) return null;

  function closeDialog(isConfirmed) {
    useDialogStore.setState({ isVisible: false });
    request.resolve(isConfirmed);
  }

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={() => closeDialog(false)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView role="alertdialog" aria-label={request.title} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Text variant="title" role="heading">
              {request.title}
            </Text>
            <Text color="textSecondary">{request.message}</Text>
          </Column>
          <Column gap="sm">
            <Button
              label={request.confirmLabel}
              tone={request.destructive ? 'error' : 'info'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => closeDialog(false)}
            />
          </Column>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: { margin: spacing.xl, maxHeight: '90%', borderRadius: radius.sheet, backgroundColor: colors.surface },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.xl },
}));
