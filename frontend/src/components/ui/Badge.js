import { StyleSheet, View } from 'react-native';

import { radius, spacing, TONES, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status pill. It starts with a dot, unless it has an `icon` or `showDot` is false. */
export function Badge({ label, tone = 'neutral', icon, showDot = true, style }) {
  const { colors } = useTheme();
  const { text, container, dot } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }, style]}>
      {icon ? <Icon name={icon} size={14} color={text} /> : null}
      {!icon && showDot ? <View style={[styles.dot, { backgroundColor: colors[dot] }]} /> : null}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
