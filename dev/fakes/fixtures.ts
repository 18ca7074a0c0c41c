import { getElement } from '@/core/collections/collections';
import { HOUR_MS } from '@/core/time/durations';
import { toIsoTimestamp } from '@/core/time/london-time';
import type { LiftOutage } from '@/features/live-data/domain/lift-state';
import type { LineStatus } from '@/features/live-data/domain/line-status';
import type { StationNotice } from '@/features/live-data/domain/station-notice';

/** A lift id starts with the id of its station. */
export function createOutage(
  liftIds: readonly string[],
  message = 'Engineers are working on a fault.'
): LiftOutage {
  return {
    stationId: getElement(getElement(liftIds, 0).split('-'), 0),
    liftIds: [...liftIds],
    message,
  };
}

export function createLineStatus(
  fields: Partial<LineStatus> & Pick<LineStatus, 'lineId'>
): LineStatus {
  return {
    severity: 10,
    label: 'Good Service',
    periods: [],
    isRealTime: false,
    ...fields,
  };
}

export function createNotice(
  fields: Partial<StationNotice> & Pick<StationNotice, 'stationId' | 'message'>
): StationNotice {
  return {
    stopIds: [],
    isClosure: false,
    isStanding: false,
    period: { from: toIsoTimestamp(Date.now() - HOUR_MS) },
    ...fields,
  };
}
