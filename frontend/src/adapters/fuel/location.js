import * as Location from 'expo-location';
import { AppState } from 'react-native';

const MAX_CACHED_POSITION_AGE_MS = 5 * 60 * 1000;
const POSITION_TIMEOUT_MS = 15_000;
const WATCH_INTERVAL_METERS = 250;

const toCoordinate = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

/** expo-location has no timeout of its own, and waits as long as the phone has no fix. */
function requestPosition() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS, new Error(`No position within ${POSITION_TIMEOUT_MS} ms`));
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  async getPermission() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  /** Shows the system's prompt where the system still allows it. */
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  /** Rejects when location services are off or the phone gets no fix. */
  async getPosition() {
    const cachedPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
    return toCoordinate(cachedPosition ?? (await requestPosition()));
  },

  /** Resolves to a function that stops watching. */
  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: WATCH_INTERVAL_METERS,
        mayShowUserSettingsDialog: false,
      },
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
