import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const OMAHA_FIX = { coords: { latitude: 41.26, longitude: -95.94 } };
const OMAHA = { lat: 41.26, lng: -95.94 };

afterEach(() => jest.useRealTimers());

it('reads the permission without prompting', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await location.getPermission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the answer to the prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await location.requestPermission()).toBe('denied');
});

it('reports a granted permission although the user declines to turn location on', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied device settings'));

  expect(await location.requestPermission()).toBe('granted');
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});

it('uses a recent position without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(OMAHA_FIX);
  expect(await location.getPosition()).toEqual(OMAHA);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('waits for a fix when there is no recent position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(OMAHA_FIX);
  expect(await location.getPosition()).toEqual(OMAHA);
});

it('opens no settings dialog while it reads the position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(OMAHA_FIX);

  await location.getPosition();

  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('rejects when no fix arrives within the timeout', async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const rejection = expect(location.getPosition()).rejects.toThrow('No position within 15000 ms');
  await jest.advanceTimersByTimeAsync(15_000);

  await rejection;
});

it('reports each position until the watch is stopped', async () => {
  const subscription = { remove: jest.fn() };
  const onPosition = jest.fn();
  Location.watchPositionAsync.mockResolvedValue(subscription);

  const stopWatching = await location.watchPosition(onPosition);
  Location.watchPositionAsync.mock.calls[0][1](OMAHA_FIX);
  stopWatching();

  expect(onPosition).toHaveBeenCalledWith(OMAHA);
  expect(subscription.remove).toHaveBeenCalled();
});

it('reports a possible change of settings only on the return to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const onPossibleChange = jest.fn();
  location.subscribeToSettings(onPossibleChange);

  ['background', 'active'].forEach((state) => addEventListener.mock.calls[0][1](state));

  expect(onPossibleChange).toHaveBeenCalledTimes(1);
});
