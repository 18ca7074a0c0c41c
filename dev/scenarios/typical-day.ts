import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time/durations';
import { getLondonDayStartMs, toIsoTimestamp } from '@/core/time/london-time';
import type { Period } from '@/core/time/period';
import type { LineStatus } from '@/features/live-data/domain/line-status';

import type { FakeLiveData } from '../fakes/fake-live-data-source';
import {
  createLineStatus,
  createNotice,
  createOutage,
} from '../fakes/fixtures';

/** From 04:30 on the first day to 01:29 after the last. Offsets are in days from today. */
function createClosurePeriod(
  firstDayOffset: number,
  lastDayOffset: number
): Period {
  return {
    from: toIsoTimestamp(
      getLondonDayStartMs(Date.now(), firstDayOffset) + 4.5 * HOUR_MS
    ),
    to: toIsoTimestamp(
      getLondonDayStartMs(Date.now(), lastDayOffset + 1) + 89 * MINUTE_MS
    ),
  };
}

export function createDistrictPartClosure(): LineStatus {
  return createLineStatus({
    lineId: 'district',
    severity: 5,
    label: 'Part Closure',
    reason: 'Track work has closed the Richmond branch. Replacement buses run.',
    periods: [createClosurePeriod(-1, 1)],
    section: [['940GZZLUTNG', 'HUBGUN', 'HUBKWG', 'HUBRMD']],
  });
}

/** A few lifts out, a few lines disrupted and a few notices. */
export function createTypicalDay(): FakeLiveData {
  const realTime = {
    isRealTime: true,
    periods: [{ from: toIsoTimestamp(Date.now() - 40 * MINUTE_MS) }],
  };
  return {
    outages: [
      createOutage(
        ['HUBTCR-Lift-4'],
        'Engineers are repairing Lift D. Allow a few extra minutes to reach the Northern line.'
      ),
      createOutage(
        ['HUBZCW-Lift-4'],
        'There is no step-free access between the street and the ticket hall while a new lift is fitted.'
      ),
      createOutage(
        ['HUBBDS-Lift-3'],
        'A lift has broken down, so step-free access is not available to the Central line.'
      ),
      createOutage(
        ['910GHMPSTDH-Lift-2'],
        'A lift has broken down, so step-free access is not available to the eastbound platform.'
      ),
      createOutage(['HUBLCY-Lift-1']),
    ],
    notices: [
      createNotice({
        stationId: '940GZZLUBKH',
        message:
          'The station is unstaffed today, so boarding ramps are not available.',
      }),
      createNotice({
        stationId: '940GZZLUGPK',
        message:
          'During an inspection there will be no step-free access to the Piccadilly line.',
        period: {
          from: toIsoTimestamp(
            getLondonDayStartMs(Date.now(), 5) + 5 * HOUR_MS
          ),
          to: toIsoTimestamp(Date.now() + 6 * DAY_MS),
        },
      }),
    ],
    lineStatuses: [
      createDistrictPartClosure(),
      createLineStatus({
        lineId: 'windrush',
        severity: 6,
        label: 'Severe Delays',
        reason:
          'A broken-down train at Surrey Quays is holding up the whole line.',
        section: 'wholeLine',
        ...realTime,
      }),
      createLineStatus({
        lineId: 'central',
        severity: 9,
        label: 'Minor Delays',
        reason: 'Trains are running slowly near Woodford after a signal fault.',
        section: [['940GZZLULYS', '940GZZLUSNB', '940GZZLUSWF', '940GZZLUWOF']],
        ...realTime,
      }),
    ],
    plannedStatuses: [
      createLineStatus({
        lineId: 'district',
        severity: 5,
        label: 'Part Closure',
        reason: 'Trains will not run east of Barking.',
        periods: [createClosurePeriod(7, 8)],
      }),
      createLineStatus({
        lineId: 'suffragette',
        severity: 4,
        label: 'Planned Closure',
        reason: 'The whole line will be closed for bridge repairs.',
        periods: [createClosurePeriod(8, 8)],
      }),
    ],
  };
}
