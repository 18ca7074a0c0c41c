import { join } from 'node:path';

import * as v from 'valibot';

import type { Coordinates } from '@/core/location/geometry';

import { readJsonFile } from './read-file';

export const STOP_POINT_MODES = ['tube', 'dlr', 'overground', 'elizabeth-line'];

const STATION_STOP_TYPES = ['NaptanMetroStation', 'NaptanRailStation'];

const stopPointsSchema = v.object({
  stopPoints: v.array(
    v.object({
      naptanId: v.string(),
      stopType: v.string(),
      icsCode: v.optional(v.string()),
      lat: v.number(),
      lon: v.number(),
      additionalProperties: v.array(
        v.object({ key: v.string(), value: v.string() })
      ),
    })
  ),
});

export interface StopPoint extends Coordinates {
  readonly id: string;
  readonly icsCode?: string;
  /** Keyed by lower-case property name. */
  readonly properties: ReadonlyMap<string, string>;
}

export function getStopPointsPath(
  sourceDirectory: string,
  mode: string
): string {
  return join(sourceDirectory, 'stop-points', `stoppoints-${mode}.json.gz`);
}

export function readStopPoints(sourceDirectory: string): StopPoint[] {
  return STOP_POINT_MODES.flatMap(
    (mode) =>
      readJsonFile(getStopPointsPath(sourceDirectory, mode), stopPointsSchema)
        .stopPoints
  )
    .filter((stopPoint) => STATION_STOP_TYPES.includes(stopPoint.stopType))
    .map(({ naptanId, icsCode, lat, lon, additionalProperties }) => ({
      id: naptanId,
      icsCode,
      lat,
      lon,
      properties: new Map(
        additionalProperties.map(({ key, value }) => [key.toLowerCase(), value])
      ),
    }));
}
