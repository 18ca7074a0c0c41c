import { sortBy } from '@/core/collections/collections';
import {
  type Coordinates,
  getCompassPoint,
  getDistanceMetres,
} from '@/core/location/geometry';
import type { Interchange } from '@/features/network/domain/dataset';
import { splitWords } from '@/features/network/domain/names';
import type { Station } from '@/features/network/domain/station';

import type { Located } from '../dataset-error';
import type { InterchangeLimits } from '../sources/interchange-limits';
import type { Naptan } from '../sources/naptan';
import type { StopPoint } from '../sources/stop-points';
import type { Area, StopStructure } from '../sources/stop-structure';
import type { CompiledEntrance } from './entrances';
import { type InterchangeEnd, resolveInterchangeEnd } from './interchange-ends';

// Walking pace along a straight line: 75 m a minute on streets 1.3 times as long.
const STRAIGHT_LINE_METRES_PER_MINUTE = 58;
const MAX_PLAUSIBLE_METRES_PER_MINUTE = 110;
const SAME_ENTRANCE_METRES = 30;

interface InterchangeContext {
  readonly stations: readonly Station[];
  readonly entrances: readonly CompiledEntrance[];
  readonly stopPointsById: ReadonlyMap<string, StopPoint>;
  readonly stopStructure: StopStructure;
  readonly naptan: Naptan;
}

interface Walk {
  readonly from: Coordinates;
  readonly to: Coordinates;
  readonly minutes: number;
}

function findPublishedWalk(
  context: InterchangeContext,
  endA: InterchangeEnd,
  endB: InterchangeEnd
): Walk | undefined {
  const { areasById, footpaths } = context.stopStructure;
  const isInEnd = (area: Area, end: InterchangeEnd): boolean =>
    end.stopIds.some(
      (stopId) =>
        area.stopId === stopId ||
        area.id.startsWith(`${context.stopPointsById.get(stopId)?.icsCode}|`)
    );
  const walks = footpaths.flatMap(({ fromAreaId, toAreaId, minutes }) => {
    const from = areasById.get(fromAreaId);
    const to = areasById.get(toAreaId);
    return from?.coordinates &&
      to?.coordinates &&
      minutes > 0 &&
      from.stopId !== to.stopId &&
      isInEnd(from, endA) &&
      isInEnd(to, endB)
      ? { from: from.coordinates, to: to.coordinates, minutes }
      : [];
  });
  return sortBy(walks, (walk) => walk.minutes).find(
    ({ from, to, minutes }) =>
      getDistanceMetres(from, to) / minutes <= MAX_PLAUSIBLE_METRES_PER_MINUTE
  );
}

function getEndPositions(
  context: InterchangeContext,
  end: InterchangeEnd
): Coordinates[] {
  const entrances = context.naptan.entrances.filter((entrance) =>
    end.stopIds.some((stopId) => entrance.stopIds.includes(stopId))
  );
  return entrances.length > 0
    ? entrances
    : end.stopIds.flatMap((stopId) => context.stopPointsById.get(stopId) ?? []);
}

function estimateWalk(
  context: InterchangeContext,
  endA: InterchangeEnd,
  endB: InterchangeEnd
): Walk | undefined {
  // No source says where the separate gatelines of one stop are.
  if (endA.stopIds.some((stopId) => endB.stopIds.includes(stopId)))
    return undefined;
  const pairs = getEndPositions(context, endA).flatMap((from) =>
    getEndPositions(context, endB).map((to) => ({ from, to }))
  );
  const [nearest] = sortBy(pairs, ({ from, to }) =>
    getDistanceMetres(from, to)
  );
  return (
    nearest && {
      ...nearest,
      minutes:
        1 +
        Math.ceil(
          getDistanceMetres(nearest.from, nearest.to) /
            STRAIGHT_LINE_METRES_PER_MINUTE
        ),
    }
  );
}

function findEntranceId(
  context: InterchangeContext,
  end: InterchangeEnd,
  point: Coordinates
): string | undefined {
  const candidates = context.entrances
    .filter(
      ({ entrance }) => entrance.stationId === end.stationId && entrance.name
    )
    .flatMap(({ entrance, doorways }) =>
      doorways.flatMap(({ position }) =>
        position
          ? { id: entrance.id, metres: getDistanceMetres(position, point) }
          : []
      )
    )
    .filter(({ metres }) => metres <= SAME_ENTRANCE_METRES);
  return sortBy(candidates, ({ metres }) => metres)[0]?.id;
}

/** Returns the pairs with an end on the network, in alphabetical order. */
export function compileInterchanges(
  context: InterchangeContext,
  rows: readonly Located<InterchangeLimits>[]
): Interchange[] {
  return rows
    .flatMap(({ location, ...limits }): Interchange[] => {
      const endA = resolveInterchangeEnd(
        context.stations,
        limits.nameA,
        location
      );
      const endB = resolveInterchangeEnd(
        context.stations,
        limits.nameB,
        location
      );
      if (!endA.stationId && !endB.stationId) return [];
      const publishedWalk = findPublishedWalk(context, endA, endB);
      const walk = publishedWalk ?? estimateWalk(context, endA, endB);
      return [
        {
          id: splitWords(`${limits.nameA} to ${limits.nameB}`).join('-'),
          stationAId: endA.stationId,
          stationBId: endB.stationId,
          ...limits,
          walkMinutes: walk?.minutes,
          isWalkEstimated: !publishedWalk,
          route: walk && {
            exitEntranceId: findEntranceId(context, endA, walk.from),
            entryEntranceId: findEntranceId(context, endB, walk.to),
            compassPoint: getCompassPoint(walk.from, walk.to),
            distanceMetres: Math.round(getDistanceMetres(walk.from, walk.to)),
          },
        },
      ];
    })
    .sort((a, b) => a.id.localeCompare(b.id, 'en'));
}
