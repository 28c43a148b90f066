import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { create } from 'zustand';

import { createStyles, radius, sizes, spacing, typography } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { Icon } from './Icon';
import { useKeyboardHeight } from './useKeyboardHeight';

/** Clears the tab bar with its raised tab, and the last button of a sheet. */
const MIN_CLEARANCE = sizes.tabBar + spacing.xl;

const useFooterStore = create(() => ({ footerHeight: 0 }));

export function showToast(message) {
  toast.success(message);
}

/** `error` is a failed request, or a message that is already translated. */
export function showErrorToast(error) {
  toast.error(typeof error === 'string' ? error : getErrorMessage(error), { duration: 6000 });
}

/** Keeps toasts above a footer while its screen has focus. `footerHeight` leaves out the bottom inset. */
export function useToastClearance(footerHeight) {
  useFocusEffect(
    useCallback(() => {
      useFooterStore.setState({ footerHeight });
      return () => useFooterStore.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
}

/** Renders the toasts, above the footer, the tab bar and the keyboard. Mounted once, at the app's root. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const footerHeight = useFooterStore((state) => state.footerHeight);

  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(insets.bottom, keyboardHeight) + Math.max(footerHeight + spacing.sm, MIN_CLEARANCE)}
      visibleToasts={1}
      duration={3000}
      swipeToDismissDirection="left"
      icons={{
        success: <Icon name="checkmark-circle" color="successOnToast" />,
        error: <Icon name="alert-circle" color="errorOnToast" />,
      }}
      toastOptions={{ style: styles.toast, toastContentStyle: styles.content, titleStyle: styles.title }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: { paddingVertical: 14, borderRadius: radius.card, backgroundColor: colors.toast },
  content: { gap: spacing.md },
  title: { ...typography.secondaryStrong, fontWeight: 'normal', color: colors.onGradient },
}));
