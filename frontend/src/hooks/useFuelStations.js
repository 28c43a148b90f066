import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getFuelPlan, listStations } from '../services/fuelStationService';
import { listRoutes } from '../services/geoService';
import { useFuelTripStore } from '../stores/fuelTripStore';
import { filterByAmenities, rateStations, sortStations } from '../utils/fuelPrices';
import { findRouteIndex, formatCity, nameRoutes } from '../utils/fuelRoutes';
import { estimateDistanceMiles } from '../utils/mapGeometry';
import { useNow } from './useNow';

const REFETCH_DISTANCE_MILES = 1;
const MINUTE_MS = 60_000;

/**
 * @typedef {object} FuelSearch
 * @property {import('../services/fuelStationService').TripParams} params What the stations were requested with.
 * @property {object[]} routes Empty without a destination, or when no highway leads there.
 * @property {object[]} stations
 */

/** @returns {Promise<FuelSearch>} */
async function searchTrip({ lat, lng }, { destination, viaCity }, routeName) {
  const tripParams = destination ? { lat, lng, destination, viaCity } : { lat, lng };
  const routes = destination ? nameRoutes(await listRoutes(tripParams)) : [];
  const params = routes.length > 0 ? { ...tripParams, routeIndex: findRouteIndex(routes, routeName) } : { lat, lng };
  return { params, routes, stations: await listStations(params) };
}

/**
 * The routes and stations of the stored trip. The phone's `position` is not part of the query key,
 * so that the last result still shows after the truck has driven out of signal.
 */
export function useFuelSearch(position) {
  const { originCity, destination, viaCity, routeName } = useFuelTripStore();
  const origin = originCity ?? position;
  const trip = {
    origin: originCity ? formatCity(originCity) : undefined,
    destination: destination ? formatCity(destination) : undefined,
    viaCity: destination && viaCity ? formatCity(viaCity) : undefined,
  };
  const tripKey = JSON.stringify(trip);

  const query = useQuery({
    queryKey: ['fuelStations', 'search', tripKey, routeName],
    queryFn: () => searchTrip(origin, trip, routeName),
    enabled: Boolean(origin),
    // While an alternative loads, the routes of the same trip stay on the map.
    placeholderData: (search, previousQuery) => (previousQuery?.queryKey[2] === tripKey ? search : undefined),
  });

  const { refetch } = query;
  const searchedFrom = query.data?.params;
  useEffect(() => {
    if (origin && searchedFrom && estimateDistanceMiles(origin, searchedFrom) > REFETCH_DISTANCE_MILES) {
      refetch({ cancelRefetch: false });
    }
  }, [origin, searchedFrom, refetch]);

  return query;
}

/** `stations` as the map and the list show them: filtered, rated on their price scale, and sorted. */
export function useRatedStations(stations) {
  const { amenities, sortOrder } = useFuelTripStore();
  const nowMs = Math.floor(useNow() / MINUTE_MS) * MINUTE_MS;

  return useMemo(() => {
    const rated = rateStations(stations ?? [], nowMs);
    return {
      scale: rated.scale,
      stations: sortStations(filterByAmenities(rated.stations, amenities), sortOrder),
      nowMs,
    };
  }, [stations, amenities, sortOrder, nowMs]);
}

/** The plan for the trip of `params`, from a `FuelSearch`. It waits until `truck` has loaded. */
export function useFuelPlan(params, truck) {
  const fuelLevel = useFuelTripStore((state) => state.fuelLevel);
  const startGallons = truck ? Math.round(truck.tankGallons * fuelLevel) : undefined;
  const planParams = { ...params, fuelGallons: startGallons };

  const query = useQuery({
    // The server reads the truck's figures itself; they are in the key so that a change refetches.
    queryKey: ['fuelStations', 'plan', planParams, truck],
    queryFn: () => getFuelPlan(planParams),
    enabled: Boolean(truck),
  });
  return { query, startGallons };
}
