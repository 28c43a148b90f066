import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { installAdapters } from '../adapters/registry';
import { createTestAdapters } from './createTestAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// The real icon loads its font and then updates, after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('sonner-native', () => ({ toast: { success: jest.fn(), error: jest.fn() }, Toaster: () => null }));
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

// The test renderer has no layout, and FlashList draws no rows without one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(844),
    measureFirstChildLayout: createLayout(844),
    measureItemLayout: createLayout(64),
  };
});

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  onlineManager.setOnline(true);
  installAdapters(createTestAdapters());
  await AsyncStorage.clear();
});
