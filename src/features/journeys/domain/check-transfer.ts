import { deduplicate, deduplicateBy } from '@/core/collections/collections';
import type { Platform, Station } from '@/features/network/domain/station';
import {
  type PathEnds,
  STREET_NODE_INDEX,
} from '@/features/network/domain/station-graph';
import { getRouteRestrictions } from '@/features/step-free/domain/guides/route-restrictions';
import {
  getAccessPath,
  getRouteAccess,
  type RouteAccess,
} from '@/features/step-free/domain/route-access';
import type { StationConditions } from '@/features/step-free/domain/station-conditions';

import { isBlocking, type IssueReason, type Transfer } from './journey';

/** The candidate platforms on each side of a transfer. An absent side is the street. */
export interface TransferSides {
  readonly from?: readonly Platform[];
  readonly to?: readonly Platform[];
}

const STREET_SIDE = [{ nodeIndex: STREET_NODE_INDEX }];

export function getCandidateEnds(sides: TransferSides): PathEnds[] {
  const ends: PathEnds[] = [];
  for (const from of sides.from ?? STREET_SIDE) {
    for (const to of sides.to ?? STREET_SIDE)
      ends.push({ from: from.nodeIndex, to: to.nodeIndex });
  }
  return ends;
}

function getAccessReason(access: RouteAccess): IssueReason | undefined {
  switch (access.status) {
    case 'stepFree':
      return undefined;
    case 'unconfirmed':
      return access.doubt;
    case 'lost':
      return access.cause === 'liftOut' ? 'liftOut' : 'denied';
    case 'closed':
      return 'closed';
    case 'none':
      return 'notStepFree';
  }
}

/** Combines the results of candidate platforms: it blocks only if all do, and passes only if all do. */
export function combineReasons(
  reasons: readonly (IssueReason | undefined)[]
): IssueReason | undefined {
  const blockingReasons = reasons.filter(
    (reason) => reason && isBlocking(reason)
  );
  if (blockingReasons.length === reasons.length)
    return blockingReasons.includes('liftOut')
      ? 'liftOut'
      : (blockingReasons[0] ?? 'platformUncertain');
  return blockingReasons.length > 0
    ? 'platformUncertain'
    : reasons.find(Boolean);
}

function getTransferKind({ from, to }: TransferSides): Transfer['kind'] {
  if (!from) return 'entry';
  return to ? 'change' : 'exit';
}

export function checkTransfer(
  station: Station,
  conditions: StationConditions,
  sides: TransferSides
): Transfer {
  const candidates = getCandidateEnds(sides).map((ends) => {
    const access = getRouteAccess(station, conditions, ends);
    return {
      ends,
      access,
      path: getAccessPath(access) ?? station.usualPaths[ends.from]?.[ends.to],
    };
  });
  return {
    kind: getTransferKind(sides),
    stationId: station.id,
    routes: deduplicateBy(
      candidates,
      ({ ends, access, path }) =>
        `${ends.from === ends.to}|${access.status}|${path?.liftIds.join()}`
    ).map(({ ends }) => ends),
    liftIds: deduplicate(candidates.flatMap(({ path }) => path?.liftIds ?? [])),
    isDetour: candidates.some(
      ({ access }) => 'isDetour' in access && access.isDetour
    ),
    restrictions: deduplicateBy(
      candidates.flatMap(({ ends, path }) =>
        path ? getRouteRestrictions(station, ends, path) : []
      ),
      ({ kind }) => kind
    ),
    reason: combineReasons(
      candidates.map(({ access }) => getAccessReason(access))
    ),
  };
}
