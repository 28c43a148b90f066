import { Text as SvgText } from 'react-native-svg';

import { fonts, useTheme } from '../../theme';

export const LABEL_FONT_SIZE = 12;

/** Text inside a chart's `Svg`. */
export function ChartLabel({ isStrong = false, textAnchor = 'middle', ...props }) {
  const { colors } = useTheme();

  return (
    <SvgText
      fontSize={LABEL_FONT_SIZE}
      fontFamily={isStrong ? fonts.semibold : fonts.regular}
      fill={isStrong ? colors.text : colors.textSecondary}
      textAnchor={textAnchor}
      {...props}
    />
  );
}
