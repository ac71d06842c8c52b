import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { version as appVersion } from '../../../package.json';
import { OFFLINE_CACHE_KEY } from '../storageKeys';
import { serializeBoundedCache } from './cacheBounds';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

const WRITE_INTERVAL_MS = 1000;

let stopPersisting: (() => void) | null = null;

/** Restores the member's cached queries and keeps saving them. Another member's are discarded. */
export async function openOfflineCache(memberId: string): Promise<void> {
  let isOpen = true;
  const options: PersistQueryClientOptions = {
    queryClient,
    buster: `${appVersion}:${memberId}`,
    maxAge: CACHE_MAX_AGE_MS,
    persister: createAsyncStoragePersister({
      key: OFFLINE_CACHE_KEY,
      throttleTime: WRITE_INTERVAL_MS,
      serialize: serializeBoundedCache,
      storage: {
        getItem: key => AsyncStorage.getItem(key),
        removeItem: key => AsyncStorage.removeItem(key),
        // A throttled write can still be due after sign-out, and must not bring the data back.
        setItem: async (key, value) => isOpen && AsyncStorage.setItem(key, value),
      },
    }),
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.isMemoryOnly,
    },
  };

  // The library removes an unreadable cache and rethrows. The app then starts with an empty one.
  await persistQueryClientRestore(options).catch(() => undefined);
  // Writes are throttled, so even a copy from a moment ago can lack the last change.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const unsubscribe = persistQueryClientSubscribe(options);
  stopPersisting = () => {
    isOpen = false;
    unsubscribe();
  };
}

/** Empties the cache in memory and leaves the stored copy as it is. */
export function closeOfflineCache(): void {
  stopPersisting?.();
  stopPersisting = null;
  queryClient.clear();
}
