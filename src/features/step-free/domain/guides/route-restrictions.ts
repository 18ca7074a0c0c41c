import { deduplicateBy } from '@/core/collections/collections';
import type { Restriction } from '@/features/network/domain/restriction';
import type { Station } from '@/features/network/domain/station';
import type {
  PathEnds,
  PathSummary,
} from '@/features/network/domain/station-graph';

import { getEndPlatforms } from '../route-access';

const LONG_CHANGE_METRES = 100;

/** Returns the restrictions of the lifts on `path` and of the platforms at its ends. */
export function getRouteRestrictions(
  station: Station,
  ends: PathEnds,
  path: PathSummary
): Restriction[] {
  if (ends.from === ends.to) return [];
  const platforms = getEndPlatforms(station, ends);
  const [fromPlatform, toPlatform] = platforms;
  const lengthMetres =
    toPlatform && fromPlatform?.changeMetres?.[toPlatform.id];
  const restrictions: Restriction[] = [
    ...(lengthMetres ? [{ kind: 'longChange', lengthMetres } as const] : []),
    ...station.lifts
      .filter((lift) => path.liftIds.includes(lift.id))
      .flatMap((lift) => lift.restrictions),
    // A platform's own note about a long change describes the change by the street.
    ...platforms
      .flatMap((platform) => platform.restrictions)
      .filter(({ kind }) => kind !== 'longChange' || path.isViaStreet),
  ];
  return deduplicateBy(restrictions, ({ kind }) => kind).filter(
    (restriction) =>
      restriction.kind !== 'longChange' ||
      restriction.lengthMetres >= LONG_CHANGE_METRES
  );
}
