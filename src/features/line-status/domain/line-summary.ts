import {
  deduplicateBy,
  getAdjacentPairs,
  groupBy,
  sortBy,
} from '@/core/collections/collections';
import type { Period } from '@/core/time/period';
import {
  isInForce,
  type LineStatus,
} from '@/features/live-data/domain/line-status';
import { getSeverity } from '@/features/live-data/domain/severity';
import type { Line } from '@/features/network/domain/line';

export interface LineSummary {
  readonly lineId: string;
  /** The statuses in force, worst first. Empty if the line's status is unknown. */
  readonly statuses: readonly LineStatus[];
}

/** Statuses that share one reason. */
export interface StatusReason {
  readonly statuses: readonly [LineStatus, ...LineStatus[]];
  readonly periods: readonly Period[];
}

function sortBySeverity(statuses: readonly LineStatus[]): LineStatus[] {
  return sortBy(statuses, (status) => getSeverity(status.severity).rank);
}

export function getLineSummary(
  lineId: string,
  statuses: readonly LineStatus[],
  nowMs: number
): LineSummary {
  return {
    lineId,
    statuses: sortBySeverity(
      statuses.filter(
        (status) => status.lineId === lineId && isInForce(status, nowMs)
      )
    ),
  };
}

/** Returns a summary for every line, worst first. */
export function getLineSummaries(
  lines: readonly Line[],
  statuses: readonly LineStatus[],
  nowMs: number
): LineSummary[] {
  return sortBy(
    lines.map((line) => getLineSummary(line.id, statuses, nowMs)),
    (summary) => getSeverity(summary.statuses[0]?.severity).rank
  );
}

export function groupByReason(statuses: readonly LineStatus[]): StatusReason[] {
  return [
    ...groupBy(
      sortBySeverity(statuses),
      (status) => `${status.lineId}|${status.reason ?? status.severity}`
    ).values(),
  ].map((group) => ({
    statuses: group,
    periods: deduplicateBy(
      sortBy(
        group.flatMap((status) => status.periods),
        ({ from }) => Date.parse(from)
      ),
      ({ from, to }) => to && from + to
    ),
  }));
}

/** Returns the end stations of each connected part of a section. A closed loop has none. */
export function getSectionEnds(
  sequences: readonly (readonly string[])[]
): string[][] {
  const links = sequences.flatMap(getAdjacentPairs).flatMap(([from, to]) => [
    { from, to },
    { from: to, to: from },
  ]);
  const neighbours = new Map(
    [...groupBy(links, ({ from }) => from)].map(([from, group]) => [
      from,
      new Set(group.map(({ to }) => to)),
    ])
  );
  const parts: Set<string>[] = [];
  for (const startId of neighbours.keys()) {
    if (parts.some((part) => part.has(startId))) continue;
    const part = new Set([startId]);
    for (const stationId of part)
      neighbours
        .get(stationId)
        ?.forEach((neighbourId) => part.add(neighbourId));
    parts.push(part);
  }
  return parts.map((part) =>
    [...part].filter((stationId) => neighbours.get(stationId)?.size === 1)
  );
}
