import NetInfo from '@react-native-community/netinfo';

export const connectivity = {
  /** Calls `onChange(isOnline)` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(onChange) {
    // The default reachability check polls a Google host, and a server outage is not being offline.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while unknown; requests are attempted then.
    return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  },
};
