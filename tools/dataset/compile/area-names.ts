import { deduplicate } from '@/core/collections/collections';
import {
  formatLineNames,
  formatPlatformNumbers,
} from '@/features/network/domain/names';
import {
  getPlatformLineIds,
  servesLine,
} from '@/features/network/domain/platforms';
import type { Platform } from '@/features/network/domain/station';

import { CURATED_AREA_NAMES } from '../curated/area-names';
import { findLineDefinitions } from '../curated/lines';
import type { PointRow } from '../sources/station-data';
import { getPointKind, type StationContext } from './station-context';
import { getLevelNeighbourIds } from './topology';

const AREA_NAMES: readonly (readonly [RegExp, string])[] = [
  [/^book|^bh|bh$|^.{0,2}th$|^th-|bhal|^luboo/i, 'the ticket hall'],
  [/^upcon/i, 'the upper concourse'],
  [/^micon/i, 'the middle concourse'],
  [/^loco/i, 'the lower concourse'],
  [/^conc/i, 'the concourse'],
  [/^fb(dg)?\b|^foot|^brid|^br?dg|bdge$/i, 'the footbridge'],
  [/^sub/i, 'the subway'],
  [/mez/i, 'the mezzanine'],
];

const RAIL_PLATFORM_CODE = /^rpl/i;

/** Returns "the Northern line", "Northern line platform 3" or, with one set of lines, "platform 3". */
export function getPlatformsName(
  platforms: readonly Platform[],
  allPlatforms: readonly Platform[]
): string {
  const lines = findLineDefinitions(platforms.flatMap(getPlatformLineIds));
  const linePlatforms = allPlatforms.filter((platform) =>
    lines.some((line) => servesLine(platform, line.id))
  );
  const hasMixedLines = platforms.some(
    (platform) => platform.services.length < lines.length
  );
  if (hasMixedLines && platforms.length < linePlatforms.length)
    return formatPlatformNumbers(platforms);
  if (linePlatforms.length === allPlatforms.length) {
    return platforms.length > 3 && platforms.length === allPlatforms.length
      ? 'the platforms'
      : formatPlatformNumbers(platforms);
  }
  return platforms.length === linePlatforms.length
    ? `the ${formatLineNames(lines)}`
    : `${formatLineNames(lines)} ${formatPlatformNumbers(platforms)}`;
}

function getLevelName(level: number): string {
  if (level === 0) return 'street level';
  return level > 0 ? `level ${level}` : `level −${-level}`;
}

/** Returns a noun phrase for an area. A code of unknown meaning gives only the level. */
export function getAreaName(context: StationContext, point: PointRow): string {
  const codeName =
    CURATED_AREA_NAMES[point.StationUniqueId]?.[point.AreaName] ??
    AREA_NAMES.find(([pattern]) => pattern.test(point.AreaName))?.[1];
  if (codeName) return codeName;
  if (getPointKind(context, point) !== 'area') return 'the street';

  const streetId = context.records.station.OutsideStationUniqueId;
  const neighbourIds = getLevelNeighbourIds(
    context.links,
    point.UniqueId
  ).filter((id) => id !== streetId);
  const nearbyIds = deduplicate([
    ...neighbourIds,
    ...neighbourIds.flatMap((id) => getLevelNeighbourIds(context.links, id)),
  ]);
  const platforms = context.platforms.filter((platform) =>
    nearbyIds.includes(platform.id)
  );
  const isRailArea = RAIL_PLATFORM_CODE.test(point.AreaName);
  if (isRailArea && (platforms.length === 0 || platforms.length > 5))
    return 'the National Rail platforms';
  return platforms.length > 0
    ? getPlatformsName(platforms, context.platforms)
    : getLevelName(point.Level);
}
