import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../../components/ui';
import { PRICE_TIERS } from '../../../constants/fuel';
import { createStyles, radius, spacing, useTheme } from '../../../theme';

/** A price in a bubble whose tip is at the middle of its bottom edge. */
export function PriceBubble({ text, tier, isLarge }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tokens = PRICE_TIERS[tier];
  const [fill, border] = [colors[tokens.fill], colors[tokens.border]];

  return (
    <View style={styles.bubbleFrame}>
      <View style={[styles.bubble, isLarge && styles.largeBubble, { backgroundColor: fill, borderColor: border }]}>
        <Text variant={isLarge ? 'bodyStrong' : 'captionStrong'} color={tokens.text} maxFontSizeMultiplier={1}>
          {text}
        </Text>
      </View>
      <Svg width={12} height={8} style={styles.tip}>
        <Path d="M0 0 6 7 12 0" fill={fill} stroke={border} strokeWidth={1} />
      </Svg>
    </View>
  );
}

export function PriceDot({ tier, size }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, border } = PRICE_TIERS[tier];

  return (
    <View
      style={[styles.dot, { width: size, height: size, backgroundColor: colors[fill], borderColor: colors[border] }]}
    />
  );
}

export function ClusterCircle({ count }) {
  const styles = useStyles();

  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function PositionDot() {
  const styles = useStyles();

  return (
    <View style={[styles.halo, styles.positionHalo]}>
      <View style={styles.position} />
    </View>
  );
}

/** A city of the trip. */
export function WaypointRing({ isDestination }) {
  const styles = useStyles();
  return <View style={[styles.waypoint, isDestination && styles.destination]} />;
}

const useStyles = createStyles((colors) => ({
  bubbleFrame: { alignItems: 'center' },
  bubble: { paddingHorizontal: 7, paddingVertical: spacing.xs, borderRadius: 9, borderWidth: 1 },
  largeBubble: { paddingHorizontal: 10, borderRadius: radius.field },
  tip: { marginTop: -1 },
  dot: { borderRadius: radius.pill, borderWidth: 1.5 },
  halo: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.focusRing },
  cluster: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  positionHalo: { padding: spacing.sm },
  position: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  waypoint: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  destination: { borderColor: colors.text },
}));
