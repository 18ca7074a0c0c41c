import { findPlatformAtNode } from '@/features/network/domain/platforms';
import type { Station } from '@/features/network/domain/station';
import type { PathEnds } from '@/features/network/domain/station-graph';

const SEPARATOR = '-to-';

function getEndSlug(station: Station, nodeIndex: number): string {
  const platform = findPlatformAtNode(station, nodeIndex);
  if (!platform) return 'street';
  return [
    platform.services[0]?.lineId,
    platform.direction,
    platform.number.toLowerCase(),
  ]
    .filter(Boolean)
    .join('-');
}

/** Returns an id such as "street-to-northern-northbound-3", which outlasts a dataset refresh. */
export function getRouteId(station: Station, { from, to }: PathEnds): string {
  return getEndSlug(station, from) + SEPARATOR + getEndSlug(station, to);
}

export function parseRouteId(
  station: Station,
  routeId: string
): PathEnds | undefined {
  const slugs = station.usualPaths.map((_, nodeIndex) =>
    getEndSlug(station, nodeIndex)
  );
  const [from = -1, to = -1] = routeId
    .split(SEPARATOR)
    .map((slug) => slugs.indexOf(slug));
  return from >= 0 && to >= 0 && from !== to ? { from, to } : undefined;
}
