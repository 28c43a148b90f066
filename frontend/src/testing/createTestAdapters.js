import { RefreshControl } from 'react-native';

const createAsyncSpies = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));

/** Spies for the core adapters. A test passes the other adapters that it needs as `overrides`. */
export function createTestAdapters(overrides) {
  const secureItems = new Map();

  return {
    connectivity: { subscribe: () => () => {} },
    DatePicker: () => null,
    fontScale: { getFactor: () => 1, subscribe: () => () => {} },
    haptics: createAsyncSpies('notifySuccess', 'notifyError', 'notifySelection'),
    linking: createAsyncSpies('openUrl', 'openSettings', 'dialNumber'),
    RefreshControl,
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
      removeItem: async (key) => secureItems.delete(key),
    },
    StatusBar: () => null,
    webBrowser: createAsyncSpies('openPage'),
    ...overrides,
  };
}
