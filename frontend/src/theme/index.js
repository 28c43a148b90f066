export { useTheme } from 'react-native-paper';

export { TONES } from './colors';
export { createStyles } from './createStyles';
export { radius, sizes, spacing } from './metrics';
export { fonts, MAX_FONT_SCALE, typography } from './typography';
