import { HOUR_MS } from '@/core/time/durations';
import { getLondonDayStartMs } from '@/core/time/london-time';
import { overlapsPeriod } from '@/core/time/period';
import type { LineStatus } from '@/features/live-data/domain/line-status';
import { PLANNED_DAY_COUNT } from '@/features/live-data/domain/live-data-source';
import { getSeverity } from '@/features/live-data/domain/severity';

import { groupByReason, type StatusReason } from './line-summary';

// A closure that ends at 01:29 belongs to the day before.
const SERVICE_DAY_START_MS = 3 * HOUR_MS;

export interface PlannedDay {
  readonly dayStartMs: number;
  readonly works: readonly StatusReason[];
}

function getServiceDayEndMs(nowMs: number, dayOffset: number): number {
  return getLondonDayStartMs(nowMs, dayOffset + 1) + SERVICE_DAY_START_MS - 1;
}

function findWorksBetween(
  statuses: readonly LineStatus[],
  startMs: number,
  endMs: number
): StatusReason[] {
  return groupByReason(
    statuses
      .filter(
        (status) =>
          !status.isRealTime && getSeverity(status.severity).level !== 'good'
      )
      .map((status) => ({
        ...status,
        periods: status.periods.filter((period) =>
          overlapsPeriod(period, startMs, endMs)
        ),
      }))
      .filter((status) => status.periods.length > 0)
  );
}

/** Returns the works of the next 14 days that have not started yet. */
export function getUpcomingWorks(
  statuses: readonly LineStatus[],
  nowMs: number
): StatusReason[] {
  const upcoming = statuses.map((status) => ({
    ...status,
    periods: status.periods.filter(({ from }) => Date.parse(from) > nowMs),
  }));
  return sortByStart(
    findWorksBetween(
      upcoming,
      nowMs,
      getServiceDayEndMs(nowMs, PLANNED_DAY_COUNT - 1)
    )
  );
}

function sortByStart(works: StatusReason[]): StatusReason[] {
  const getStartMs = (work: StatusReason): number =>
    Date.parse(work.periods[0]?.from ?? '');
  return works.sort((a, b) => getStartMs(a) - getStartMs(b));
}

/** Returns those of the next 14 London days that have works. */
export function groupWorksByDay(
  statuses: readonly LineStatus[],
  nowMs: number
): PlannedDay[] {
  return Array.from({ length: PLANNED_DAY_COUNT }, (_, dayOffset) => {
    const dayStartMs = getLondonDayStartMs(nowMs, dayOffset);
    const startMs = dayOffset === 0 ? nowMs : dayStartMs + SERVICE_DAY_START_MS;
    return {
      dayStartMs,
      works: findWorksBetween(
        statuses,
        startMs,
        getServiceDayEndMs(nowMs, dayOffset)
      ),
    };
  }).filter((day) => day.works.length > 0);
}
