import { location } from './location';
import { map } from './map';

export const fuelAdapters = { location, map };
