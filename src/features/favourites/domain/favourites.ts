import { err, ok, type Result } from 'neverthrow';
import * as v from 'valibot';

import { deduplicateBy, sortBy } from '@/core/collections/collections';
import { parseValidItems } from '@/core/validation/parse-valid-items';

export const MAX_FAVOURITE_COUNT = 20;

const favouriteSchema = v.object({
  id: v.string(),
  kind: v.picklist(['station', 'line']),
  refId: v.string(),
  position: v.number(),
  createdAt: v.string(),
});

export type Favourite = Readonly<v.InferOutput<typeof favouriteSchema>>;

export type FavouriteTarget = Pick<Favourite, 'kind' | 'refId'>;

function renumberPositions(favourites: readonly Favourite[]): Favourite[] {
  return favourites.map((favourite, position) => ({ ...favourite, position }));
}

/** Drops invalid and repeated entries, and keeps the rest in position order. */
export function parseFavourites(storedValue: unknown): readonly Favourite[] {
  const favourites = parseValidItems(
    favouriteSchema,
    Array.isArray(storedValue) ? storedValue : []
  );
  return renumberPositions(
    deduplicateBy(
      sortBy(favourites, ({ position }) => position),
      ({ kind, refId }) => `${kind}:${refId}`
    )
  );
}

export function findFavourite(
  favourites: readonly Favourite[],
  { kind, refId }: FavouriteTarget
): Favourite | undefined {
  return favourites.find(
    (favourite) => favourite.kind === kind && favourite.refId === refId
  );
}

/** Inserts `favourite` at its `position`. An item that is already saved is left as it is. */
export function insertFavourite(
  favourites: readonly Favourite[],
  favourite: Favourite
): Result<readonly Favourite[], 'limitReached'> {
  if (findFavourite(favourites, favourite)) return ok(favourites);
  if (favourites.length >= MAX_FAVOURITE_COUNT) return err('limitReached');
  return ok(
    renumberPositions(favourites.toSpliced(favourite.position, 0, favourite))
  );
}

export function removeFavourite(
  favourites: readonly Favourite[],
  favouriteId: string
): Favourite[] {
  return renumberPositions(favourites.filter(({ id }) => id !== favouriteId));
}

/** A `toIndex` outside the list moves the favourite to the nearer end. */
export function moveFavourite(
  favourites: readonly Favourite[],
  fromIndex: number,
  toIndex: number
): readonly Favourite[] {
  const favourite = favourites[fromIndex];
  if (!favourite) return favourites;
  return renumberPositions(
    favourites
      .toSpliced(fromIndex, 1)
      .toSpliced(Math.max(toIndex, 0), 0, favourite)
  );
}
