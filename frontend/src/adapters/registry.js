let installedAdapters = null;

/** Called once by the entry point, through `createApp`. */
export function installAdapters(adapters) {
  installedAdapters = adapters;
}

/** Returns the adapters that the entry point handed in. Call it when needed, not at import. */
export function getAdapters() {
  if (!installedAdapters) throw new Error('getAdapters was called before createApp installed the adapters');
  return installedAdapters;
}
