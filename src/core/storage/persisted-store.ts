import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import {
  persist,
  type PersistStorage,
  type StorageValue,
} from 'zustand/middleware';

import { type KeyValueStorage, parseStoredJson } from './key-value-storage';

/** Raise this only together with a tested migration from every released version. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = v.object({ state: v.unknown(), version: v.number() });

export type SaveError = 'unreadable' | 'newerVersion' | 'writeFailed';

export interface PersistenceDependencies {
  readonly storage: KeyValueStorage;
  readonly onSaveError: (error: SaveError) => void;
}

export interface PersistedState<Value> {
  readonly status: 'loading' | 'ready';
  readonly value: Value;
}

/** Refuses to write over data that has not been read, or that a newer version wrote. */
function createGuardedStorage({
  storage,
  onSaveError,
}: PersistenceDependencies): PersistStorage<unknown> {
  let writeBlocker: SaveError | undefined = 'unreadable';

  async function readItem(key: string): Promise<StorageValue<unknown>> {
    const text = await storage.getItem(key);
    const envelope = parseStoredJson(envelopeSchema, text);
    if (text !== null && !envelope)
      await storage.setItem(`${key}.corrupt`, text);
    writeBlocker =
      envelope && envelope.version > STORAGE_FORMAT_VERSION
        ? 'newerVersion'
        : undefined;
    return { state: envelope?.state, version: STORAGE_FORMAT_VERSION };
  }

  return {
    getItem: (key) => readItem(key).catch(() => null),
    setItem: async (key, envelope) => {
      if (writeBlocker) onSaveError(writeBlocker);
      else
        await storage
          .setItem(key, JSON.stringify(envelope))
          .catch(() => onSaveError('writeFailed'));
    },
    removeItem: (key) => storage.removeItem(key),
  };
}

/**
 * @param parseValue - Returns the valid parts of a stored value, with defaults
 * for the rest. It receives `undefined` if nothing is stored.
 */
export function createPersistedStore<Value>(
  dependencies: PersistenceDependencies,
  key: string,
  parseValue: (storedValue: unknown) => Value
): StoreApi<PersistedState<Value>> {
  return createStore(
    persist<PersistedState<Value>, [], [], unknown>(
      () => ({ status: 'loading', value: parseValue(undefined) }),
      {
        name: key,
        version: STORAGE_FORMAT_VERSION,
        storage: createGuardedStorage(dependencies),
        partialize: (state) => state.value,
        merge: (storedValue) => ({
          status: 'ready',
          value: parseValue(storedValue),
        }),
      }
    )
  );
}
