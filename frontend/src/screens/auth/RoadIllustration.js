import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const MOUNTAINS_PATH = 'M0 66l44-24 34 16 52-36 58 44 30-10 50 26 50-12 38-24 34 18v166H0z';

/** A road that winds through hills toward the sun. It fills the foot of its parent. */
export function RoadIllustration() {
  const { colors } = useTheme();

  return (
    <View style={styles.frame} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 390 230" preserveAspectRatio="xMidYMin slice" fill="none">
        <Circle cx={284} cy={62} r={56} fill={colors.onGradient} fillOpacity={0.09} />
        <Circle cx={284} cy={62} r={34} fill={colors.highlight} />
        <Path d={MOUNTAINS_PATH} fill={colors.gradientEnd} />
        <Path d={MOUNTAINS_PATH} fill={colors.gradientStart} fillOpacity={0.7} />
        <Path d="M0 96c70-20 130-16 190-4s130 6 200-14v152H0z" fill={colors.gradientStart} />
        <Path d="M0 136c80-22 150-14 220-14s120-4 170 12v96H0z" fill={colors.gradientChip} />
        <Path
          d="M258 98c-50 3-96 8-97 30s10 30-40 50L10 232h366c-30-14-56-32-76-52-30-30-96-44-100-60-3-14 24-18 58-22z"
          fill={colors.night}
        />
        <Path
          d="M216 102c-32 4-54 10-55 26-1 22 10 30-40 50L10 232M376 232c-30-14-56-32-76-52-30-30-96-44-100-60-1-6 3-10 12-13"
          stroke={colors.chartMuted}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path d="M208 105l-9 3M188 114l-4 6" stroke={colors.highlight} strokeWidth={2} />
        <Path d="M186 127l8 8" stroke={colors.highlight} strokeWidth={3.5} />
        <Path d="M201 142l8 10" stroke={colors.highlight} strokeWidth={5} />
        <Path d="M207 160h8l-1 12h-9zM201 181h10l-6 15h-12z" fill={colors.highlight} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '100%', maxHeight: 230 },
});
