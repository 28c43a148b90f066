import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const connectivity = {
  /** Calls `onChange(isOnline)` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(onChange) {
    // The default reachability check polls a Google host, and a server outage is not being offline.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while unknown; requests are attempted then.
    const unsubscribe = NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
    // iOS reports no change that happened in the background, and an app that thinks it is offline sends nothing.
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && NetInfo.refresh(),
    );

    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
