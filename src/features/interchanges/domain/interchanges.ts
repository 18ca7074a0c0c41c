import type { Interchange } from '@/features/network/domain/dataset';
import { splitWords } from '@/features/network/domain/names';
import {
  findStationsByQuery,
  type SearchIndex,
} from '@/features/search/domain/station-search';

const TIGHT_PERCENTAGE = 70;

/** Whether the walk takes more than 70% of the limit, in either direction. */
export function isTight({
  walkMinutes = 0,
  limitMinutes,
  returnLimitMinutes,
}: Interchange): boolean {
  return (
    walkMinutes * 100 >
    TIGHT_PERCENTAGE * Math.min(limitMinutes, returnLimitMinutes)
  );
}

/** Keeps pairs where either end matches, as in Search or by its published name. */
export function filterInterchanges(
  interchanges: readonly Interchange[],
  index: SearchIndex,
  query: string
): readonly Interchange[] {
  const text = splitWords(query).join('');
  if (!text) return interchanges;
  const stations = findStationsByQuery(index, query);
  return interchanges.filter(
    ({ stationAId, stationBId, nameA, nameB }) =>
      stations.some(({ id }) => id === stationAId || id === stationBId) ||
      [nameA, nameB].some((name) => splitWords(name).join('').includes(text))
  );
}
