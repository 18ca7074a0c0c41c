import type { Result } from 'neverthrow';
import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';
import {
  createPersistedStore,
  type PersistedState,
  type PersistenceDependencies,
} from '@/core/storage/persisted-store';
import { toIsoTimestamp } from '@/core/time/london-time';

import {
  type Favourite,
  type FavouriteTarget,
  insertFavourite,
  moveFavourite,
  parseFavourites,
  removeFavourite,
} from '../domain/favourites';

export interface FavouritesStore extends StoreApi<
  PersistedState<readonly Favourite[]>
> {
  readonly addFavourite: (
    target: FavouriteTarget
  ) => Result<void, 'limitReached'>;
  /** Puts a removed favourite back at its position. */
  readonly restoreFavourite: (
    favourite: Favourite
  ) => Result<void, 'limitReached'>;
  readonly removeFavourite: (favouriteId: string) => void;
  readonly moveFavourite: (fromIndex: number, toIndex: number) => void;
  readonly clearFavourites: () => void;
}

export function createFavouritesStore(
  dependencies: PersistenceDependencies,
  createId: () => string
): FavouritesStore {
  const store = createPersistedStore(
    dependencies,
    'liftline.favourites',
    parseFavourites
  );
  const getFavourites = (): readonly Favourite[] => store.getState().value;
  const setFavourites = (value: readonly Favourite[]): void => {
    store.setState({ value });
  };
  const restoreFavourite: FavouritesStore['restoreFavourite'] = (favourite) =>
    insertFavourite(getFavourites(), favourite).map(setFavourites);

  return {
    ...store,
    restoreFavourite,
    addFavourite: ({ kind, refId }) =>
      restoreFavourite({
        id: createId(),
        kind,
        refId,
        position: getFavourites().length,
        createdAt: toIsoTimestamp(Date.now()),
      }),
    removeFavourite: (favouriteId) =>
      setFavourites(removeFavourite(getFavourites(), favouriteId)),
    moveFavourite: (fromIndex, toIndex) =>
      setFavourites(moveFavourite(getFavourites(), fromIndex, toIndex)),
    clearFavourites: () => setFavourites([]),
  };
}

export const [FavouritesContext, useFavouritesStore] =
  createRequiredContext<FavouritesStore>('FavouritesContext');

export function useFavourites(): readonly Favourite[] {
  return useStore(useFavouritesStore(), (state) => state.value);
}
