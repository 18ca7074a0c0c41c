import { join } from 'node:path';

import * as v from 'valibot';

import type { Coordinates } from '@/core/location/geometry';

import { allowBlank, numberCell, requiredCell, textCell } from './cells';
import { readCsvFile } from './read-file';

const stopSchema = v.object({
  ATCOCode: requiredCell,
  Street: textCell,
  Latitude: allowBlank(numberCell),
  Longitude: allowBlank(numberCell),
  Status: textCell,
});

const stopAreaSchema = v.object({
  ATCOCode: requiredCell,
  StopAreaRef: requiredCell,
});

export interface NaptanStop extends Coordinates {
  readonly id: string;
  /** Empty if unknown. */
  readonly street: string;
}

export interface Naptan {
  readonly entrances: readonly (NaptanStop & {
    readonly stopIds: readonly string[];
  })[];
  readonly busStops: readonly NaptanStop[];
}

function readActiveStops(filePath: string): NaptanStop[] {
  return readCsvFile(filePath, stopSchema).flatMap(
    ({ ATCOCode, Street, Latitude, Longitude, Status }) =>
      Status === 'active' && Latitude !== undefined && Longitude !== undefined
        ? { id: ATCOCode, street: Street, lat: Latitude, lon: Longitude }
        : []
  );
}

/** NaPTAN files the entrances of these two termini under the Underground stop. */
function findRailStopIds(entranceId: string): string[] | undefined {
  const railCode = /^4900(CHRX|VICTRIC)\d$/.exec(entranceId)?.[1];
  return railCode ? [`910G${railCode}`] : undefined;
}

export function readNaptan(sourceDirectory: string): Naptan {
  const directory = join(sourceDirectory, 'entrances');
  const stopAreas = readCsvFile(
    join(directory, 'naptan_entrance_stop_areas.csv'),
    stopAreaSchema
  );
  return {
    entrances: readActiveStops(join(directory, 'naptan_entrances.csv')).map(
      (entrance) => ({
        ...entrance,
        stopIds:
          findRailStopIds(entrance.id) ??
          stopAreas
            .filter((row) => row.ATCOCode === entrance.id)
            .map((row) => row.StopAreaRef),
      })
    ),
    busStops: readActiveStops(
      join(directory, 'naptan_london_bus_stops_with_street.csv.gz')
    ),
  };
}
