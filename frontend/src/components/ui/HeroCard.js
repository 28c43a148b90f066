import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsCompact } from './useTextMetrics';

const ROAD_PATH = 'M130 22C70 36 34 56 36 80s70 46 66 84c-3 26-44 44-44 76s44 50 90 62';

function RoadDrawing() {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();

  return (
    <View style={[styles.road, isCompact && styles.compactRoad]} aria-hidden>
      <Svg width={104} height={330} viewBox="0 0 104 330" fill="none">
        <Path d={ROAD_PATH} stroke={colors.night} strokeOpacity={0.16} strokeWidth={40} />
        <Path
          d={ROAD_PATH}
          stroke={colors.onGradient}
          strokeOpacity={0.24}
          strokeWidth={2}
          strokeDasharray="8 9"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/**
 * The screen's one gradient, which holds its main number. Every part is optional.
 *
 * @param {React.ReactNode} [props.trailing] A `HeroChip` or `Badge` beside the label.
 * @param {[string, string]} [props.gradient] Colour values that replace the brand gradient.
 */
export function HeroCard({ label, value, caption, trailing, gradient, showRoad = true, style, children }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <LinearGradient
      colors={gradient ?? [colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.card, style]}
    >
      {showRoad ? <RoadDrawing /> : null}
      {label || value ? (
        <Column gap="xs">
          <Row justify="space-between" gap="sm" style={styles.heading}>
            <Text variant="label" color="onGradientSecondary">
              {label}
            </Text>
            {trailing}
          </Row>
          <Text variant="hero" color="onGradient">
            {value}
          </Text>
          {caption ? (
            <Text variant="secondary" color="onGradientSecondary">
              {caption}
            </Text>
          ) : null}
        </Column>
      ) : null}
      {children}
    </LinearGradient>
  );
}

/** A dark pill on a `HeroCard`. */
export function HeroChip({ icon, children }) {
  const styles = useStyles();

  return (
    <Row gap="xs" style={styles.chip}>
      {icon ? <Icon name={icon} size={15} color="onGradient" /> : null}
      <Text variant="captionStrong" color="onGradient" style={styles.chipText}>
        {children}
      </Text>
    </Row>
  );
}

/** The dark strip at the foot of a `HeroCard`, usually around a `StatRow`. */
export function HeroPanel({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.panel, style]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radius.hero, padding: spacing.lg, gap: spacing.md, overflow: 'hidden' },
  road: { position: 'absolute', top: 14, right: 0, pointerEvents: 'none' },
  compactRoad: { right: -24 },
  // A chip that does not fit goes above the label, which stays next to its value.
  heading: { flexWrap: 'wrap-reverse', rowGap: spacing.sm },
  chip: {
    backgroundColor: colors.gradientChip,
    borderRadius: radius.card,
    paddingHorizontal: 10,
    paddingVertical: 6,
    maxWidth: '100%',
  },
  chipText: { flexShrink: 1 },
  panel: { backgroundColor: colors.gradientChip, borderRadius: radius.field, padding: spacing.md },
}));
