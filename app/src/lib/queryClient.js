import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { forgetAnswers } from './knownAnswers';

/** How long a saved copy may stand in for the server. Timers cannot exceed 24 days. */
const KEEP_MS = 21 * 24 * 3600 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls are always tried: they are how the app learns that the server is back.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 5000,
      // A refusal would be repeated, and after a timeout the user has waited long enough.
      retry: (failures, error) => failures < 1 && !error.refused && error.code !== 'timeout',
    },
    mutations: { networkMode: 'always' },
  },
});

/** Only what stays in memory is saved, so such queries must outlive the screens that show them. */
export const keepUnused = (queryKey) => queryClient.setQueryDefaults(queryKey, { gcTime: KEEP_MS });

/**
 * Reads again the queries that match `filters`. React Query lets a first read run on instead of
 * starting it over, and its answer may predate the change, so another read follows that one.
 */
export async function refetchWhere(filters) {
  const firstReads = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({
    predicate: (query) => firstReads.includes(query) && query.state.data !== undefined,
  });
}

export const refetch = (queryKey) => refetchWhere({ queryKey });

/** The saved copy is written late, so however recent it is, it may lack the last change. */
export const distrustSavedCopy = () => queryClient.invalidateQueries({ refetchType: 'none' });

const storageKey = (userId) => `cache:${userId}`;

let keptKey = null;

const storage = {
  getItem(key) {
    keptKey = key;
    return AsyncStorage.getItem(key);
  },
  // Writes are throttled, so one may still be on its way when the account signs out.
  setItem: async (key, value) => key === keptKey && AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Keeps the queries marked `meta: { persist: true }` on the phone, for one account. */
export const persistOptionsFor = (userId) => ({
  persister: createAsyncStoragePersister({ storage, key: storageKey(userId) }),
  maxAge: KEEP_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEEP_MS } } },
  dehydrateOptions: {
    // A query whose last refetch failed still holds the copy that is wanted offline.
    shouldDehydrateQuery: (query) => Boolean(query.meta?.persist) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
});

export async function clearCache(userId) {
  keptKey = null;
  queryClient.clear();
  forgetAnswers();
  await AsyncStorage.removeItem(storageKey(userId));
}
