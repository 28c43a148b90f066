import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { formatCity } from '../utils/fuelRoutes';

const MAX_RECENT_CITY_COUNT = 6;

/** Each city is `{ name, state, lat, lng }`. */
const INITIAL_STATE = {
  /** Null for the phone's position. */
  originCity: null,
  destination: null,
  viaCity: null,
  /** The name of the chosen alternative; null for the best route. */
  routeName: null,
  recentCities: [],
  sortOrder: 'price',
  amenities: [],
  /** The share of the tank that is full. */
  fuelLevel: 0.25,
};

/** The trip and the choices of the Fuel tab. They survive a restart, but not a sign-out. */
export const useFuelTripStore = create(
  persist(() => INITIAL_STATE, { name: 'fuel-trip', storage: createJSONStorage(() => AsyncStorage) }),
);

export const resetFuelTrip = () => useFuelTripStore.setState(INITIAL_STATE);

/**
 * @param {'originCity' | 'viaCity' | 'destination'} waypoint
 * @param {object | null} city
 */
export function setTripCity(waypoint, city) {
  const { recentCities } = useFuelTripStore.getState();
  const otherCities = recentCities.filter((recentCity) => !city || formatCity(recentCity) !== formatCity(city));
  useFuelTripStore.setState({
    [waypoint]: city,
    routeName: null,
    recentCities: [city, ...otherCities].filter(Boolean).slice(0, MAX_RECENT_CITY_COUNT),
  });
}

export function clearRoute() {
  useFuelTripStore.setState({ destination: null, viaCity: null, routeName: null });
}

export function toggleAmenity(amenity) {
  useFuelTripStore.setState(({ amenities }) => ({
    amenities: amenities.includes(amenity) ? amenities.filter((other) => other !== amenity) : [...amenities, amenity],
  }));
}

export const clearAmenities = () => useFuelTripStore.setState({ amenities: [] });
export const selectRoute = (routeName) => useFuelTripStore.setState({ routeName });
export const setSortOrder = (sortOrder) => useFuelTripStore.setState({ sortOrder });
export const setFuelLevel = (fuelLevel) => useFuelTripStore.setState({ fuelLevel });
