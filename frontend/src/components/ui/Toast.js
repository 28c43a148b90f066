import { toast, Toaster } from 'sonner-native';

import { createStyles, radius, typography, useTheme } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { Icon } from './Icon';

export function showToast(message) {
  toast.success(message);
}

/** `error` is a failed request, or a message that is already translated. */
export function showErrorToast(error) {
  toast.error(typeof error === 'string' ? error : getErrorMessage(error), { duration: 6000 });
}

/** Renders the toasts. Mounted once, at the app's root. */
export function ToastHost() {
  const { dark } = useTheme();
  const styles = useStyles();

  return (
    <Toaster
      position="top-center"
      theme={dark ? 'dark' : 'light'}
      duration={3000}
      icons={{
        success: <Icon name="checkmark-circle" color="successDot" />,
        error: <Icon name="alert-circle" color="errorDot" />,
      }}
      toastOptions={{ style: styles.toast, titleStyle: styles.title }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: { backgroundColor: colors.surface, borderRadius: radius.card, borderWidth: 1, borderColor: colors.divider },
  title: { ...typography.secondaryStrong, fontWeight: 'normal', color: colors.text },
}));
