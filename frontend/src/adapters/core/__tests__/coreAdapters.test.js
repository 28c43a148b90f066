import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { AppState, Linking } from 'react-native';

import { connectivity } from '../connectivity';
import { haptics } from '../haptics';
import { linking } from '../linking';
import { secureStorage } from '../secureStorage';
import { webBrowser } from '../webBrowser';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-haptics');
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');

describe('connectivity', () => {
  it.each([
    [{ isConnected: false }, false],
    [{ isConnected: null }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
  ])('reports %j as %p', (state, expected) => {
    const onChange = jest.fn();
    connectivity.subscribe(onChange);

    NetInfo.addEventListener.mock.calls[0][0](state);

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it('reads the state again when the app returns to the foreground', () => {
    connectivity.subscribe(jest.fn());

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });

  it("turns off NetInfo's reachability requests", () => {
    connectivity.subscribe(jest.fn());

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });
});

it('stores a secret so that it stays on this device', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('ignores a device without haptics', async () => {
  Haptics.notificationAsync.mockRejectedValue(new Error('unavailable'));

  await expect(haptics.notifySuccess()).resolves.toBeUndefined();
});

it('dials only the digits of a formatted number', async () => {
  await linking.dialNumber('+1 (402) 555-0142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+14025550142');
});

it('opens a page in the in-app browser', async () => {
  await webBrowser.openPage('https://api.carrier.example/bank');

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://api.carrier.example/bank', expect.anything());
});
