import {
  deduplicate,
  getAdjacentPairs,
  getElement,
  sortBy,
} from '@/core/collections/collections';
import {
  affectsSegment,
  isDisruption,
  type LineStatus,
} from '@/features/live-data/domain/line-status';
import type { Branch, Line } from '@/features/network/domain/line';
import { getSegmentKey } from '@/features/network/domain/line-routes';

export interface StripSegment {
  /** The worst status that covers the segment. */
  readonly status?: Pick<LineStatus, 'severity' | 'label'>;
}

export interface StripStop {
  readonly stationId: string;
  /** Absent at the ends of the strip. */
  readonly segmentAbove?: StripSegment;
  readonly segmentBelow?: StripSegment;
  /** Adjacent stations on other branches. */
  readonly junctionStationIds: readonly string[];
  readonly loopPart?: 'start' | 'middle' | 'end';
}

/** @param statuses - The line's statuses in force, worst first. */
function getSegments(
  branch: Branch,
  statuses: readonly LineStatus[]
): StripSegment[] {
  const disruptions = statuses.filter(isDisruption);
  return getAdjacentPairs(branch.stationIds).map((pair) => {
    const status = disruptions.find((candidate) =>
      affectsSegment(candidate, getSegmentKey(...pair))
    );
    return status
      ? { status: { severity: status.severity, label: status.label } }
      : {};
  });
}

export function countAffectedSegments(
  branch: Branch,
  statuses: readonly LineStatus[]
): number {
  return getSegments(branch, statuses).filter((segment) => segment.status)
    .length;
}

export function findMostAffectedBranch(
  line: Line,
  statuses: readonly LineStatus[]
): Branch {
  return getElement(
    sortBy(line.branches, (branch) => -countAffectedSegments(branch, statuses)),
    0
  );
}

function getLoopPart(
  stationIds: readonly string[],
  index: number
): StripStop['loopPart'] {
  const endIndex = stationIds.length - 1;
  const startIndex = stationIds.indexOf(getElement(stationIds, endIndex));
  if (startIndex === endIndex || index < startIndex) return undefined;
  if (index === startIndex) return 'start';
  return index === endIndex ? 'end' : 'middle';
}

export function getStripStops(
  line: Line,
  branch: Branch,
  statuses: readonly LineStatus[]
): StripStop[] {
  const { stationIds } = branch;
  const segments = getSegments(branch, statuses);
  return stationIds.map((stationId, index) => ({
    stationId,
    segmentAbove: segments[index - 1],
    segmentBelow: segments[index],
    junctionStationIds: deduplicate(
      line.hops
        .filter(
          (hop) =>
            hop.fromStationId === stationId &&
            !stationIds.includes(hop.toStationId)
        )
        .map((hop) => hop.toStationId)
    ),
    loopPart: getLoopPart(stationIds, index),
  }));
}
