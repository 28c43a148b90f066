import { Pressable, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/**
 * The box, label and message that all fields share.
 *
 * @param {string} [props.tag] A remark after the label, such as "Suggested".
 * @param {React.ReactNode} [props.footer] Content inside the box, under the value.
 * @param {object} [props.pressableProps] Props of the box's pressable area. Without them it is read-only.
 */
export function FieldFrame({
  label,
  tag,
  icon,
  leading,
  trailing,
  footer,
  error,
  hint,
  isFocused = false,
  fill = false,
  pressableProps,
  style,
  children,
}) {
  const styles = useStyles();
  const Content = pressableProps ? Pressable : View;
  const getPressedStyle = ({ pressed }) => [styles.content, pressed && styles.pressed];

  return (
    <Column gap="xs" fill={fill} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          error && isFocused && styles.invalidFocused,
        ]}
      >
        <Content style={pressableProps ? getPressedStyle : styles.content} {...pressableProps}>
          {icon ? <Icon name={icon} /> : leading}
          <Column fill>
            {label ? (
              <Row gap="sm" wrap>
                <Text variant="caption">{label}</Text>
                {tag ? (
                  <Text variant="captionStrong" color="primary">
                    {tag}
                  </Text>
                ) : null}
              </Row>
            ) : null}
            {children}
          </Column>
          {trailing}
        </Content>
        {footer}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({ error, hint }) {
  const styles = useStyles();
  if (!error && !hint) return null;

  return (
    <Text
      variant="secondary"
      color={error ? 'error' : 'textSecondary'}
      role={error ? 'alert' : undefined}
      aria-live="polite"
      style={styles.message}
    >
      {error || hint}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.focusRing}` },
  invalid: { borderColor: colors.errorDot },
  invalidFocused: { boxShadow: `0 0 0 3px ${colors.errorRing}` },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  pressed: { opacity: 0.7 },
  message: { paddingHorizontal: spacing.xs },
}));
