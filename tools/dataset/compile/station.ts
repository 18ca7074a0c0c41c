import {
  deduplicate,
  deduplicateBy,
  getElement,
  sumBy,
} from '@/core/collections/collections';
import { MODES } from '@/features/network/domain/line';
import {
  getLineGroups,
  getPlatformLineIds,
} from '@/features/network/domain/platforms';
import {
  type ArrivalSource,
  type Station,
} from '@/features/network/domain/station';
import {
  findPath,
  type StationGraph,
  summarisePath,
} from '@/features/network/domain/station-graph';
import { getStepFreeRating } from '@/features/network/domain/step-free-rating';

import { STATION_ALIASES } from '../curated/aliases';
import { findLineDefinitions, type LineDefinition } from '../curated/lines';
import { DatasetError } from '../dataset-error';
import type { CompiledEntrance } from './entrances';
import { compileFacilities } from './facilities';
import { getFootpathLinks } from './footpath-links';
import { compileGraph } from './graph';
import { compileLift } from './lifts';
import type { StationContext } from './station-context';
import { compileToilet } from './toilets';

/** A stop at which a route sequence has a line call. */
export interface LineStop {
  readonly line: LineDefinition;
  readonly stopId: string;
}

function findUsualPaths(
  graph: StationGraph,
  platformCount: number
): Station['usualPaths'] {
  const endIndexes = Array.from(
    { length: platformCount + 1 },
    (_, index) => index
  );
  return endIndexes.map((from) =>
    endIndexes.map((to) => {
      const path = findPath(graph, { from, to });
      return path ? summarisePath(graph, path) : null;
    })
  );
}

function findStepFreeHours(
  { platforms }: StationContext,
  entrances: readonly CompiledEntrance[]
): Station['stepFreeHours'] {
  const hours = platforms
    .flatMap((platform) => platform.restrictions)
    .find((restriction) => restriction.kind === 'mondayToSaturdayEntrance');
  const hasOtherEntrance = entrances.some(
    ({ entrance }) => entrance.stepFree && entrance.name !== hours?.entrance
  );
  return hours && !hasOtherEntrance
    ? { opensAt: hours.opensAt, closesAt: hours.closesAt }
    : undefined;
}

function getArrivalSources(
  stationId: string,
  lineStops: readonly LineStop[]
): ArrivalSource[] {
  const sources = lineStops.map(({ line, stopId }) => ({
    stationId,
    stopId,
    lineId:
      line.mode === 'elizabeth' || line.mode === 'overground'
        ? line.id
        : undefined,
  }));
  return deduplicateBy(sources, ({ stopId, lineId }) => `${stopId}|${lineId}`);
}

/** The planner accepts every Underground NaPTAN id and ICS code, but rejects some rail ids. */
function getPlannerStopId(
  context: StationContext,
  lineStops: readonly LineStop[]
): string {
  const { station } = context.records;
  const stopId =
    lineStops.find(({ line }) => line.mode === 'tube')?.stopId ??
    getElement(context.stopPoints, 0).icsCode;
  if (!stopId)
    throw new DatasetError(
      `No icsCode for stationId "${station.UniqueId}" in ${station.location}`
    );
  return stopId;
}

export function compileStation(
  context: StationContext,
  lineStops: readonly LineStop[],
  entrances: readonly CompiledEntrance[]
): Station {
  const { records, platforms, stopPoints } = context;
  const id = records.station.UniqueId;
  const lines = findLineDefinitions(platforms.flatMap(getPlatformLineIds));
  const lineIds = lines.map((line) => line.id);
  const graph = compileGraph(context, entrances);
  const lifts = records.lifts
    .map((row) => compileLift(context, graph, row))
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));

  const usualPaths = findUsualPaths(graph, platforms.length);
  const footpathLinks =
    getLineGroups({ lineIds, platforms }).length > 1
      ? getFootpathLinks(context)
      : [];

  return {
    id,
    name: records.station.Name,
    aliases: STATION_ALIASES[id] ?? [],
    lat: Number(
      (sumBy(stopPoints, ({ lat }) => lat) / stopPoints.length).toFixed(5)
    ),
    lon: Number(
      (sumBy(stopPoints, ({ lon }) => lon) / stopPoints.length).toFixed(5)
    ),
    modes: MODES.filter((mode) => lines.some((line) => line.mode === mode)),
    lineIds,
    stepFreeRating: getStepFreeRating({ lifts, usualPaths }, platforms),
    stepFreeHours: findStepFreeHours(context, entrances),
    zone: records.station.FareZones.filter((zone) => /^\d+$/.test(zone)).join(
      '/'
    ),
    toiletIds: records.toilets.map((row) => compileToilet(row).id),
    entranceIds: entrances.map(({ entrance }) => entrance.id),
    stopIds: deduplicate([
      ...records.services.map((service) => service.StopAreaNaptanCode),
      ...stopPoints.flatMap((stopPoint) => [
        stopPoint.id,
        stopPoint.icsCode ?? stopPoint.id,
      ]),
    ]).sort(),
    plannerStopId: getPlannerStopId(context, lineStops),
    arrivalSources: getArrivalSources(id, lineStops),
    linkedStationIds: deduplicate([
      ...records.changes.map((change) => change.toStationId),
      ...lifts.flatMap((lift) => lift.sharedLiftId?.split('-')[0] ?? []),
    ]).filter((stationId) => stationId !== id),
    platforms,
    otherPlatformNumbers: deduplicate(
      records.platforms
        .filter(
          (row) =>
            row.PlatformNumber &&
            !platforms.some((platform) => platform.id === row.UniqueId)
        )
        .map((row) => row.PlatformNumber)
    ).sort(),
    lifts,
    facilities: compileFacilities(context),
    graph,
    usualPaths,
    footpathGraph:
      footpathLinks.length > 0
        ? compileGraph({ ...context, links: footpathLinks }, entrances)
        : undefined,
  };
}
