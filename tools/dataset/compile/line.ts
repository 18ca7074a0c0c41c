import {
  deduplicate,
  deduplicateBy,
  getAdjacentPairs,
  getElement,
} from '@/core/collections/collections';
import type { Hop, Line, LineRoute } from '@/features/network/domain/line';
import {
  getRouteHops,
  getStationIdsOfHops,
} from '@/features/network/domain/line-routes';

import { NON_STOPPING_STOP_IDS } from '../curated/hop-platforms';
import { PART_TIME_ROUTES } from '../curated/part-time-routes';
import { DatasetError } from '../dataset-error';
import { compileBranches } from './branches';
import { compileHop, type LineContext } from './hops';

interface StopPattern {
  readonly stopIds: readonly string[];
  readonly runsAllDay: boolean;
}

export function getStopPatterns({
  line,
  sequence,
}: Pick<LineContext, 'line' | 'sequence'>): StopPattern[] {
  const patterns = sequence.orderedLineRoutes.flatMap(
    ({ naptanIds }): StopPattern[] => {
      const stopIds = naptanIds.filter(
        (stopId) => !NON_STOPPING_STOP_IDS[line.id]?.includes(stopId)
      );
      const partTimeRoute = PART_TIME_ROUTES.find(
        (route) =>
          route.lineId === line.id &&
          route.stopIds.every((stopId) => stopIds.includes(stopId))
      );
      if (!partTimeRoute?.allDaySection)
        return [{ stopIds, runsAllDay: !partTimeRoute }];
      const endIndexes = partTimeRoute.allDaySection.map((stopId) =>
        stopIds.indexOf(stopId)
      );
      return [
        { stopIds, runsAllDay: false },
        {
          stopIds: stopIds.slice(
            Math.min(...endIndexes),
            Math.max(...endIndexes) + 1
          ),
          runsAllDay: true,
        },
      ];
    }
  );
  return deduplicateBy(patterns, (pattern) => pattern.stopIds.join());
}

/** A through train must leave each station from a platform at which it can have arrived. */
function checkPlatformContinuity(hops: readonly Hop[], location: string): void {
  for (const [arrival, departure] of getAdjacentPairs(hops)) {
    if (
      !arrival.arrivalPlatformIds.some((id) =>
        departure.departurePlatformIds.includes(id)
      )
    ) {
      throw new DatasetError(
        `Trains from "${arrival.fromStationId}" change platform at stationId "${arrival.toStationId}" in ${location}`
      );
    }
  }
}

export function compileLine(context: LineContext): Line {
  const { id, name, mode, colour } = context.line;
  const patterns = getStopPatterns(context);
  const stopPairs = deduplicateBy(
    patterns.flatMap((pattern) => getAdjacentPairs(pattern.stopIds)),
    String
  );
  const pairKeys = stopPairs.map(String);
  const hops = stopPairs.map(([fromStopId, toStopId]) =>
    compileHop(context, fromStopId, toStopId)
  );
  const routes = patterns.map(({ stopIds, runsAllDay }): LineRoute => ({
    hopIndexes: getAdjacentPairs(stopIds).map((pair) =>
      pairKeys.indexOf(String(pair))
    ),
    runsAllDay,
  }));
  const routeHops = routes.map((route) => getRouteHops({ hops }, route));
  routeHops.forEach((sequence) =>
    checkPlatformContinuity(sequence, context.sequence.location)
  );
  const branches = compileBranches(
    context.line,
    hops,
    getStationIdsOfHops(getElement(routeHops, 0))
  );

  return {
    id,
    name,
    mode,
    colour,
    stationIds: deduplicate(branches.flatMap((branch) => branch.stationIds)),
    branches,
    hops,
    routes,
  };
}
