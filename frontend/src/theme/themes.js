import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fonts } from './typography';

// Each font file is one weight; a numeric fontWeight would make Android fall back to Roboto.
const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    fonts: configureFonts({ config: createFont(fonts.regular) }),
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.divider,
      backdrop: colors.scrim,
    },
    navigation: {
      dark: paperTheme.dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.errorDot,
      },
      fonts: {
        regular: createFont(fonts.regular),
        medium: createFont(fonts.semibold),
        bold: createFont(fonts.display),
        heavy: createFont(fonts.display),
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
