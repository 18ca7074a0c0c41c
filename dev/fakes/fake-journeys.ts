import { sumBy } from '@/core/collections/collections';
import { MINUTE_MS } from '@/core/time/durations';
import { createRoutingGraph } from '@/features/journeys/domain/router/create-routing-graph';
import { findRoute } from '@/features/journeys/domain/router/find-route';
import { createItinerary } from '@/features/journeys/domain/router/route-itinerary';
import type {
  Itinerary,
  JourneyRequest,
} from '@/features/live-data/domain/itinerary';
import type { LineStatus } from '@/features/live-data/domain/line-status';
import type { Network } from '@/features/network/domain/network';
import { createConditionsReader } from '@/features/step-free/domain/station-conditions';

import { createLineStatus } from './fixtures';

const DEPARTURE_OFFSETS_MINUTES = [2, 4, 9];

function findItinerary(
  network: Network,
  request: JourneyRequest,
  lineStatuses: readonly LineStatus[] = []
): Itinerary | undefined {
  const readConditions = createConditionsReader(network, {
    isLiftReportCurrent: false,
  });
  const route = findRoute(
    createRoutingGraph(
      {
        network,
        readConditions,
        areNoticesChecked: false,
        lineStatuses,
        nowMs: request.timeMs,
      },
      request
    ),
    request
  );
  return route && createItinerary(network, route);
}

function addTimes(
  itinerary: Itinerary,
  request: JourneyRequest,
  offsetMinutes: number
): Itinerary {
  const { legs, durationMinutes } = itinerary;
  const departureMs =
    request.timeMs +
    (request.timeIs === 'departing'
      ? offsetMinutes
      : -offsetMinutes - durationMinutes) *
      MINUTE_MS;
  const changeMinutes = Math.floor(
    (durationMinutes - sumBy(legs, (leg) => leg.minutes)) / (legs.length + 1)
  );
  return {
    ...itinerary,
    id: `${itinerary.id}-${departureMs}`,
    times: {
      departureMs,
      arrivalMs: departureMs + durationMinutes * MINUTE_MS,
    },
    legs: legs.map((leg, index) => {
      const legStartMs =
        departureMs +
        (changeMinutes +
          sumBy(
            legs.slice(0, index),
            ({ minutes }) => minutes + changeMinutes
          )) *
          MINUTE_MS;
      return {
        ...leg,
        departureMs: legStartMs,
        arrivalMs: legStartMs + leg.minutes * MINUTE_MS,
      };
    }),
  };
}

/** Returns three journeys for any pair. Like TfL's planner, it ignores lift outages. */
export function createFakeJourneys(
  network: Network,
  request: JourneyRequest
): Itinerary[] {
  const best =
    findItinerary(network, request) ??
    findItinerary(network, { ...request, accessLevel: undefined });
  if (!best) return [];
  const lastLineClosure = createLineStatus({
    lineId: best.legs.at(-1)?.lineId ?? '',
    severity: 2,
    section: 'wholeLine',
  });
  const other = findItinerary(network, request, [lastLineClosure]) ?? best;
  return DEPARTURE_OFFSETS_MINUTES.map((offsetMinutes, index) =>
    addTimes(index === 1 ? other : best, request, offsetMinutes)
  );
}
