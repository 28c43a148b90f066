export function createFakeFuelAdapters() {
  return {};
}
