import { useKeyboardState } from 'react-native-keyboard-controller';

/** 0 while the keyboard is closed. */
export function useKeyboardHeight() {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
