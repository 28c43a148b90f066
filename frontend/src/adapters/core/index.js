import { StatusBar } from 'expo-status-bar';
import { RefreshControl } from 'react-native';

import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { fontScale } from './fontScale';
import { haptics } from './haptics';
import { linking } from './linking';
import { secureStorage } from './secureStorage';
import { webBrowser } from './webBrowser';

export const coreAdapters = {
  connectivity,
  DatePicker,
  fontScale,
  haptics,
  linking,
  RefreshControl,
  secureStorage,
  StatusBar,
  webBrowser,
};
