import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferencesStore } from '../stores/preferencesStore';
import { darkTheme, lightTheme } from './themes';

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;

  return <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>{children}</PaperProvider>;
}
