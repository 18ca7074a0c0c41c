import * as v from 'valibot';

import {
  type KeyValueStorage,
  parseStoredJson,
} from '@/core/storage/key-value-storage';

export interface Fetched<Value> {
  readonly value: Value;
  readonly fetchedAtMs: number;
}

export interface FeedCache<Value> {
  readonly maxEntryCount: number;
  readonly readEntry: (key: string) => Promise<Fetched<Value> | undefined>;
  readonly writeEntry: (key: string, entry: Fetched<Value>) => void;
}

interface FeedCacheOptions<Value> {
  readonly storage: KeyValueStorage;
  readonly name: string;
  /** Entries written with another version are ignored, because they hold that dataset's ids. */
  readonly datasetVersion: string;
  readonly schema: v.GenericSchema<unknown, Value>;
  readonly maxEntryCount: number;
}

/**
 * Persists the most recently written entries. A storage error only costs a
 * cache entry, which the next response replaces, so it is not reported.
 */
export function createFeedCache<Value>({
  storage,
  name,
  datasetVersion,
  schema,
  maxEntryCount,
}: FeedCacheOptions<Value>): FeedCache<Value> {
  const indexKey = `liftline.cache.${name}`;
  const entrySchema = v.object({
    value: schema,
    fetchedAtMs: v.number(),
    datasetVersion: v.literal(datasetVersion),
  });
  let pendingWrite = Promise.resolve();

  async function storeEntry(key: string, entry: Fetched<Value>): Promise<void> {
    const storedKeys =
      parseStoredJson(v.array(v.string()), await storage.getItem(indexKey)) ??
      [];
    const keys = [key, ...storedKeys.filter((storedKey) => storedKey !== key)];
    for (const evictedKey of keys.slice(maxEntryCount))
      await storage.removeItem(`${indexKey}.${evictedKey}`);
    await storage.setItem(
      indexKey,
      JSON.stringify(keys.slice(0, maxEntryCount))
    );
    await storage.setItem(
      `${indexKey}.${key}`,
      JSON.stringify({ ...entry, datasetVersion })
    );
  }

  return {
    maxEntryCount,
    readEntry: async (key) =>
      parseStoredJson(
        entrySchema,
        await storage.getItem(`${indexKey}.${key}`).catch(() => null)
      ),
    writeEntry: (key, entry) => {
      // Writes run one at a time, because each one updates the index.
      pendingWrite = pendingWrite
        .then(() => storeEntry(key, entry))
        .catch(() => undefined);
    },
  };
}
