import { err, ok } from 'neverthrow';

import type { RequestResult } from '@/core/errors/request-error';
import { type Fetch, fetchJson } from '@/core/http/fetch-json';
import { MINUTE_MS } from '@/core/time/durations';
import { formatLondonTime } from '@/core/time/london-time';
import type { Network } from '@/features/network/domain/network';

import type { JourneyRequest } from '../../domain/itinerary';
import type {
  LineStatusQuery,
  LiveDataSource,
} from '../../domain/live-data-source';
import { parseDepartures, parsePredictions } from './parse-arrivals';
import { parseJourneys } from './parse-journeys';
import { parseLiftStates } from './parse-lift-states';
import { parseLineStatuses } from './parse-line-statuses';
import { parseStationNotices } from './parse-station-notices';

const TFL_API_URL = 'https://api.tfl.gov.uk';
const RAIL_MODES = 'tube,elizabeth-line,dlr,overground';
const ACCESSIBILITY_PREFERENCES = {
  platform: 'StepFreeToPlatform',
  train: 'StepFreeToVehicle',
};

function getLineStatusPath(network: Network, query: LineStatusQuery): string {
  switch (query.kind) {
    case 'current':
      return `/Line/Mode/${RAIL_MODES}/Status`;
    case 'detail':
      return `/Line/${query.lineId}/Status?detail=true`;
    case 'planned': {
      const lineIds = network.lines.map((line) => line.id).join();
      return `/Line/${lineIds}/Status/${formatLondonTime(query.fromMs, 'isoDate')}/to/${formatLondonTime(query.toMs, 'isoDate')}`;
    }
  }
}

function getJourneyPath(
  network: Network,
  { fromStationId, toStationId, timeMs, timeIs, accessLevel }: JourneyRequest
): string {
  const parameters = [
    `date=${formatLondonTime(timeMs, 'compactDate')}`,
    `time=${formatLondonTime(timeMs, 'compactTime')}`,
    `timeIs=${timeIs === 'departing' ? 'Departing' : 'Arriving'}`,
    'calcOneDirection=true',
    `mode=${RAIL_MODES},walking,replacement-bus${accessLevel ? ',bus' : ''}`,
    ...(accessLevel
      ? [`accessibilityPreference=${ACCESSIBILITY_PREFERENCES[accessLevel]}`]
      : []),
  ];
  const from = network.getStation(fromStationId).plannerStopId;
  const to = network.getStation(toStationId).plannerStopId;
  return `/Journey/JourneyResults/${from}/to/${to}?${parameters.join('&')}`;
}

export function createTflLiveDataSource(
  network: Network,
  fetch: Fetch
): LiveDataSource {
  const fetchPath = (
    path: string,
    signal: AbortSignal
  ): Promise<RequestResult<unknown>> =>
    fetchJson(fetch, TFL_API_URL + path, signal);

  return {
    async getArrivals({ stationId, stopId, lineId }, signal) {
      if (lineId) {
        const response = await fetchPath(
          `/StopPoint/${stopId}/ArrivalDepartures?lineIds=${lineId}`,
          signal
        );
        return response.andThen((body) =>
          parseDepartures(network, body, { stationId, stopId, lineId })
        );
      }
      const response = await fetchPath(`/StopPoint/${stopId}/Arrivals`, signal);
      return response.andThen((body) =>
        parsePredictions(network, body, stationId)
      );
    },

    async getLineStatuses(query, signal) {
      const response = await fetchPath(
        getLineStatusPath(network, query),
        signal
      );
      return response.andThen((body) => parseLineStatuses(network, body));
    },

    async getLiftStates(signal) {
      const response = await fetchPath('/Disruptions/Lifts/v2/', signal);
      return response.andThen((body) => parseLiftStates(network, body));
    },

    async getStationNotices(signal) {
      const response = await fetchPath(
        `/StopPoint/Mode/${RAIL_MODES}/Disruption`,
        signal
      );
      return response.andThen((body) => parseStationNotices(network, body));
    },

    async getJourneys(request, signal) {
      const response = await fetchPath(
        getJourneyPath(network, request),
        signal
      );
      const notBeforeMs =
        request.timeIs === 'departing' ? request.timeMs - MINUTE_MS : undefined;
      // The planner answers "no journey found" with HTTP 404.
      return response
        .andThen((body) => parseJourneys(network, body, notBeforeMs))
        .orElse((error) =>
          error.kind === 'httpStatus' && error.status === 404
            ? ok([])
            : err(error)
        );
    },
  };
}
