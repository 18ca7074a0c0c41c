import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { Favourite } from '@/features/favourites/domain/favourites';

export interface MemoryStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
}

export function createMemoryStorage(
  initialItems: Readonly<Record<string, string>> = {}
): MemoryStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
  };
}

/** Returns storage that holds a favourite for each id. A lower-case id is a line's. */
export function createStorageWithFavourites(
  refIds: readonly string[]
): MemoryStorage {
  const favourites = refIds.map((refId, position): Favourite => ({
    id: `favourite-${position}`,
    kind: refId === refId.toLowerCase() ? 'line' : 'station',
    refId,
    position,
    createdAt: '2027-01-01T00:00:00Z',
  }));
  return createMemoryStorage({
    'liftline.favourites': JSON.stringify({ state: favourites, version: 1 }),
  });
}

export function createPrefixedStorage(
  storage: KeyValueStorage,
  prefix: string
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
  };
}
