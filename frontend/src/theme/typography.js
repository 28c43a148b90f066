import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const fontFiles = { DMMono_500Medium, DMSans_700Bold, Inter_400Regular, Inter_600SemiBold };

export const MAX_FONT_SCALE = 2;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  display: 'DMSans_700Bold',
  mono: 'DMMono_500Medium',
};

const figures = { fontFamily: fonts.semibold, fontVariant: ['tabular-nums'] };

export const typography = {
  hero: { ...figures, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  total: { ...figures, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  amount: { ...figures, fontSize: 17, lineHeight: 24, letterSpacing: -0.3 },
  display: { fontFamily: fonts.display, fontSize: 40, lineHeight: 44, letterSpacing: -1 },
  headline: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  compactTitle: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
};
