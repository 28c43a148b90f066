import { createFakeCoreAdapters } from './core';
import { createFakeDocumentAdapters } from './documents';
import { createFakeFuelAdapters } from './fuel';

/** Stand-ins with the shape of the app's `nativeAdapters`. */
export function createFakeAdapters() {
  return { ...createFakeCoreAdapters(), ...createFakeDocumentAdapters(), ...createFakeFuelAdapters() };
}
