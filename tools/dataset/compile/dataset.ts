import {
  deduplicate,
  getElement,
  groupBy,
  indexById,
} from '@/core/collections/collections';
import type { Dataset } from '@/features/network/domain/dataset';
import { createNetwork } from '@/features/network/domain/network';

import { STOP_ID_ALIASES } from '../curated/aliases';
import { GRAPH_CORRECTIONS } from '../curated/graph-corrections';
import { LINE_DEFINITIONS } from '../curated/lines';
import { resolveReference } from '../dataset-error';
import { readInterchangeLimits } from '../sources/interchange-limits';
import { readNaptan } from '../sources/naptan';
import { readRouteSequence } from '../sources/route-sequences';
import { readRunTimes } from '../sources/run-times';
import { readStationData } from '../sources/station-data';
import { readStopPoints } from '../sources/stop-points';
import { readStopStructure } from '../sources/stop-structure';
import { applyCorrection } from './apply-correction';
import { checkCuratedIds } from './check-curated-ids';
import { checkPlatformDirections } from './check-platform-directions';
import { compileEntrances } from './entrances';
import type { LineContext } from './hops';
import { compileInterchangeTimes } from './interchange-times';
import { compileInterchanges } from './interchanges';
import { compileLine, getStopPatterns } from './line';
import { compilePlatforms } from './platforms';
import { compileRiver } from './river';
import { compileStation, type LineStop } from './station';
import { groupStationRecords, type StationRecords } from './station-records';
import { compileToilet } from './toilets';
import { getSourceLinks, type Link } from './topology';

/** Joins the stops of the route sequences to stations, through PlatformServices.csv. */
function groupLineStops(
  lines: readonly Pick<LineContext, 'line' | 'sequence'>[],
  stationRecords: readonly StationRecords[]
): Map<string, LineStop[]> {
  const stationIdsByStopId = new Map(
    stationRecords.flatMap(({ station, services }) =>
      services.map((service) => [service.StopAreaNaptanCode, station.UniqueId])
    )
  );
  const lineStops = lines.flatMap((context) =>
    deduplicate(
      getStopPatterns(context).flatMap((pattern) => pattern.stopIds)
    ).map((stopId) => ({ ...context, stopId }))
  );
  return groupBy(lineStops, ({ stopId, sequence }) =>
    resolveReference(stationIdsByStopId, {
      field: 'stopId',
      value: STOP_ID_ALIASES[stopId] ?? stopId,
      location: sequence.location,
    })
  );
}

function getCorrectedLinks(records: StationRecords): Link[] {
  return GRAPH_CORRECTIONS.filter(
    ({ stationId }) => stationId === records.station.UniqueId
  ).reduce(
    (links, correction) => applyCorrection(records, links, correction),
    getSourceLinks(records)
  );
}

/**
 * Compiles the reference data. The same input always gives the same output.
 *
 * @throws DatasetError on the first invalid value or failed join.
 */
export function compileDataset(sourceDirectory: string): Dataset {
  const stationData = readStationData(sourceDirectory);
  const stationRecords = groupStationRecords(stationData).sort(
    (a, b) =>
      a.station.Name.localeCompare(b.station.Name, 'en') ||
      a.station.UniqueId.localeCompare(b.station.UniqueId, 'en')
  );
  const lineSources = LINE_DEFINITIONS.map((line) => ({
    line,
    sequence: readRouteSequence(sourceDirectory, line.id),
  }));
  const lineStopsByStationId = groupLineStops(lineSources, stationRecords);
  const tubeStops = [...lineStopsByStationId.values()]
    .flat()
    .filter(({ line }) => line.mode === 'tube');
  const stopStructure = readStopStructure(
    sourceDirectory,
    deduplicate(tubeStops.map(({ stopId }) => stopId))
  );
  const stopPointsById = indexById(readStopPoints(sourceDirectory));
  const naptan = readNaptan(sourceDirectory);

  const compiledStations = stationRecords.map((records) => {
    const { UniqueId, location } = records.station;
    const lineStops = resolveReference(lineStopsByStationId, {
      field: 'route sequence for stationId',
      value: UniqueId,
      location,
    });
    const stopPoints = deduplicate(lineStops.map(({ stopId }) => stopId)).map(
      (value) =>
        resolveReference(stopPointsById, {
          field: 'stop point',
          value,
          location,
        })
    );
    const context = {
      records,
      platforms: compilePlatforms(records),
      links: getCorrectedLinks(records),
      stopPoints,
      stopStructure,
      naptan,
    };
    const entrances = compileEntrances(context);
    return {
      station: compileStation(context, lineStops, entrances),
      entrances,
    };
  });
  const stations = compiledStations.map(({ station }) => station);
  const entrances = compiledStations.flatMap((compiled) => compiled.entrances);
  const stationsByStopId = new Map(
    stations.flatMap((station) =>
      station.stopIds.map((stopId) => [stopId, station])
    )
  );

  const dataset: Dataset = {
    sourceDate: getElement(stationData.feedInfo, 0).FeedStartDate.slice(
      0,
      'YYYY-MM-DD'.length
    ),
    stations,
    lines: lineSources.map((source) =>
      compileLine({
        ...source,
        runTimes: readRunTimes(sourceDirectory, source.line),
        stationsByStopId,
      })
    ),
    entrances: entrances.map(({ entrance }) => entrance),
    toilets: stationRecords.flatMap((records) =>
      records.toilets.map(compileToilet)
    ),
    interchanges: compileInterchanges(
      { stations, entrances, stopPointsById, stopStructure, naptan },
      readInterchangeLimits(sourceDirectory)
    ),
    interchangeTimes: stations.flatMap(compileInterchangeTimes),
    riverPolygons: compileRiver(sourceDirectory),
  };
  const network = createNetwork(dataset);
  checkCuratedIds(network);
  checkPlatformDirections(
    network,
    stationRecords.flatMap((records) => records.services)
  );
  return dataset;
}
