import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** Where the simulated phone can be. Dodge City starts the demo lane, and Anchorage is off the highway graph. */
export const PLACES = {
  'Des Moines, IA': { lat: 41.6005, lng: -93.6091 },
  'Omaha, NE': { lat: 41.2563, lng: -95.9404 },
  'Dodge City, KS': { lat: 37.7528, lng: -100.0171 },
  'Dallas, TX': { lat: 32.7831, lng: -96.8067 },
  'Los Angeles, CA': { lat: 34.0522, lng: -118.2437 },
  'Anchorage, AK': { lat: 61.2181, lng: -149.9003 },
};

/** `access` is granted, denied or noFix, and `placeName` a key of `PLACES`. */
export const useFakeLocationStore = create(
  persist(() => ({ access: 'granted', placeName: 'Des Moines, IA', hasMapTiles: true }), { name: 'preview.location' }),
);

export function createFakeLocation() {
  const { getState, setState, subscribe } = useFakeLocationStore;
  const getPermission = async () => (getState().access === 'denied' ? 'denied' : 'granted');
  window.preview = { ...window.preview, setLocation: (changes) => setState(changes) };

  return {
    getPermission,
    requestPermission: getPermission,
    async getPosition() {
      if (getState().access !== 'granted') throw new Error('The simulated phone has no position');
      return PLACES[getState().placeName];
    },
    watchPosition: async (onPosition) =>
      subscribe(({ access, placeName }) => access === 'granted' && onPosition(PLACES[placeName])),
    subscribeToSettings: (onPossibleChange) =>
      subscribe((state, previousState) => state.access !== previousState.access && onPossibleChange()),
  };
}
