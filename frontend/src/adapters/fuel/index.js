export const fuelAdapters = {};
