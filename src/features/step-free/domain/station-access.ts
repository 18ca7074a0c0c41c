import { getMapValue } from '@/core/collections/collections';
import type { LiftStatus } from '@/features/live-data/domain/lift-state';
import type { Network } from '@/features/network/domain/network';
import type { Platform, Station } from '@/features/network/domain/station';
import { getStepFreeRating } from '@/features/network/domain/step-free-rating';

import type { Denial } from './denial';
import type { AccessContext } from './nearest-step-free';
import {
  getAccessPath,
  getEntryEnds,
  getRouteAccess,
  isClosed,
  type RouteAccess,
} from './route-access';
import {
  createConditionsReader,
  type LiveInputs,
  type StationConditions,
} from './station-conditions';

export const PIN_COLOURS = {
  closed: 'red',
  noAccess: 'red',
  allLiftsOut: 'red',
  liftsOut: 'amber',
  reduced: 'amber',
  unconfirmed: 'amber',
  noLifts: 'grey',
  liftsUnknown: 'grey',
  noFaults: 'green',
} as const;

export type PinStatus = keyof typeof PIN_COLOURS;

export type PinColour = (typeof PIN_COLOURS)[PinStatus];

export interface StationAccess {
  readonly conditions: StationConditions;
  readonly pinStatus: PinStatus;
}

/** Returns the access from the street to each of `platforms`, in their order. */
export function getEntryAccesses(
  station: Station,
  conditions: StationConditions,
  platforms: readonly Platform[] = station.platforms
): RouteAccess[] {
  return platforms.map((platform) =>
    getRouteAccess(station, conditions, getEntryEnds(platform))
  );
}

export function countReachablePlatforms(
  station: Station,
  conditions: StationConditions
): number {
  return getEntryAccesses(station, conditions).filter(
    ({ status }) => status === 'stepFree'
  ).length;
}

export function getLiftStatus(
  conditions: StationConditions,
  liftId: string
): LiftStatus {
  if (conditions.outLiftIds.includes(liftId)) return 'out';
  return conditions.unknownLiftIds.includes(liftId) ? 'unknown' : 'working';
}

/** True also for an outage whose lift is not in the dataset. */
export function hasLiftOutage(conditions: StationConditions): boolean {
  return (
    conditions.outLiftIds.length > 0 ||
    conditions.messages.some(({ kind }) => kind === 'liftOutage')
  );
}

function findRedStatus(
  station: Station,
  conditions: StationConditions
): PinStatus | undefined {
  if (station.stepFreeRating === 'none') return undefined;
  const getAccess = (platform: Platform): RouteAccess =>
    getRouteAccess(station, conditions, getEntryEnds(platform));
  if (station.platforms.every((platform) => isClosed(conditions, [platform])))
    return 'closed';
  if (!station.platforms.some((platform) => getAccessPath(getAccess(platform))))
    return 'noAccess';
  const lifts = station.lifts.filter((lift) => lift.isStreetToPlatform);
  return lifts.length > 0 &&
    lifts.every((lift) => conditions.outLiftIds.includes(lift.id))
    ? 'allLiftsOut'
    : undefined;
}

function affectsNetwork(denial: Denial): boolean {
  return !('platformIds' in denial) || denial.platformIds.length > 0;
}

export function getPinStatus(
  station: Station,
  conditions: StationConditions
): PinStatus {
  const denials = conditions.denials.filter(affectsNetwork);
  if (hasLiftOutage(conditions))
    return findRedStatus(station, conditions) ?? 'liftsOut';
  if (denials.length > 0)
    return (
      findRedStatus(station, conditions) ??
      (denials.every(({ kind }) => kind === 'doubt')
        ? 'unconfirmed'
        : 'reduced')
    );
  if (station.lifts.length === 0) return 'noLifts';
  return conditions.unknownLiftIds.length > 0 ? 'liftsUnknown' : 'noFaults';
}

export function isDisrupted(pinStatus: PinStatus): boolean {
  return PIN_COLOURS[pinStatus] === 'red' || PIN_COLOURS[pinStatus] === 'amber';
}

export function getNetworkAccess(
  network: Network,
  inputs: LiveInputs,
  atMs: number
): Map<string, StationAccess> {
  const readConditions = createConditionsReader(network, inputs);
  return new Map(
    network.stations.map((station) => {
      const conditions = readConditions(station, atMs);
      return [
        station.id,
        { conditions, pinStatus: getPinStatus(station, conditions) },
      ];
    })
  );
}

export function createAccessContext(
  network: Network,
  accesses: ReadonlyMap<string, StationAccess>
): AccessContext {
  return {
    network,
    getConditions: (station) => getMapValue(accesses, station.id).conditions,
  };
}

export type StreetAccess =
  | 'full'
  | 'partial'
  | 'unchecked'
  | 'unconfirmed'
  | 'reduced'
  | 'lost'
  | 'closed'
  | 'unknown'
  | 'none';

/** Summarises how many of `platforms` are step-free from the street now. */
export function getStreetAccess(
  station: Station,
  conditions: StationConditions,
  platforms: readonly Platform[] = station.platforms
): StreetAccess {
  const rating = getStepFreeRating(station, platforms);
  const states = getEntryAccesses(station, conditions, platforms).map(
    (access) => (access.status === 'unconfirmed' ? access.doubt : access.status)
  );
  if (states.every((state) => state === 'closed')) return 'closed';
  if (rating === 'none')
    return states.includes('noRouteInformation') ? 'unknown' : 'none';
  if (
    states.every((state) =>
      ['lost', 'closed', 'none', 'noRouteInformation'].includes(state)
    )
  )
    return 'lost';
  if (states.includes('lost') || states.includes('closed')) return 'reduced';
  if (states.includes('message')) return 'unconfirmed';
  return states.includes('liftsUnchecked') ? 'unchecked' : rating;
}
