import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '../stores/session';
import { isAccessError } from './ApiError';
import { keepFirstPage } from './pages';

export const CACHE_STORAGE_KEY = 'dealerlane.cache';

// Raise this when a response changes shape, so that an updated app drops what the old one cached.
const CACHE_VERSION = 1;
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 80;
// Android cannot read back an entry over 2 MB, and a Chinese character takes 3 bytes.
const MAX_CHARACTER_COUNT = 600_000;

function trimQuery(query) {
  const { data } = query.state;
  const state = {
    ...query.state,
    data: data?.pages ? keepFirstPage(data) : data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return { ...query, state };
}

/** Serializes the most recently fetched queries that fit the limits. */
function serializeClient(persistedClient) {
  let characterCount = 0;
  const queries = [...persistedClient.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(trimQuery)
    .filter((query) => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= MAX_CHARACTER_COUNT;
    });
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

function createUserStorage(userId, isMounted) {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // Saves are throttled, so one can come due after the session has ended, or after a crash
      // has unmounted the provider and erased the cache.
      const { token, user } = useSessionStore.getState();
      if (isMounted() && token && user.id === userId) {
        await AsyncStorage.setItem(key, value);
      }
    },
  };
}

/** The `persistOptions` of a PersistQueryClientProvider that serves `userId` while `isMounted()`. */
export function createPersistOptions(userId, isMounted) {
  return {
    persister: createAsyncStoragePersister({
      storage: createUserStorage(userId, isMounted),
      key: CACHE_STORAGE_KEY,
      serialize: serializeClient,
      retry: removeOldestQuery,
    }),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !isAccessError(state.error) && meta?.isPersisted !== false,
    },
  };
}

export function erasePersistedCache() {
  return AsyncStorage.removeItem(CACHE_STORAGE_KEY).catch((error) =>
    console.warn(`Could not remove storage key=${CACHE_STORAGE_KEY}`, error),
  );
}
