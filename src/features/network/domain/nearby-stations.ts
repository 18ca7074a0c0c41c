import { sortBy } from '@/core/collections/collections';
import { type Coordinates, getDistanceMetres } from '@/core/location/geometry';

import type { Station } from './station';

const MAX_DISTANCE_FROM_NETWORK_METRES = 25_000;

export function sortByDistance(
  stations: readonly Station[],
  position: Coordinates
): Station[] {
  return sortBy(stations, (station) => getDistanceMetres(position, station));
}

export function isNearNetwork(
  stations: readonly Station[],
  position: Coordinates
): boolean {
  return stations.some(
    (station) =>
      getDistanceMetres(position, station) <= MAX_DISTANCE_FROM_NETWORK_METRES
  );
}
