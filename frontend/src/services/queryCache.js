import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { getSession } from '../stores/sessionStore';
import { truncatePages } from '../utils/pagedData';

const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
// Android cannot read back an AsyncStorage value above 2 MB.
const MAX_STORED_LENGTH = 1_500_000;
/** Increase it when a response changes shape, so that older cached data is dropped. */
const CACHE_VERSION = '1';
const STORAGE_KEY_PREFIX = 'query-cache.';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => Boolean(error.isTransient) && retryCount < MAX_RETRY_COUNT,
      },
      // Offline, a mutation fails at once: money must not move later, when nobody is looking.
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Newest first, but the newest query of each kind, such as `['invoices', 'funding']`, precedes all
 * others. So a few long fuel routes cannot displace the account or a tab's data.
 */
function sortByPriority(queries) {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const newestByKind = new Map();
  for (const query of newestFirst) {
    const kind = query.queryKey.slice(0, 2).join();
    if (!newestByKind.has(kind)) newestByKind.set(kind, query);
  }
  return new Set([...newestByKind.values(), ...newestFirst]);
}

/** Serializes the queries that fit in `MAX_STORED_LENGTH`. */
function serializeCache(cache) {
  const queries = [];
  let length = 0;
  for (const query of sortByPriority(cache.clientState.queries)) {
    const queryLength = JSON.stringify(query).length;
    if (length + queryLength <= MAX_STORED_LENGTH) {
      queries.push(query);
      length += queryLength;
    }
  }
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/**
 * Stores one user's queries on the phone. A query opts out with `meta: { persist: false }`, and a
 * paused mutation opts in with `meta: { persist: true }`.
 */
export function createPersistOptions(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can fire after sign-out has removed the cache.
    setItem: (key, value) => (getSession()?.userId === userId ? AsyncStorage.setItem(key, value) : undefined),
  };

  return {
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY_PREFIX + userId, serialize: serializeCache }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      serializeData: truncatePages,
      // The default drops a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
      shouldDehydrateMutation: (mutation) => mutation.state.isPaused && mutation.meta?.persist === true,
    },
  };
}

/** Removes the stored queries of every user. */
export async function removeStoredCaches() {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)).map((key) => AsyncStorage.removeItem(key)),
  );
}
