import { decode } from '@googlemaps/polyline-codec';

import { formatInteger } from './money';
import { formatCityAndState, joinParts } from './text';

export const formatCity = ({ name, state }) => formatCityAndState({ city: name, state });

/**
 * Gives each route a `name`: its longest highway that names no better route, or else its two longest.
 * The name identifies the driver's choice while the order of the routes changes along the trip.
 */
export function nameRoutes(routes) {
  const usedNames = [];
  return routes.map((route) => {
    const candidates = [...route.highwayNames, route.highwayNames.slice(0, 2).join('/')];
    const name = candidates.find((candidate) => !usedNames.includes(candidate)) ?? `#${usedNames.length + 1}`;
    usedNames.push(name);
    return { ...route, name };
  });
}

/** The index of the route named `routeName`. The best route stands in for one that is no longer offered. */
export function findRouteIndex(routes, routeName) {
  return Math.max(
    0,
    routes.findIndex((route) => route.name === routeName),
  );
}

export function decodeRouteLine(polyline) {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** Tenths matter only for short distances: 0.4 gives "0.4", and 1286.3 "1,286". */
export function formatMiles(miles) {
  return miles < 10 ? String(Math.round(miles * 10) / 10) : formatInteger(Math.round(miles));
}

/** "286 mi ahead · 0.4 mi off" on a route, and otherwise "12 mi away". */
export function formatStationDistance({ distanceMiles, offRouteMiles, isLocationApproximate }, t) {
  const format = (miles) => `${isLocationApproximate ? '~' : ''}${formatMiles(miles)}`;
  if (offRouteMiles === null) return t('fuel.station.away', { miles: format(distanceMiles) });
  return joinParts(
    t('fuel.station.ahead', { miles: format(distanceMiles) }),
    offRouteMiles === 0 && !isLocationApproximate
      ? t('fuel.station.onRoute')
      : t('fuel.station.offRoute', { miles: format(offRouteMiles) }),
  );
}
