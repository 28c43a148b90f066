import { StyleSheet, Text as NativeText } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme } from '../../theme';

const SECONDARY_VARIANTS = ['secondary', 'mono', 'caption', 'label'];
const UNSCALED_VARIANTS = ['hero', 'display'];
/** A hero figure shrinks rather than wraps. */
const HERO_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

/**
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] Name of a colour token. Small variants default to `textSecondary`.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({ variant = 'body', color, align, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={UNSCALED_VARIANTS.includes(variant) ? 1 : MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...(variant === 'hero' && HERO_PROPS)}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
