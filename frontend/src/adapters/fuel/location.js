import * as Location from 'expo-location';
import { AppState } from 'react-native';

const MAX_CACHED_POSITION_AGE_MS = 5 * 60 * 1000;
const POSITION_TIMEOUT_MS = 15_000;
const WATCH_INTERVAL_METERS = 250;
// Closing Android's "turn on location" dialog resumes the app, which reads the position and would reopen it.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

const toCoordinate = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

/** expo-location has no timeout of its own, and waits as long as the phone has no fix. */
function requestPosition() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS, new Error(`No position within ${POSITION_TIMEOUT_MS} ms`));
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  async getPermission() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  /** Shows the system's prompt where the system still allows it. Android then offers to turn location on, if it is off. */
  async requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    // If the user declines, `getPosition` rejects.
    if (status === 'granted') await Location.enableNetworkProviderAsync().catch(() => {});
    return status;
  },

  /** Rejects when location services are off or the phone gets no fix. */
  async getPosition() {
    const cachedPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
    return toCoordinate(cachedPosition ?? (await requestPosition()));
  },

  /** Resolves to a function that stops watching. */
  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(
      { ...POSITION_OPTIONS, distanceInterval: WATCH_INTERVAL_METERS },
      (position) => onPosition(toCoordinate(position)),
    );
    return () => subscription.remove();
  },

  /** Settings can change only while the app is away. Returns a function that unsubscribes. */
  subscribeToSettings(onPossibleChange) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onPossibleChange());
    return () => subscription.remove();
  },
};
