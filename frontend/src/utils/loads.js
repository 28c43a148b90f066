import { STATE_NAMES } from '../constants/loads';
import { divideRoundingHalfUp } from './money';

const MIN_STATE_PREFIX_LENGTH = 2;

/** Fuel and other costs for one mile, from a load's `estimate`. */
export function calculateCostPerMileCents({ fuelCents, otherCostCents, totalMiles }) {
  return divideRoundingHalfUp(fuelCents + otherCostCents, totalMiles);
}

export const isProfitable = (load) => load.estimate.profitCents > 0;

export function findStateNames(text) {
  const prefix = text.trim().toLowerCase();
  if (prefix.length < MIN_STATE_PREFIX_LENGTH) return [];
  return STATE_NAMES.filter((name) => name.toLowerCase().startsWith(prefix));
}

/** The filters that the list applies: saved loads are listed whatever the others say. */
export const getActiveFilters = (filters) => (filters.savedOnly ? { savedOnly: true } : filters);
