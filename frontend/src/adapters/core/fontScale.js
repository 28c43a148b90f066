import { Dimensions } from 'react-native';

/** The text size that the user chose in the phone's settings, as a factor. */
export const fontScale = {
  getFactor: () => Dimensions.get('window').fontScale,

  /** Returns the unsubscribe function. */
  subscribe(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
