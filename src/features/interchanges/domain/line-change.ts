import { isDefined, sortBy, sumBy } from '@/core/collections/collections';
import type { InterchangeTime } from '@/features/network/domain/dataset';
import type { Network } from '@/features/network/domain/network';
import { getLineGroups } from '@/features/network/domain/platforms';
import type { Station } from '@/features/network/domain/station';
import {
  findPath,
  type GraphEdge,
  type PathEnds,
} from '@/features/network/domain/station-graph';
import {
  describePath,
  type GuideStep,
} from '@/features/step-free/domain/guides/guide-steps';
import type { AccessContext } from '@/features/step-free/domain/nearest-step-free';
import {
  findOpenPath,
  getRouteAccess,
  isUsable,
} from '@/features/step-free/domain/route-access';

export interface LineChange {
  readonly fromLineIds: readonly string[];
  readonly toLineIds: readonly string[];
  readonly time: InterchangeTime;
}

/** Returns one change for each pair of line groups. The opposite change is not listed. */
export function getLineChanges(
  network: Network,
  station: Station
): LineChange[] {
  const times = network.interchangeTimes.filter(
    (time) => time.stationId === station.id
  );
  const groups = getLineGroups(station);
  return groups.flatMap(({ lineIds: fromLineIds }, index) =>
    groups.slice(index + 1).flatMap(({ lineIds: toLineIds }) => {
      const time = times.find(
        ({ fromLineId, toLineId }) =>
          fromLineId === fromLineIds[0] && toLineId === toLineIds[0]
      );
      return time ? { fromLineIds, toLineIds, time } : [];
    })
  );
}

interface WalkingRoute {
  readonly steps: readonly GuideStep[];
  readonly minutes: number;
}

interface WalkingRequest extends PathEnds {
  readonly allowsStairs: boolean;
}

/** Finds the quickest way between two different platforms, over the footpaths or step-free. */
export function findWalkingRoute(
  { network, getConditions }: AccessContext,
  station: Station,
  request: WalkingRequest
): WalkingRoute | undefined {
  const { graph, footpathGraph } = station;
  const conditions = getConditions(station);
  // Footpaths do not identify their lifts, so any outage rules all of them out.
  const isAllowed = ({ kind }: GraphEdge): boolean =>
    kind === 'lift'
      ? conditions.outLiftIds.length === 0
      : kind !== 'stairs' || request.allowsStairs;
  const stepFreePath = isUsable(getRouteAccess(station, conditions, request))
    ? findOpenPath(station, conditions, request)
    : undefined;
  const footpath = footpathGraph && findPath(footpathGraph, request, isAllowed);

  const routes = [
    footpath && { graph: footpathGraph, path: footpath },
    stepFreePath && { graph, path: stepFreePath },
  ]
    .filter(isDefined)
    .map((route) => ({
      steps: describePath({ network, station, graph: route.graph }, route.path),
      minutes: Math.max(
        1,
        Math.round(sumBy(route.path, (edge) => edge.minutes))
      ),
    }));
  return sortBy(routes, (route) => route.minutes)[0];
}
