import { isDefined } from '@/core/collections/collections';
import type { InterchangeTime } from '@/features/network/domain/dataset';
import { getLinePlatforms } from '@/features/network/domain/platforms';
import type { Station } from '@/features/network/domain/station';
import {
  findPath,
  type PathEnds,
  summarisePath,
} from '@/features/network/domain/station-graph';

function findStepFreeMinutes(
  station: Station,
  { from, to }: PathEnds
): number | undefined {
  return station.usualPaths[from]?.[to]?.minutes;
}

/** Anyone can take the step-free path, so it bounds the standard time. */
function findStandardMinutes(
  station: Station,
  ends: PathEnds
): number | undefined {
  const graph = station.footpathGraph;
  const path = graph && findPath(graph, ends);
  const times = [
    path && summarisePath(graph, path).minutes,
    findStepFreeMinutes(station, ends),
  ].filter(isDefined);
  return times.length > 0 ? Math.min(...times) : undefined;
}

function findMaximum(
  values: readonly (number | undefined)[]
): number | undefined {
  const knownValues = values.filter(isDefined);
  return knownValues.length > 0 ? Math.max(...knownValues) : undefined;
}

export function compileInterchangeTimes(station: Station): InterchangeTime[] {
  return station.lineIds.flatMap((fromLineId) =>
    station.lineIds
      .filter((toLineId) => toLineId !== fromLineId)
      .map((toLineId) => {
        const platformPairs = getLinePlatforms(station, fromLineId).flatMap(
          (from) =>
            getLinePlatforms(station, toLineId).map((to) => ({
              from: from.nodeIndex,
              to: to.nodeIndex,
            }))
        );
        return {
          stationId: station.id,
          fromLineId,
          toLineId,
          minutes: findMaximum(
            platformPairs.map((ends) => findStandardMinutes(station, ends))
          ),
          stepFreeMinutes: findMaximum(
            platformPairs.map((ends) => findStepFreeMinutes(station, ends))
          ),
        };
      })
  );
}
