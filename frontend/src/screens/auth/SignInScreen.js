import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, Column, ErrorBanner, FormTextField, ScreenStatusBar, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useRequestCode } from '../../hooks/useAuth';
import { useSessionStore } from '../../stores/sessionStore';
import { createStyles, radius, spacing } from '../../theme';
import { applyFieldErrors } from '../../utils/errors';
import { emailRule } from '../../utils/formRules';
import { parseEmail } from '../../utils/typedValues';
import { SignInHero } from './SignInHero';

/** Keeps the button under the field above the keyboard too. */
const KEYBOARD_OFFSET = 100;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wasRevoked = useSessionStore((state) => state.wasRevoked);
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });

  const submitForm = handleSubmit((values) => {
    if (requestCode.isPending) return;

    const email = parseEmail(values.email);
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate(ROUTES.CodeEntry, { email }),
      onError: (error) => applyFieldErrors(error, setError),
    });
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <ScreenStatusBar onDark />
      <SignInHero />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Column gap="xs">
          <Text variant="headline" role="heading">
            {t('auth.title')}
          </Text>
          <Text variant="secondary">{t('auth.subtitle')}</Text>
        </Column>
        {wasRevoked ? <Banner tone="warning">{t('auth.sessionRevoked')}</Banner> : null}
        <FormTextField
          control={control}
          name="email"
          rules={emailRule}
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        {requestCode.error?.details?.fields ? null : <ErrorBanner error={requestCode.error} />}
        <Button label={t('auth.sendCode')} loading={requestCode.isPending} onPress={submitForm} />
        <Text variant="secondary" align="center">
          {t('auth.newHere')}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
