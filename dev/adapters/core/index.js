import { useEffect } from 'react';

import { recordHandOff, usePhoneStore } from '../../preview/phoneStore';
import { FakeDatePicker } from './FakeDatePicker';

function createFakeConnectivity() {
  return {
    subscribe(onChange) {
      const reportState = () => onChange(navigator.onLine && !usePhoneStore.getState().isAirplaneMode);
      const listeners = new AbortController();
      window.addEventListener('online', reportState, { signal: listeners.signal });
      window.addEventListener('offline', reportState, { signal: listeners.signal });
      const unsubscribe = usePhoneStore.subscribe(reportState);
      reportState();

      return () => {
        listeners.abort();
        unsubscribe();
      };
    },
  };
}

function createFakeSecureStorage() {
  const getKey = (key) => `preview.secure.${key}`;

  return {
    getItem: async (key) => localStorage.getItem(getKey(key)),
    setItem: async (key, value) => localStorage.setItem(getKey(key), value),
    removeItem: async (key) => localStorage.removeItem(getKey(key)),
  };
}

function createFakeLinking() {
  return {
    openUrl: async (url) => recordHandOff('url', url),
    openSettings: async () => recordHandOff('settings', 'Milecairn'),
    dialNumber: async (phoneNumber) => recordHandOff('call', phoneNumber),
  };
}

function createFakeWebBrowser() {
  return {
    async openPage(url) {
      recordHandOff('browser', url);
      window.open(url, '_blank', 'popup,width=420,height=820');
    },
  };
}

function createFakeHaptics() {
  const skipFeedback = async () => {};
  return { notifySuccess: skipFeedback, notifyError: skipFeedback, notifySelection: skipFeedback };
}

/** A browser has no pull gesture. react-native-web's control repeats the list's style, which undoes `inverted`. */
function FakeRefreshControl({ children }) {
  return children;
}

function FakeStatusBar({ style }) {
  useEffect(() => {
    usePhoneStore.setState({ statusBarStyle: style });
  }, [style]);

  return null;
}

export function createFakeCoreAdapters() {
  return {
    connectivity: createFakeConnectivity(),
    DatePicker: FakeDatePicker,
    fontScale: { getFactor: () => usePhoneStore.getState().fontScale, subscribe: usePhoneStore.subscribe },
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    RefreshControl: FakeRefreshControl,
    secureStorage: createFakeSecureStorage(),
    StatusBar: FakeStatusBar,
    webBrowser: createFakeWebBrowser(),
  };
}
