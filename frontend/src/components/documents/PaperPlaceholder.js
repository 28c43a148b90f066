import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

const LINES = [
  { y: 32, width: 61 },
  { y: 43, width: 61 },
  { y: 54, width: 42 },
  { y: 72, width: 61 },
  { y: 83, width: 30 },
];

/** A drawn sheet of paper that fills its parent, for a page with no image. */
export function PaperPlaceholder() {
  const { colors } = useTheme();

  return (
    <Svg viewBox="0 0 85 110" width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Rect width={85} height={110} rx={3} fill={colors.paper} />
      <Rect x={12} y={14} width={34} height={6} rx={3} fill={colors.outline} />
      {LINES.map(({ y, width }) => (
        <Rect key={y} x={12} y={y} width={width} height={4} rx={2} fill={colors.paperLine} />
      ))}
    </Svg>
  );
}
