import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

import { navigationRef } from '../navigation/navigationRef';
import { useTheme } from '../theme';
import { ConfirmDialogHost, ToastHost } from './ui';

/** Navigation, gestures, the keyboard, and the hosts of sheets, dialogs and toasts. */
export function UiProvider({ children }) {
  const theme = useTheme();

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <NavigationContainer ref={navigationRef} theme={theme.navigation}>
          <Portal.Host>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <ConfirmDialogHost />
          </Portal.Host>
          <ToastHost />
        </NavigationContainer>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
