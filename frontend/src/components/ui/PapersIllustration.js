import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { lightColors } from '../../theme/colors';

const SIGNATURE_PATH = 'M0 6c3-9 6-9 4-1 3-6 4 3 7-2 2 4 5 0 9-2';

/** An invoice between a rate confirmation and a bill of lading. Paper stays light in dark mode. */
export function PapersIllustration() {
  const { colors } = useTheme();
  const sheet = { fill: colors.paper, stroke: colors.paperLine, rx: 6 };
  const lines = { stroke: colors.paperLine, strokeWidth: 2, strokeLinecap: 'round' };
  const signature = { d: SIGNATURE_PATH, stroke: lightColors.accent, strokeWidth: 1.4, strokeLinecap: 'round' };

  return (
    <View aria-hidden>
      <Svg width={176} height={120} viewBox="0 0 176 120" fill="none">
        <Circle cx={88} cy={60} r={58} fill={colors.primaryContainer} />
        <G transform="translate(8 34) rotate(-12)">
          <Rect width={58} height={74} {...sheet} />
          <Circle cx={12} cy={13} r={4} fill={lightColors.successDot} />
          <Path d="M21 13h22" {...lines} stroke={lightColors.textSecondary} strokeWidth={3} />
          <Path d="M9 25h38M9 31h38M9 37h28M9 64h12" {...lines} />
          <Rect x={8} y={44} width={42} height={10} rx={3} fill={lightColors.successContainer} />
          <Path {...signature} transform="translate(27 60)" />
        </G>
        <G transform="translate(111 22) rotate(12)">
          <Rect width={58} height={74} {...sheet} />
          <Path d="M38 8v9M42 8v9M45 8v9M50 8v9" stroke={lightColors.textSecondary} strokeWidth={1.5} />
          <Path d="M10 23h41v30H10zM10 33h41M10 43h41M36 23v30" stroke={colors.paperLine} />
          <Path {...signature} transform="translate(29 60)" />
        </G>
        <G transform="translate(54 14)">
          <Rect width={68} height={88} {...sheet} />
          <Rect x={8} y={8} width={52} height={11} rx={3} fill={lightColors.primary} />
          <Path d="M9 27h24M9 33h15M9 45h26M49 45h10M9 53h21M49 53h10M9 61h24M49 61h10" {...lines} />
          <Rect x={8} y={69} width={52} height={11} rx={3} fill={lightColors.primaryContainer} />
          <Path d="M44 74.5h11" {...lines} stroke={lightColors.primary} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}
