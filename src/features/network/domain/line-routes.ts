import { getElement } from '@/core/collections/collections';

import type { Hop, Line, LineRoute } from './line';

export function getRouteHops(
  line: Pick<Line, 'hops'>,
  route: Pick<LineRoute, 'hopIndexes'>
): Hop[] {
  return route.hopIndexes.map((index) => getElement(line.hops, index));
}

/** Returns the stations that consecutive hops call at, including both ends. */
export function getStationIdsOfHops(hops: readonly Hop[]): string[] {
  return [
    getElement(hops, 0).fromStationId,
    ...hops.map((hop) => hop.toStationId),
  ];
}

/** Returns the rest of each route of `line` that leaves from a platform. */
export function getOnwardHops(line: Line, platformId: string): Hop[][] {
  const firstHops = line.hops.filter((hop) =>
    hop.departurePlatformIds.includes(platformId)
  );
  return firstHops
    .map((hop) => line.hops.indexOf(hop))
    .flatMap((firstIndex) =>
      line.routes
        .filter(({ hopIndexes }) => hopIndexes.includes(firstIndex))
        .map(({ hopIndexes }) =>
          getRouteHops(line, {
            hopIndexes: hopIndexes.slice(hopIndexes.indexOf(firstIndex)),
          })
        )
    );
}

/** Returns the key of the track between two adjacent stations, in either direction. */
export function getSegmentKey(idA: string, idB: string): string {
  return idA < idB ? `${idA}|${idB}` : `${idB}|${idA}`;
}
