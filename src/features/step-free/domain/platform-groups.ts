import { groupBy, sortBy } from '@/core/collections/collections';
import { getPlatformLineIds } from '@/features/network/domain/platforms';
import {
  DIRECTIONS,
  type Platform,
  type Station,
} from '@/features/network/domain/station';

import { getBoarding } from './boarding';
import { getEntryEnds, getRouteAccess } from './route-access';
import type { StationConditions } from './station-conditions';

/** Platforms with the same lines, direction and access. The first stands for all. */
export type PlatformGroup = readonly [Platform, ...Platform[]];

/** Splits `groups` by the set of lines that their platforms serve, keeping their order. */
export function splitGroupsByLines(
  groups: readonly PlatformGroup[]
): [PlatformGroup, ...PlatformGroup[]][] {
  return [
    ...groupBy(groups, ([platform]) =>
      getPlatformLineIds(platform).join()
    ).values(),
  ];
}

/** Returns the groups in line order, then direction order. */
export function groupPlatforms(
  station: Station,
  conditions: StationConditions
): PlatformGroup[] {
  const groups = groupBy(station.platforms, (platform) =>
    JSON.stringify([
      platform.direction,
      platform.entranceStreet,
      platform.services.map((service) => [
        service.lineId,
        getBoarding(service, conditions),
        service.boardingPoint,
      ]),
      getRouteAccess(station, conditions, getEntryEnds(platform)),
      station.usualPaths[platform.nodeIndex]?.map((path) => path?.liftIds),
    ])
  );
  const byDirection = sortBy([...groups.values()], ([{ direction }]) =>
    direction ? DIRECTIONS.indexOf(direction) : DIRECTIONS.length
  );
  return sortBy(byDirection, ([platform]) =>
    station.lineIds.findIndex((lineId) =>
      getPlatformLineIds(platform).includes(lineId)
    )
  );
}
