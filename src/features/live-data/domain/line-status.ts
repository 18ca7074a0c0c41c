import * as v from 'valibot';

import { getAdjacentPairs } from '@/core/collections/collections';
import { overlapsPeriod } from '@/core/time/period';
import { getSegmentKey } from '@/features/network/domain/line-routes';

import { getSeverity } from './severity';

export const lineStatusSchema = v.object({
  lineId: v.string(),
  severity: v.number(),
  label: v.string(),
  reason: v.optional(v.string()),
  periods: v.array(v.object({ from: v.string(), to: v.optional(v.string()) })),
  isRealTime: v.boolean(),
  /** The whole line, or station id sequences. Absent if TfL gives no section. */
  section: v.optional(
    v.union([v.literal('wholeLine'), v.array(v.array(v.string()))])
  ),
});

/** One of a line's statuses. A line can have several at once. */
export type LineStatus = Readonly<v.InferOutput<typeof lineStatusSchema>>;

/** A real-time status holds until TfL withdraws it. Any other holds during its periods. */
export function isInForce(status: LineStatus, epochMs: number): boolean {
  return (
    status.isRealTime ||
    status.periods.length === 0 ||
    status.periods.some((period) => overlapsPeriod(period, epochMs))
  );
}

export function isDisruption(status: LineStatus): boolean {
  const { level } = getSeverity(status.severity);
  return level === 'severe' || level === 'minor';
}

/** Whether the status covers the track between two adjacent stations. */
export function affectsSegment(
  { section }: LineStatus,
  segmentKey: string
): boolean {
  if (section === 'wholeLine') return true;
  return (
    section?.some((stationIds) =>
      getAdjacentPairs(stationIds).some(
        (pair) => getSegmentKey(...pair) === segmentKey
      )
    ) ?? false
  );
}

function getStatusKey({ lineId, severity, reason }: LineStatus): string {
  return `${lineId}|${severity}|${reason}`;
}

/** Returns a string that changes whenever a line's statuses do. */
export function getStatusSignature(statuses: readonly LineStatus[]): string {
  return statuses.map(getStatusKey).sort().join('\n');
}

/** Replaces each status with its detailed versions, where they have been loaded. */
export function applyDetails(
  statuses: readonly LineStatus[],
  detailedStatuses: readonly LineStatus[]
): LineStatus[] {
  const currentKeys = new Set(statuses.map(getStatusKey));
  const detailedKeys = new Set(detailedStatuses.map(getStatusKey));
  return [
    ...statuses.filter((status) => !detailedKeys.has(getStatusKey(status))),
    ...detailedStatuses.filter((status) =>
      currentKeys.has(getStatusKey(status))
    ),
  ];
}
