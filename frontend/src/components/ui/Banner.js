import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { radius, spacing, TONES, useTheme } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { LinkButton } from './Button';
import { Icon } from './Icon';
import { Column, FirstLine, Row } from './Layout';
import { Text } from './Text';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/**
 * A tinted note. `title` is a bold lead-in; `children` is text, which may nest `RichText`.
 *
 * @param {{ label: string, onPress: () => void }} [props.action]
 */
export function Banner({ tone = 'info', icon = DEFAULT_ICONS[tone], title, action, style, children }) {
  const { colors } = useTheme();
  const { text, container } = TONES[tone];

  return (
    <Row
      align="flex-start"
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[container] }, style]}
    >
      <FirstLine>
        <Icon name={icon} size={20} color={text} />
      </FirstLine>
      <Column fill gap="sm" align="flex-start">
        <Text variant="secondary" color={text}>
          {title ? (
            <Text variant="secondaryStrong" color={text}>
              {children ? `${title} ` : title}
            </Text>
          ) : null}
          {children}
        </Text>
        {action ? <LinkButton color={text} inline {...action} /> : null}
      </Column>
    </Row>
  );
}

/** Shows a failed request in the user's words, and nothing while `error` is null. */
export function ErrorBanner({ error, ...props }) {
  return error ? (
    <Banner tone="error" {...props}>
      {getErrorMessage(error)}
    </Banner>
  ) : null;
}

/** Shows only while the phone is offline. `Screen` already includes it. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Banner tone="warning" icon="cloud-offline-outline" title={t('common.offlineTitle')} style={style}>
      {message ?? t('common.offlineMessage')}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 10, padding: spacing.md, borderRadius: radius.field },
});
