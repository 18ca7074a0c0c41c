import { getMapValue, indexById } from '@/core/collections/collections';

import type { Dataset, Toilet } from './dataset';
import type { Line } from './line';
import type { Entrance, Lift, Platform, Station } from './station';

/**
 * The dataset with its lookups. A `find` function takes an id from outside
 * (a link, storage or the API). A `get` function takes an id from the dataset
 * and throws if it is unknown.
 */
export interface Network extends Dataset {
  readonly lifts: readonly Lift[];
  readonly findStation: (stationId: string) => Station | undefined;
  readonly findStationByStopId: (stopId: string) => Station | undefined;
  readonly findLine: (lineId: string) => Line | undefined;
  readonly findLift: (liftId: string) => Lift | undefined;
  readonly getStation: (stationId: string) => Station;
  readonly getLine: (lineId: string) => Line;
  readonly getLift: (liftId: string) => Lift;
  readonly getPlatform: (platformId: string) => Platform;
  readonly getEntrance: (entranceId: string) => Entrance;
  readonly getToilet: (toiletId: string) => Toilet;
}

export function createNetwork(dataset: Dataset): Network {
  const { stations } = dataset;
  const lifts = stations.flatMap((station) => station.lifts);
  const stationsById = indexById(stations);
  const linesById = indexById(dataset.lines);
  const liftsById = indexById(lifts);
  const platformsById = indexById(
    stations.flatMap((station) => station.platforms)
  );
  const entrancesById = indexById(dataset.entrances);
  const toiletsById = indexById(dataset.toilets);
  const stationsByStopId = new Map(stationsById);
  for (const station of stations) {
    for (const stopId of station.stopIds) stationsByStopId.set(stopId, station);
  }

  return {
    ...dataset,
    lifts,
    findStation: (stationId) => stationsById.get(stationId),
    findStationByStopId: (stopId) => stationsByStopId.get(stopId),
    findLine: (lineId) => linesById.get(lineId),
    findLift: (liftId) => liftsById.get(liftId),
    getStation: (stationId) => getMapValue(stationsById, stationId),
    getLine: (lineId) => getMapValue(linesById, lineId),
    getLift: (liftId) => getMapValue(liftsById, liftId),
    getPlatform: (platformId) => getMapValue(platformsById, platformId),
    getEntrance: (entranceId) => getMapValue(entrancesById, entranceId),
    getToilet: (toiletId) => getMapValue(toiletsById, toiletId),
  };
}
