import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/**
 * Returns a hook that gives the style sheet for the current theme.
 *
 * @example
 * const useStyles = createStyles((colors) => ({ card: { backgroundColor: colors.surface } }));
 */
export function createStyles(defineStyles) {
  const sheetsByScheme = {};

  return function useStyles() {
    const { colors, dark } = useTheme();
    return getSheet(sheetsByScheme, dark ? 'dark' : 'light', () => defineStyles(colors));
  };
}

function getSheet(sheetsByScheme, scheme, defineStyles) {
  sheetsByScheme[scheme] ??= StyleSheet.create(defineStyles());
  return sheetsByScheme[scheme];
}
