import { type Coordinates, getDistanceMetres } from '@/core/location/geometry';
import type { Toilet } from '@/features/network/domain/dataset';
import { sortByDistance } from '@/features/network/domain/nearby-stations';
import type { Network } from '@/features/network/domain/network';

export const TOILET_FILTERS = [
  'accessible',
  'insideGates',
  'babyChange',
] as const;

export type ToiletFilter = (typeof TOILET_FILTERS)[number];

export interface ToiletResult {
  readonly stationId: string;
  readonly toilets: readonly Toilet[];
  readonly distanceMetres?: number;
}

/** Finds stations where one toilet meets every filter: nearest first, or A to Z without a position. */
export function findToilets(
  network: Network,
  filters: readonly ToiletFilter[],
  position?: Coordinates
): ToiletResult[] {
  const stations = network.stations.filter(
    (station) => station.toiletIds.length > 0
  );
  return (position ? sortByDistance(stations, position) : stations)
    .map((station) => ({
      stationId: station.id,
      toilets: station.toiletIds
        .map(network.getToilet)
        .filter((toilet) => filters.every((filter) => toilet[filter])),
      distanceMetres: position && getDistanceMetres(position, station),
    }))
    .filter((result) => result.toilets.length > 0);
}
