import { getPlatformLineIds } from '@/features/network/domain/platforms';
import type { Platform } from '@/features/network/domain/station';

import { findLineDefinitions } from '../curated/lines';
import type { PointRow } from '../sources/station-data';
import type { StationContext } from './station-context';
import { getAreaId } from './station-records';
import { getLevelNeighbourIds, type Link } from './topology';

/** Matches area codes such as "NorSB", "EL EB" and "RPL-N". */
function hasDirectionCode(point: PointRow, platform: Platform): boolean {
  const letter = /([NSEW])B?$/.exec(point.AreaName)?.[1];
  return (
    letter !== undefined &&
    platform.direction?.startsWith(letter.toLowerCase()) === true
  );
}

/** Returns the area of a platform by the first rule that gives exactly one. */
function findPlatformPoint(
  context: StationContext,
  platform: Platform,
  points: readonly PointRow[]
): PointRow | undefined {
  const { areasById } = context.stopStructure;
  const serviceKeys = findLineDefinitions(getPlatformLineIds(platform)).map(
    (line) => line.serviceKey
  );
  const naptanCode = context.records.platforms.find(
    (row) => row.UniqueId === platform.id
  )?.PlatformNaptanCode;
  const neighbourIds = getLevelNeighbourIds(context.links, platform.id);
  const linePoints = points.filter((point) =>
    areasById
      .get(getAreaId(point))
      ?.serviceKeys.some((key) => serviceKeys.includes(key))
  );
  const linePrefixes = getPlatformLineIds(platform).map((lineId) =>
    lineId.slice(0, 2)
  );
  const matches = [
    linePoints.filter((point) => neighbourIds.includes(point.UniqueId)),
    linePoints.filter((point) => hasDirectionCode(point, platform)),
    linePoints.filter((point) => point.AreaName.includes(platform.number)),
    points.filter(
      (point) =>
        naptanCode && areasById.get(getAreaId(point))?.naptanCode === naptanCode
    ),
    points.filter((point) => neighbourIds.includes(point.UniqueId)).slice(0, 1),
    points.filter(
      (point) =>
        hasDirectionCode(point, platform) &&
        linePrefixes.includes(point.AreaName.slice(0, 2).toLowerCase())
    ),
  ];
  return matches.find((candidates) => candidates.length === 1)?.[0];
}

/** Returns the stop-structure footpaths inside a station, joined to its platforms. */
export function getFootpathLinks(context: StationContext): Link[] {
  const { points } = context.records;
  const pointIdsByAreaId = new Map(
    points.map((point) => [getAreaId(point), point.UniqueId])
  );
  const areaLinks = context.stopStructure.footpaths.flatMap(
    ({ fromAreaId, toAreaId, kind, minutes }) => {
      const from = pointIdsByAreaId.get(fromAreaId);
      const to = pointIdsByAreaId.get(toAreaId);
      return from && to && from !== to ? { from, to, kind, minutes } : [];
    }
  );
  const linkedPoints = points.filter((point) =>
    areaLinks.some((link) => link.from === point.UniqueId)
  );
  const platformLinks = context.platforms.flatMap((platform): Link[] => {
    const point = findPlatformPoint(context, platform, linkedPoints);
    if (!point) return [];
    return [
      { from: platform.id, to: point.UniqueId, kind: 'passage' },
      { from: point.UniqueId, to: platform.id, kind: 'passage' },
    ];
  });
  return [...areaLinks, ...platformLinks];
}
