import { isDefined } from '@/core/collections/collections';
import { findPlatformAtNode } from '@/features/network/domain/platforms';
import {
  isStairlift,
  type Platform,
  type Station,
} from '@/features/network/domain/station';
import {
  findPath,
  type PathEdge,
  type PathEnds,
  type PathSummary,
  STREET_NODE_INDEX,
  summarisePath,
} from '@/features/network/domain/station-graph';

import type { Denial } from './denial';
import type { StationConditions } from './station-conditions';

export type Doubt =
  'noRouteInformation' | 'stairlift' | 'message' | 'liftsUnchecked';

export type RouteAccess =
  | {
      readonly status: 'stepFree';
      readonly path: PathSummary;
      readonly isDetour: boolean;
    }
  | {
      readonly status: 'unconfirmed';
      readonly doubt: Doubt;
      readonly path?: PathSummary;
      readonly isDetour?: boolean;
    }
  /** Step-free as a rule, but not now. */
  | { readonly status: 'lost'; readonly cause: 'liftOut' | 'message' }
  | { readonly status: 'closed' }
  /** Never step-free. */
  | { readonly status: 'none' };

export function getEntryEnds(platform: Platform): PathEnds {
  return { from: STREET_NODE_INDEX, to: platform.nodeIndex };
}

export function getExitEnds(platform: Platform): PathEnds {
  return { from: platform.nodeIndex, to: STREET_NODE_INDEX };
}

export function getEndPlatforms(
  station: Station,
  { from, to }: PathEnds
): Platform[] {
  return [
    findPlatformAtNode(station, from),
    findPlatformAtNode(station, to),
  ].filter(isDefined);
}

function getBlockedLiftIds(
  station: Station,
  { outLiftIds, denials }: StationConditions
): readonly string[] {
  if (!denials.some(({ kind }) => kind === 'sharedLifts')) return outLiftIds;
  return [
    ...outLiftIds,
    ...station.lifts.filter((lift) => lift.sharedLiftId).map((lift) => lift.id),
  ];
}

/** Finds the best path that avoids the lifts and entrances that cannot be used. */
export function findOpenPath(
  station: Station,
  conditions: StationConditions,
  ends: PathEnds
): PathEdge[] | undefined {
  const blockedIds = [
    ...getBlockedLiftIds(station, conditions),
    ...conditions.denials.flatMap((denial) =>
      denial.kind === 'entrance' ? denial.entranceIds : []
    ),
  ];
  return findPath(
    station.graph,
    ends,
    (edge) =>
      !blockedIds.includes(edge.liftId ?? '') &&
      !blockedIds.includes(station.graph[edge.to]?.entranceId ?? '')
  );
}

function findCurrentPath(
  station: Station,
  conditions: StationConditions,
  ends: PathEnds,
  usualPath: PathSummary
): PathSummary | undefined {
  const isUsualPathOpen =
    !conditions.denials.some(({ kind }) => kind === 'entrance') &&
    !getBlockedLiftIds(station, conditions).some((id) =>
      usualPath.liftIds.includes(id)
    );
  if (isUsualPathOpen) return usualPath;
  const path = findOpenPath(station, conditions, ends);
  return path && summarisePath(station.graph, path);
}

function countListed(
  platforms: readonly Platform[],
  platformIds: readonly string[]
): number {
  return platforms.filter((platform) => platformIds.includes(platform.id))
    .length;
}

function removesRoute(
  denial: Denial,
  endPlatforms: readonly Platform[],
  path: PathSummary
): boolean {
  if (
    !('platformIds' in denial) ||
    countListed(endPlatforms, denial.platformIds) === 0
  )
    return false;
  const usesStreet = endPlatforms.length === 1 || path.isViaStreet === true;
  switch (denial.kind) {
    case 'street':
      return usesStreet;
    case 'change':
      return countListed(endPlatforms, denial.otherPlatformIds) > 0;
    case 'platforms':
      // Two platforms that are cut off together still allow a level change between them.
      return (
        usesStreet ||
        path.liftIds.length > 0 ||
        countListed(endPlatforms, denial.platformIds) < 2
      );
    case 'closure':
    case 'doubt':
      return false;
  }
}

function hasDenial(
  { denials }: StationConditions,
  kind: 'closure' | 'doubt',
  platforms: readonly Platform[]
): boolean {
  return denials.some(
    (denial) =>
      denial.kind === kind && countListed(platforms, denial.platformIds) > 0
  );
}

/** Whether any of `platforms` is closed. */
export function isClosed(
  conditions: StationConditions,
  platforms: readonly Platform[]
): boolean {
  return hasDenial(conditions, 'closure', platforms);
}

function usesStairlift(station: Station, path: PathSummary): boolean {
  return (
    station.stepFreeRating === 'partial' &&
    station.lifts.some(
      (lift) => isStairlift(lift) && path.liftIds.includes(lift.id)
    )
  );
}

/**
 * Decides whether a route inside a station is step-free under `conditions`.
 * Pins, badges, guides and journeys all take their answer from here.
 */
export function getRouteAccess(
  station: Station,
  conditions: StationConditions,
  ends: PathEnds
): RouteAccess {
  const endPlatforms = getEndPlatforms(station, ends);
  const usualPath = station.usualPaths[ends.from]?.[ends.to];
  if (isClosed(conditions, endPlatforms)) return { status: 'closed' };
  if (usualPath && ends.from === ends.to)
    return { status: 'stepFree', path: usualPath, isDetour: false };
  if (endPlatforms.some((platform) => !platform.hasRouteInformation))
    return { status: 'unconfirmed', doubt: 'noRouteInformation' };
  if (!usualPath) return { status: 'none' };

  const path = findCurrentPath(station, conditions, ends, usualPath);
  if (
    !path ||
    conditions.denials.some((denial) =>
      removesRoute(denial, endPlatforms, path)
    )
  ) {
    return {
      status: 'lost',
      cause: usualPath.liftIds.some((id) => conditions.outLiftIds.includes(id))
        ? 'liftOut'
        : 'message',
    };
  }

  const isDetour =
    path !== usualPath && path.liftIds.join() !== usualPath.liftIds.join();
  if (usesStairlift(station, path))
    return { status: 'unconfirmed', doubt: 'stairlift', path, isDetour };
  if (hasDenial(conditions, 'doubt', endPlatforms))
    return { status: 'unconfirmed', doubt: 'message', path, isDetour };
  if (path.liftIds.some((id) => conditions.unknownLiftIds.includes(id)))
    return { status: 'unconfirmed', doubt: 'liftsUnchecked', path, isDetour };
  return { status: 'stepFree', path, isDetour };
}

/** Whether a route can be suggested: it is step-free as far as the latest data shows. */
export function isUsable(access: RouteAccess): boolean {
  return (
    access.status === 'stepFree' ||
    (access.status === 'unconfirmed' && access.doubt === 'liftsUnchecked')
  );
}

export function getAccessPath(access: RouteAccess): PathSummary | undefined {
  return 'path' in access ? access.path : undefined;
}
