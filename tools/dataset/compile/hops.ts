import { getAdjacentPairs } from '@/core/collections/collections';
import type { Hop } from '@/features/network/domain/line';
import { getSegmentKey } from '@/features/network/domain/line-routes';
import {
  getLinePlatforms,
  isAtStop,
} from '@/features/network/domain/platforms';
import type { Platform, Station } from '@/features/network/domain/station';

import { STOP_ID_ALIASES } from '../curated/aliases';
import {
  JUNCTION_PLATFORMS,
  REVERSED_STOP_IDS,
  USUAL_PLATFORM_NUMBERS,
} from '../curated/hop-platforms';
import type { LineDefinition } from '../curated/lines';
import { DatasetError, resolveReference } from '../dataset-error';
import type { RouteSequence } from '../sources/route-sequences';

/** The inputs from which one line is compiled. */
export interface LineContext {
  readonly line: LineDefinition;
  readonly sequence: RouteSequence;
  readonly runTimes: ReadonlyMap<string, number>;
  readonly stationsByStopId: ReadonlyMap<string, Station>;
}

/** One end of a hop. */
interface Call {
  readonly stopId: string;
  readonly neighbourStopId: string;
  /** Whether the train comes from the neighbour or goes to it. */
  readonly side: 'from' | 'to';
  readonly isOutbound: boolean;
}

function getStation(
  { stationsByStopId, sequence }: LineContext,
  stopId: string
): Station {
  return resolveReference(stationsByStopId, {
    field: 'stopId',
    value: stopId,
    location: sequence.location,
  });
}

function getStopPlatforms(context: LineContext, stopId: string): Platform[] {
  const station = getStation(context, stopId);
  const usualNumbers = USUAL_PLATFORM_NUMBERS[context.line.id]?.[station.id];
  return getLinePlatforms(station, context.line.id).filter(
    (platform) =>
      isAtStop(platform, STOP_ID_ALIASES[stopId] ?? stopId) &&
      (usualNumbers?.includes(platform.number) ?? true)
  );
}

/** A stop is a terminus unless trains in one direction both arrive at it and leave it. */
function isTerminus(
  { sequence }: LineContext,
  { stopId, isOutbound }: Call
): boolean {
  const stopPairs = sequence.stopPointSequences
    .filter(({ direction }) => (direction === 'outbound') === isOutbound)
    .flatMap(({ stopPoint }) => getAdjacentPairs(stopPoint));
  return (
    !stopPairs.some(([from]) => from.id === stopId) ||
    !stopPairs.some(([, to]) => to.id === stopId)
  );
}

function findCallPlatforms(context: LineContext, call: Call): Platform[] {
  const platforms = getStopPlatforms(context, call.stopId);
  const junctionNumbers = (JUNCTION_PLATFORMS[call.stopId] ?? [])
    .filter((junction) => junction[call.side].includes(call.neighbourStopId))
    .flatMap((junction) => junction.platformNumbers);
  const junctionPlatforms = platforms.filter((platform) =>
    junctionNumbers.includes(platform.number)
  );
  if (junctionPlatforms.length > 0) return junctionPlatforms;
  if (isTerminus(context, call)) return platforms;

  const isReversed =
    REVERSED_STOP_IDS[context.line.id]?.includes(call.stopId) ?? false;
  const facesOutbound = call.isOutbound !== isReversed;
  return platforms.filter(
    ({ direction }) =>
      !direction ||
      context.line.outboundDirections.includes(direction) === facesOutbound
  );
}

function getCallPlatformIds(context: LineContext, call: Call): string[] {
  const platforms = findCallPlatforms(context, call);
  if (platforms.length === 0) {
    throw new DatasetError(
      `No platform at stopId "${call.stopId}" for trains ${call.side} "${call.neighbourStopId}" in ${context.sequence.location}`
    );
  }
  return platforms.map((platform) => platform.id);
}

/** @throws DatasetError if the hop has no direction, platform or run time. */
export function compileHop(
  context: LineContext,
  fromStopId: string,
  toStopId: string
): Hop {
  const { sequence, runTimes } = context;
  const section = sequence.stopPointSequences.find(({ stopPoint }) =>
    getAdjacentPairs(stopPoint).some(
      ([from, to]) => from.id === fromStopId && to.id === toStopId
    )
  );
  if (!section)
    throw new DatasetError(
      `No stopPointSequence has "${fromStopId}" before "${toStopId}" in ${sequence.location}`
    );
  const isOutbound = section.direction === 'outbound';
  const minutes = resolveReference(runTimes, {
    field: 'run time for',
    value: getSegmentKey(fromStopId, toStopId),
    location: sequence.location,
  });
  return {
    fromStationId: getStation(context, fromStopId).id,
    toStationId: getStation(context, toStopId).id,
    departurePlatformIds: getCallPlatformIds(context, {
      stopId: fromStopId,
      neighbourStopId: toStopId,
      side: 'to',
      isOutbound,
    }),
    arrivalPlatformIds: getCallPlatformIds(context, {
      stopId: toStopId,
      neighbourStopId: fromStopId,
      side: 'from',
      isOutbound,
    }),
    minutes: Number(minutes.toFixed(1)),
  };
}
