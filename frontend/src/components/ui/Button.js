import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, TONES, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useTextMetrics';

function getColorNames(variant, tone, isDisabled) {
  const isFlat = variant === 'text';
  if (isDisabled) return { content: 'textTertiary', container: isFlat ? undefined : 'surfaceVariant' };

  const toneColor = tone === 'info' ? 'primary' : TONES[tone].text;
  return {
    primary: { content: 'onPrimary', container: toneColor },
    secondary: { content: toneColor, container: 'surface', border: 'outline' },
    tonal: { content: TONES[tone].text, container: TONES[tone].container },
    text: { content: toneColor },
  }[variant];
}

/**
 * @param {'primary' | 'secondary' | 'tonal' | 'text'} [props.variant]
 * @param {'info' | 'error' | 'success' | 'warning' | 'neutral'} [props.tone]
 * @param {'large' | 'small' | 'pill'} [props.size] `small` suits rows, `pill` suits headers.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {boolean} [props.fill] Shares the width of a `Row` with its siblings.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  tone = 'info',
  size = 'large',
  loading = false,
  disabled = false,
  fill = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { content, container, border } = getColorNames(variant, tone, disabled);
  const isLarge = size === 'large';
  const fillStyle = useIsCompact() ? styles.fillByLabel : styles.fill;

  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        styles[size],
        fill && fillStyle,
        { backgroundColor: colors[container] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {loading ? <ActivityIndicator size="small" color={colors[content]} aria-hidden /> : null}
      {icon && !loading ? <Icon name={icon} size={isLarge ? 22 : 18} color={content} /> : null}
      <Text variant={isLarge ? 'button' : 'secondaryStrong'} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A text action such as "See all". Its 48 target overlaps its neighbours, so it adds no height.
 *
 * @param {boolean} [props.inline] For one under text of its own colour: underlined, and aligned left.
 */
export function LinkButton({ label, icon, color = 'primary', inline = false, disabled = false, style, ...props }) {
  const contentColor = disabled ? 'textTertiary' : color;

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.link, inline && styles.inlineLink, pressed && styles.linkPressed, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={20} color={contentColor} /> : null}
      <View style={styles.label}>
        <Text variant="secondaryStrong" color={contentColor} style={inline && styles.underlined}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  large: { minHeight: sizes.control, borderRadius: radius.card, paddingHorizontal: spacing.md },
  small: { minHeight: sizes.target, borderRadius: radius.field },
  pill: { minHeight: sizes.target, borderRadius: radius.pill },
  fill: { flex: 1, alignSelf: 'stretch' },
  fillByLabel: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    minHeight: sizes.target,
    minWidth: sizes.target,
    marginVertical: -14,
  },
  inlineLink: { justifyContent: 'flex-start' },
  underlined: { textDecorationLine: 'underline' },
  linkPressed: { opacity: 0.6 },
});
