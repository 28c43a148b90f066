const MAX_PRICE_AGE_MS = 24 * 60 * 60 * 1000;
const MILLS_PER_CENT = 10;
const MIN_MIDDLE_TIER_WIDTH_MILLS = 50;

/**
 * Card prices under `lowLimitMills` are low, and those from `highLimitMills` up are high.
 *
 * @typedef {{ lowLimitMills: number, highLimitMills: number }} PriceScale
 */

const isPriceStale = (station, nowMs) => nowMs - Date.parse(station.updatedAt) > MAX_PRICE_AGE_MS;

/** Splits fresh prices into thirds at whole cents. Returns null when there are none. */
function createPriceScale(pricesMills) {
  if (pricesMills.length === 0) return null;
  const sortedMills = [...pricesMills].sort((left, right) => left - right);
  const getLimitAfter = (share) => {
    const mills = sortedMills[Math.ceil(sortedMills.length * share) - 1];
    return (Math.floor(mills / MILLS_PER_CENT) + 1) * MILLS_PER_CENT;
  };
  const lowLimitMills = getLimitAfter(1 / 3);
  return { lowLimitMills, highLimitMills: Math.max(getLimitAfter(2 / 3), lowLimitMills + MIN_MIDDLE_TIER_WIDTH_MILLS) };
}

function getPriceTier(priceMills, scale) {
  if (priceMills < scale.lowLimitMills) return 'low';
  return priceMills < scale.highLimitMills ? 'middle' : 'high';
}

/**
 * Adds `tier` ('low', 'middle', 'high' or 'stale'), `isCheapest` and `savingMills` to
 * each station. A stale price is left out of the scale, and is never the cheapest.
 *
 * @returns {{ stations: object[], scale: PriceScale | null }}
 */
export function rateStations(stations, nowMs) {
  const freshPricesMills = stations
    .filter((station) => !isPriceStale(station, nowMs))
    .map((station) => station.cardDieselMills);
  const scale = createPriceScale(freshPricesMills);
  const lowestMills = Math.min(...freshPricesMills);

  return {
    scale,
    stations: stations.map((station) => {
      const isStale = isPriceStale(station, nowMs);
      return {
        ...station,
        tier: isStale ? 'stale' : getPriceTier(station.cardDieselMills, scale),
        isCheapest: !isStale && station.cardDieselMills === lowestMills,
        savingMills: station.dieselMills - station.cardDieselMills,
      };
    }),
  };
}

const compareByDistance = (left, right) => left.distanceMiles - right.distanceMiles;

/** Orders rated stations from the cheapest, with stale prices last. */
export function compareByPrice(left, right) {
  return (
    Number(left.tier === 'stale') - Number(right.tier === 'stale') ||
    left.cardDieselMills - right.cardDieselMills ||
    compareByDistance(left, right)
  );
}

/** @param {'price' | 'distance'} sortOrder */
export function sortStations(stations, sortOrder) {
  return [...stations].sort(sortOrder === 'price' ? compareByPrice : compareByDistance);
}

export function filterByAmenities(stations, amenities) {
  return stations.filter((station) => amenities.every((amenity) => station.amenities.includes(amenity)));
}

/** The whole cents that the card saves on `gallons`, rounded down so that it is never overstated. */
export function calculateSavingCents(station, gallons) {
  return Math.floor((station.savingMills * gallons) / MILLS_PER_CENT);
}

/** The limits of the scale as the legend shows them: under $3.40, $3.40 to $3.59, $3.60 and up. */
export function getScaleLimitsCents(scale) {
  const highCents = scale.highLimitMills / MILLS_PER_CENT;
  return { lowCents: scale.lowLimitMills / MILLS_PER_CENT, lastMiddleCents: highCents - 1, highCents };
}

/** 440 mills give "44¢", and 551 "55.1¢". */
export function formatSaving(savingMills) {
  return `${savingMills / MILLS_PER_CENT}¢`;
}
