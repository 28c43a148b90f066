import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { PapersIllustration } from './PapersIllustration';
import { Text } from './Text';
import { IconTile } from './Tile';

/**
 * Says why there is nothing to show and what to do next. Without an `icon` it draws the papers.
 *
 * @param {{ label: string, icon?: string, onPress: () => void }} [props.action] Props of a `Button`.
 * @param {React.ReactNode} [props.children] Content between the message and the action.
 */
export function EmptyState({ icon, tone = 'info', title, message, action, children }) {
  return (
    <Card style={styles.card}>
      <Column gap="md" align="center">
        {icon ? <IconTile icon={icon} tone={tone} size={72} round /> : <PapersIllustration />}
        <Column gap="xs" style={styles.text}>
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
      </Column>
      {children}
      {action ? <Button {...action} /> : null}
    </Card>
  );
}

export function ErrorState({ error, onRetry, isRetrying = false }) {
  const { t } = useTranslation();
  const isOffline = error?.code === 'offline';

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.notSavedTitle' : 'common.loadFailedTitle')}
      message={isOffline ? t('common.notSavedMessage') : getErrorMessage(error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'secondary',
        loading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl, gap: spacing.lg },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
