import { getElement } from '@/core/collections/collections';
import { strings } from '@/core/i18n/strings';
import { formatLineNames } from '@/features/network/domain/names';
import type { Network } from '@/features/network/domain/network';
import {
  findPlatformAtNode,
  getPlatformLineIds,
} from '@/features/network/domain/platforms';
import type { Restriction } from '@/features/network/domain/restriction';
import type { Station } from '@/features/network/domain/station';
import {
  findPath,
  type PathEdge,
  type PathEnds,
  summarisePath,
} from '@/features/network/domain/station-graph';

import {
  type AccessContext,
  findNearestStepFreeStation,
} from '../nearest-step-free';
import {
  findOpenPath,
  getAccessPath,
  getEndPlatforms,
  getRouteAccess,
  type RouteAccess,
} from '../route-access';
import { describePath, type GuideStep } from './guide-steps';
import { getRouteId } from './route-id';
import { getRouteRestrictions } from './route-restrictions';

export interface LiftRoute {
  readonly id: string;
  readonly stationId: string;
  readonly from: string;
  readonly to: string;
  readonly steps: readonly GuideStep[];
  readonly path: readonly PathEdge[];
  readonly liftIds: readonly string[];
  readonly minutes: number;
  readonly restrictions: readonly Restriction[];
}

export interface LiftGuide {
  readonly access: RouteAccess;
  /** The route to follow now. Absent if there is none. */
  readonly currentRoute?: LiftRoute;
  /** The usual route, if it cannot be used now. */
  readonly blockedRoute?: LiftRoute;
  /** Where to go instead, if there is no current route. */
  readonly nearestStation?: Station;
}

/** Returns "street" or the lines of a platform. */
export function getEndName(
  network: Network,
  station: Station,
  nodeIndex: number
): string {
  const platform = findPlatformAtNode(station, nodeIndex);
  return platform
    ? formatLineNames(getPlatformLineIds(platform).map(network.getLine))
    : strings.guides.street;
}

function createLiftRoute(
  network: Network,
  station: Station,
  path: readonly PathEdge[]
): LiftRoute {
  const ends = {
    from: getElement(path, 0).from,
    to: getElement(path, path.length - 1).to,
  };
  const summary = summarisePath(station.graph, path);
  return {
    id: getRouteId(station, ends),
    stationId: station.id,
    from: getEndName(network, station, ends.from),
    to: getEndName(network, station, ends.to),
    steps: describePath({ network, station, graph: station.graph }, path),
    path,
    liftIds: summary.liftIds,
    minutes: summary.minutes,
    restrictions: getRouteRestrictions(station, ends, summary),
  };
}

/** Builds the guide between two different ends of a station. */
export function getLiftGuide(
  context: AccessContext,
  station: Station,
  ends: PathEnds
): LiftGuide {
  const conditions = context.getConditions(station);
  const access = getRouteAccess(station, conditions, ends);
  const isBlocked =
    access.status === 'lost' || ('isDetour' in access && access.isDetour);
  const currentPath =
    getAccessPath(access) && findOpenPath(station, conditions, ends);
  const blockedPath = isBlocked ? findPath(station.graph, ends) : undefined;
  const platform = getEndPlatforms(station, ends).at(-1);
  return {
    access,
    currentRoute:
      currentPath && createLiftRoute(context.network, station, currentPath),
    blockedRoute:
      blockedPath && createLiftRoute(context.network, station, blockedPath),
    nearestStation:
      !currentPath && platform
        ? findNearestStepFreeStation(context, station, platform)
        : undefined,
  };
}
