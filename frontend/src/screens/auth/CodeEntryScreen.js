import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import {
  Button,
  Card,
  CODE_LENGTH,
  CodeField,
  Column,
  ErrorBanner,
  IconTile,
  RichText,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '../../components/ui';
import { useRequestCode, useVerifyCode } from '../../hooks/useAuth';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { useResendCountdown } from './useResendCountdown';

export function CodeEntryScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const countdown = useResendCountdown();
  const isWaiting = countdown.remainingSeconds > 0;

  function submitCode(digits) {
    if (verifyCode.isPending) return;
    verifyCode.mutate({ email, code: digits }, { onError: () => getAdapters().haptics.notifyError() });
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        setCode('');
        verifyCode.reset();
        countdown.restart();
        showToast(t('auth.code.resent'));
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('auth.code.title')} />}
      offlineMessage={t('auth.offline')}
      footer={
        <Button
          label={t('auth.code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card style={styles.card}>
        <Column gap="md" align="center">
          <IconTile icon="mail-unread-outline" size={72} round />
          <Text color="textSecondary" align="center" style={styles.message}>
            <RichText i18nKey="auth.code.sentTo" values={{ email }} />
          </Text>
        </Column>
        <CodeField
          label={t('auth.code.label')}
          value={code}
          onChangeText={setCode}
          onComplete={submitCode}
          error={verifyCode.error && getErrorMessage(verifyCode.error)}
        />
      </Card>
      <ErrorBanner error={requestCode.error} />
      <Column>
        <Text variant="secondary" align="center">
          {t('auth.code.help')}
        </Text>
        <Button
          label={isWaiting ? t('auth.code.resendIn', { seconds: countdown.remainingSeconds }) : t('auth.code.resend')}
          variant="text"
          size="small"
          disabled={isWaiting}
          loading={requestCode.isPending}
          onPress={resendCode}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl, gap: spacing.xl },
  message: { alignSelf: 'stretch' },
});
