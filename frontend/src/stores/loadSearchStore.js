import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Null means any. */
const NO_FILTERS = {
  equipment: null,
  minRatePerMileCents: null,
  radiusMiles: null,
  /** A state's name, or "City, ST". */
  destination: null,
  factorableOnly: false,
  savedOnly: false,
};

const INITIAL_STATE = {
  /** `{ name, state, lat, lng }`, or null for the phone's position. */
  originCity: null,
  filters: { ...NO_FILTERS, radiusMiles: 250 },
};

/** The search of the Loads tab. It survives a restart, but not a sign-out. */
export const useLoadSearchStore = create(
  persist(() => INITIAL_STATE, { name: 'load-search', storage: createJSONStorage(() => AsyncStorage) }),
);

export const resetLoadSearch = () => useLoadSearchStore.setState(INITIAL_STATE);

/** Saved loads ignore the other filters, so setting any other filter leaves them. */
export function setLoadFilter(name, value) {
  useLoadSearchStore.setState(({ filters }) => ({ filters: { ...filters, savedOnly: false, [name]: value } }));
}

export const clearLoadFilters = () => useLoadSearchStore.setState({ filters: NO_FILTERS });
export const setLoadOrigin = (originCity) => useLoadSearchStore.setState({ originCity });
