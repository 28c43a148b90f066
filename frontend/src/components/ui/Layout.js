import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Children side by side, centred vertically. `gap` is a key of `spacing`. */
export function Row({ gap = 'md', align = 'center', justify, wrap = false, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, wrap && styles.wrap, style]} {...props} />;
}

/** Children top to bottom. `fill` takes the free width of a `Row`. `gap` is a key of `spacing`. */
export function Column({ gap, align, fill = false, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
  fill: { flex: 1, minWidth: 0 },
});
