import type { AccessLevel } from '@/features/live-data/domain/itinerary';
import type { InterchangeTime } from '@/features/network/domain/dataset';
import type { Platform, Station } from '@/features/network/domain/station';
import {
  getAccessPath,
  getRouteAccess,
  isClosed,
  isUsable,
} from '@/features/step-free/domain/route-access';
import type { StationConditions } from '@/features/step-free/domain/station-conditions';

import { checkBoarding } from '../check-journey';
import { getCandidateEnds } from '../check-transfer';

// Estimates for standard mode, where the dataset has no time.
const STREET_MINUTES = 2;
const SAME_LINE_CHANGE_MINUTES = 2;
const LINE_CHANGE_MINUTES = 5;

/** The candidate platforms at which one line's trains in one direction call. */
export interface CallPoint {
  readonly lineId: string;
  readonly platforms: readonly Platform[];
}

export interface TransferContext {
  readonly station: Station;
  readonly conditions: StationConditions;
  readonly interchangeTimes: readonly InterchangeTime[];
  readonly accessLevel?: AccessLevel;
}

function getStandardMinutes(
  { interchangeTimes }: TransferContext,
  from?: CallPoint,
  to?: CallPoint
): number {
  if (!from || !to) return STREET_MINUTES;
  if (from.platforms.every((platform) => to.platforms.includes(platform)))
    return 0;
  if (from.lineId === to.lineId) return SAME_LINE_CHANGE_MINUTES;
  return (
    interchangeTimes.find(
      (time) => time.fromLineId === from.lineId && time.toLineId === to.lineId
    )?.minutes ?? LINE_CHANGE_MINUTES
  );
}

/**
 * Returns the time of a transfer, where an absent side is the street.
 *
 * @returns `undefined` unless the transfer works for every candidate platform.
 */
export function getTransferMinutes(
  context: TransferContext,
  from?: CallPoint,
  to?: CallPoint
): number | undefined {
  const { station, conditions, accessLevel } = context;
  if (!accessLevel) {
    return [from, to].some(
      (point) => point && isClosed(conditions, point.platforms)
    )
      ? undefined
      : getStandardMinutes(context, from, to);
  }

  let stepFreeMinutes = 0;
  for (const ends of getCandidateEnds({
    from: from?.platforms,
    to: to?.platforms,
  })) {
    const access = getRouteAccess(station, conditions, ends);
    if (!isUsable(access)) return undefined;
    stepFreeMinutes = Math.max(
      stepFreeMinutes,
      getAccessPath(access)?.minutes ?? 0
    );
  }
  if (
    accessLevel === 'train' &&
    [from, to].some(
      (point) => point && checkBoarding(point, point.lineId, conditions)
    )
  )
    return undefined;
  return stepFreeMinutes;
}
