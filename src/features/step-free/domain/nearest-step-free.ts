import { getRouteHops } from '@/features/network/domain/line-routes';
import { sortByDistance } from '@/features/network/domain/nearby-stations';
import type { Network } from '@/features/network/domain/network';
import { getPlatformLineIds } from '@/features/network/domain/platforms';
import type { Platform, Station } from '@/features/network/domain/station';

import {
  getEntryEnds,
  getExitEnds,
  getRouteAccess,
  isUsable,
} from './route-access';
import type { StationConditions } from './station-conditions';

export interface AccessContext {
  readonly network: Network;
  readonly getConditions: (station: Station) => StationConditions;
}

/** Whether a platform can be both entered from the street and left to it. */
export function isPlatformUsable(
  station: Station,
  conditions: StationConditions,
  platform: Platform
): boolean {
  return [getEntryEnds(platform), getExitEnds(platform)].every((ends) =>
    isUsable(getRouteAccess(station, conditions, ends))
  );
}

/** Finds the nearest other station where the trains that use `platform` can be reached step-free now. */
export function findNearestStepFreeStation(
  { network, getConditions }: AccessContext,
  station: Station,
  platform: Platform
): Station | undefined {
  const calls = getPlatformLineIds(platform)
    .map(network.getLine)
    .flatMap((line) => line.routes.map((route) => getRouteHops(line, route)))
    .filter((hops) =>
      hops.some(
        (hop) =>
          hop.departurePlatformIds.includes(platform.id) ||
          hop.arrivalPlatformIds.includes(platform.id)
      )
    )
    .flat()
    .flatMap((hop): [string, readonly string[]][] => [
      [hop.fromStationId, hop.departurePlatformIds],
      [hop.toStationId, hop.arrivalPlatformIds],
    ]);
  const platformIdsByStationId = new Map(calls);
  platformIdsByStationId.delete(station.id);

  return sortByDistance(
    [...platformIdsByStationId.keys()].map(network.getStation),
    station
  ).find((candidate) =>
    platformIdsByStationId
      .get(candidate.id)
      ?.every((platformId) =>
        isPlatformUsable(
          candidate,
          getConditions(candidate),
          network.getPlatform(platformId)
        )
      )
  );
}
