import { getAdjacentPairs, getElement } from '@/core/collections/collections';
import type { Branch, Hop } from '@/features/network/domain/line';
import { getSegmentKey } from '@/features/network/domain/line-routes';

import { BRANCH_WAYPOINTS } from '../curated/branches';
import type { LineDefinition } from '../curated/lines';
import { DatasetError, resolveReference } from '../dataset-error';

/** Returns the shortest station sequence from `startId` to each station, by breadth-first search. */
function findSequences(
  hops: readonly Hop[],
  startId: string
): Map<string, string[]> {
  const sequences = new Map([[startId, [startId]]]);
  for (const [stationId, sequence] of sequences) {
    for (const { fromStationId, toStationId } of hops) {
      if (fromStationId === stationId && !sequences.has(toStationId))
        sequences.set(toStationId, [...sequence, toStationId]);
    }
  }
  return sequences;
}

/**
 * @param mainWaypoints - The stations of the one branch of a line without curated branches.
 * @throws DatasetError if a hop is on no branch.
 */
export function compileBranches(
  line: LineDefinition,
  hops: readonly Hop[],
  mainWaypoints: readonly string[]
): Branch[] {
  const location = `branches.ts entry "${line.id}"`;
  const branches = Object.entries(
    BRANCH_WAYPOINTS[line.id] ?? { [line.name]: mainWaypoints }
  ).map(([name, waypoints]) => ({
    name,
    stationIds: [
      getElement(waypoints, 0),
      ...getAdjacentPairs(waypoints).flatMap(([fromId, toId]) =>
        resolveReference(findSequences(hops, fromId), {
          field: 'stationId',
          value: toId,
          location,
        }).slice(1)
      ),
    ],
  }));

  const coveredKeys = branches
    .flatMap((branch) => getAdjacentPairs(branch.stationIds))
    .map((pair) => getSegmentKey(...pair));
  const uncoveredKey = hops
    .map((hop) => getSegmentKey(hop.fromStationId, hop.toStationId))
    .find((key) => !coveredKeys.includes(key));
  if (uncoveredKey)
    throw new DatasetError(`No branch covers "${uncoveredKey}" in ${location}`);
  return branches;
}
