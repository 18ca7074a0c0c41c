import { groupBy } from '@/core/collections/collections';

import type { Platform, Station } from './station';

/** Lines that use exactly the same platforms at a station. */
export interface LineGroup {
  readonly lineIds: readonly [string, ...string[]];
  readonly platforms: readonly Platform[];
}

export function servesLine(platform: Platform, lineId: string): boolean {
  return platform.services.some((service) => service.lineId === lineId);
}

export function isAtStop(platform: Platform, stopId: string): boolean {
  return platform.services.some((service) => service.stopId === stopId);
}

export function getPlatformLineIds(platform: Platform): string[] {
  return platform.services.map((service) => service.lineId);
}

export function getLinePlatforms(
  station: Pick<Station, 'platforms'>,
  lineId: string
): Platform[] {
  return station.platforms.filter((platform) => servesLine(platform, lineId));
}

export function getLineGroups(
  station: Pick<Station, 'lineIds' | 'platforms'>
): LineGroup[] {
  const groups = groupBy(station.lineIds, (lineId) =>
    getLinePlatforms(station, lineId)
      .map((platform) => platform.nodeIndex)
      .join()
  );
  return [...groups.values()].map((lineIds) => ({
    lineIds,
    platforms: getLinePlatforms(station, lineIds[0]),
  }));
}

/** Returns `undefined` for the street and for areas. */
export function findPlatformAtNode(
  station: Station,
  nodeIndex: number
): Platform | undefined {
  return station.platforms[nodeIndex - 1];
}
