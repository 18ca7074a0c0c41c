import { err, ok } from 'neverthrow';

import type { RequestError, RequestResult } from '@/core/errors/request-error';
import type { Arrival } from '@/features/live-data/domain/arrival';
import type { Itinerary } from '@/features/live-data/domain/itinerary';
import {
  createLiftReport,
  type LiftOutage,
} from '@/features/live-data/domain/lift-state';
import type { LineStatus } from '@/features/live-data/domain/line-status';
import type {
  LineStatusQuery,
  LiveDataSource,
} from '@/features/live-data/domain/live-data-source';
import type { StationNotice } from '@/features/live-data/domain/station-notice';
import type { Network } from '@/features/network/domain/network';

import { createFakeArrivals } from './fake-arrivals';
import { createFakeJourneys } from './fake-journeys';
import { createLineStatus } from './fixtures';

/** What the fake answers. It is read on each request, so a test can change it. */
export interface FakeLiveData {
  outages?: readonly LiftOutage[];
  notices?: readonly StationNotice[];
  /** A line without an entry has a good service. */
  lineStatuses?: readonly LineStatus[];
  plannedStatuses?: readonly LineStatus[];
  /** Replaces the generated arrivals. */
  arrivals?: readonly Arrival[];
  /** Replaces the generated journeys. */
  itineraries?: readonly Itinerary[];
  /** Fails every request. With `noResponse`, no request ever settles. */
  failure?: RequestError | 'noResponse';
  journeyFailure?: RequestError;
}

function getFakeStatuses(
  network: Network,
  { lineStatuses = [], plannedStatuses = [] }: FakeLiveData,
  query: LineStatusQuery
): LineStatus[] {
  if (query.kind === 'planned') return [...lineStatuses, ...plannedStatuses];
  if (query.kind === 'detail')
    return lineStatuses.filter((status) => status.lineId === query.lineId);
  const goodLines = network.lines.filter(
    (line) => !lineStatuses.some((status) => status.lineId === line.id)
  );
  return [
    // As with TfL, station sequences come only with a detail request.
    ...lineStatuses.map((status) =>
      status.section === 'wholeLine'
        ? status
        : { ...status, section: undefined }
    ),
    ...goodLines.map((line) => createLineStatus({ lineId: line.id })),
  ];
}

export function createFakeLiveDataSource(
  network: Network,
  data: FakeLiveData
): LiveDataSource {
  async function respond<Value>(
    getValue: () => Value,
    failure = data.failure
  ): Promise<RequestResult<Value>> {
    if (failure === 'noResponse') return new Promise(() => undefined);
    return failure ? err(failure) : ok(getValue());
  }

  return {
    getArrivals: (source) =>
      respond(() => ({
        arrivals: [...(data.arrivals ?? createFakeArrivals(network, source))],
      })),
    getLineStatuses: (query) =>
      respond(() => getFakeStatuses(network, data, query)),
    getLiftStates: () =>
      respond(() => createLiftReport(network, data.outages ?? [])),
    getStationNotices: () => respond(() => [...(data.notices ?? [])]),
    getJourneys: (request) =>
      respond(
        () => [...(data.itineraries ?? createFakeJourneys(network, request))],
        data.journeyFailure
      ),
  };
}
