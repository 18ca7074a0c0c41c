import type { Network } from '@/features/network/domain/network';

import { STATION_ALIASES } from '../curated/aliases';
import { CURATED_AREA_NAMES } from '../curated/area-names';
import { ENTRANCE_STREETS } from '../curated/entrance-streets';
import {
  GRAPH_CORRECTIONS,
  SHARED_LIFT_IDS,
} from '../curated/graph-corrections';
import {
  JUNCTION_PLATFORMS,
  REVERSED_STOP_IDS,
  UNKNOWN_DIRECTION_PLATFORMS,
  USUAL_PLATFORM_NUMBERS,
} from '../curated/hop-platforms';
import { INTERCHANGE_ENDS } from '../curated/interchange-ends';
import { PART_TIME_ROUTES } from '../curated/part-time-routes';
import { DatasetError } from '../dataset-error';

const CURATED_IDS: Readonly<Record<string, readonly string[]>> = {
  'aliases.ts': Object.keys(STATION_ALIASES),
  'area-names.ts': Object.keys(CURATED_AREA_NAMES),
  'entrance-streets.ts': Object.keys(ENTRANCE_STREETS),
  'graph-corrections.ts': [
    ...GRAPH_CORRECTIONS.map(({ stationId }) => stationId),
    ...SHARED_LIFT_IDS.flat(),
  ],
  'hop-platforms.ts': [
    ...Object.keys(JUNCTION_PLATFORMS),
    ...Object.keys(UNKNOWN_DIRECTION_PLATFORMS),
    ...Object.values(JUNCTION_PLATFORMS)
      .flat()
      .flatMap(({ from, to }) => [...from, ...to]),
    ...Object.values(USUAL_PLATFORM_NUMBERS).flatMap(Object.keys),
    ...Object.values(REVERSED_STOP_IDS).flat(),
  ],
  'interchange-ends.ts': Object.values(INTERCHANGE_ENDS).flatMap(
    ({ stationId }) => stationId ?? []
  ),
  'part-time-routes.ts': PART_TIME_ROUTES.flatMap(
    ({ stopIds, allDaySection = [] }) => [...stopIds, ...allDaySection]
  ),
};

/** @throws DatasetError if a curated table names a station, stop or lift that the dataset lacks. */
export function checkCuratedIds(network: Network): void {
  for (const [fileName, ids] of Object.entries(CURATED_IDS)) {
    const unknownId = ids.find(
      (id) => !network.findStationByStopId(id) && !network.findLift(id)
    );
    if (unknownId)
      throw new DatasetError(`Unknown id "${unknownId}" in ${fileName}`);
  }
}
