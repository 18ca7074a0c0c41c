import { HOUR_MS } from '@/core/time/durations';
import {
  isInForce,
  type LineStatus,
} from '@/features/live-data/domain/line-status';

import type { JourneyContext } from './journey';

// A real-time status has no known end, so it says nothing about journeys further ahead.
const REAL_TIME_HORIZON_MS = 2 * HOUR_MS;

export function getStatusesAt(
  { lineStatuses, nowMs }: JourneyContext,
  atMs: number
): LineStatus[] {
  return lineStatuses.filter(
    (status) =>
      isInForce(status, atMs) &&
      (!status.isRealTime || atMs - nowMs <= REAL_TIME_HORIZON_MS)
  );
}
