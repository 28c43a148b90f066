import { View } from 'react-native';

import { createStyles, radius, useTheme } from '../../theme';

/** `progress` runs from 0 to 1. `color` is the name of a colour token. */
export function ProgressBar({ progress, label, color = 'primary', style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill },
}));
