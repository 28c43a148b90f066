import { coreAdapters } from './core';
import { documentAdapters } from './documents';
import { fuelAdapters } from './fuel';

/** Only the production entry imports this; the rest of the app calls `getAdapters`. */
export const nativeAdapters = { ...coreAdapters, ...documentAdapters, ...fuelAdapters };
