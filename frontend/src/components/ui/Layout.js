import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../theme';
import { useFontScale } from './useTextMetrics';

/** Children side by side, centred vertically. `gap` is a key of `spacing`. */
export function Row({ gap = 'md', align = 'center', justify, wrap = false, style, ...props }) {
  const layout = { columnGap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, wrap && styles.wrap, style]} {...props} />;
}

/** Children top to bottom. `fill` takes the free width of a `Row`. `gap` is a key of `spacing`. */
export function Column({ gap, align, fill = false, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

/** Centres an icon on the first line of the text of `variant` beside it, at any font scale. */
export function FirstLine({ variant = 'secondary', children }) {
  const height = typography[variant].lineHeight * useFontScale();
  return <View style={[styles.firstLine, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
  firstLine: { justifyContent: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
