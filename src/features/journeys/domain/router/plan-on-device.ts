import { deduplicate, getMapValue } from '@/core/collections/collections';
import type { Itinerary } from '@/features/live-data/domain/itinerary';
import { sortByDistance } from '@/features/network/domain/nearby-stations';

import type { Endpoint } from '../plan-form';
import { findRoute, type StationPair } from './find-route';
import { createItinerary } from './route-itinerary';
import type { RoutingGraph } from './routing-graph';

// Longer than any journey, so that one change fewer always wins.
const FEWEST_CHANGES_PENALTY = 1000;
const MAX_SUGGESTION_ATTEMPT_COUNT = 8;

const PAIR_FIELDS = { from: 'fromStationId', to: 'toStationId' } as const;

export interface NoRoute {
  readonly status: 'noRoute';
  /** An endpoint that cannot be used, or else the way between the two. */
  readonly blocker: Endpoint | 'connection';
  /** The lines at either endpoint that have a closure. */
  readonly closedLineIds: readonly string[];
  /** The nearest station that works in place of one endpoint. */
  readonly suggestion?: {
    readonly endpoint: Endpoint;
    readonly stationId: string;
  };
}

export type DevicePlan =
  | { readonly status: 'found'; readonly itineraries: readonly Itinerary[] }
  | NoRoute;

function isUsableAs(
  graph: RoutingGraph,
  stationId: string,
  endpoint: Endpoint
): boolean {
  const { origin, destination, alighting } = getMapValue(
    graph.stations,
    stationId
  );
  if (endpoint === 'from') return graph.edges[origin]?.length !== 0;
  return [...alighting.values()].some(({ node }) =>
    graph.edges[node]?.some((edge) => edge.to === destination)
  );
}

function findSuggestion(
  graph: RoutingGraph,
  pair: StationPair,
  endpoint: Endpoint
): NoRoute['suggestion'] {
  const field = PAIR_FIELDS[endpoint];
  // While the destination is unusable no route can exist, so any usable origin is progress.
  const needsRoute =
    endpoint === 'to' || isUsableAs(graph, pair.toStationId, 'to');
  const station = sortByDistance(
    graph.network.stations,
    graph.network.getStation(pair[field])
  )
    .filter(
      ({ id }) =>
        id !== pair.fromStationId &&
        id !== pair.toStationId &&
        isUsableAs(graph, id, endpoint)
    )
    .slice(0, MAX_SUGGESTION_ATTEMPT_COUNT)
    .find(
      ({ id }) => !needsRoute || findRoute(graph, { ...pair, [field]: id })
    );
  return station && { endpoint, stationId: station.id };
}

function explainNoRoute(graph: RoutingGraph, pair: StationPair): NoRoute {
  const endpoint = (['from', 'to'] as const).find(
    (candidate) => !isUsableAs(graph, pair[PAIR_FIELDS[candidate]], candidate)
  );
  const endpointLineIds = [pair.fromStationId, pair.toStationId].flatMap(
    (stationId) => graph.network.getStation(stationId).lineIds
  );
  return {
    status: 'noRoute',
    blocker: endpoint ?? 'connection',
    closedLineIds: deduplicate(
      graph.closures.map((status) => status.lineId)
    ).filter((lineId) => endpointLineIds.includes(lineId)),
    suggestion: endpoint
      ? findSuggestion(graph, pair, endpoint)
      : (findSuggestion(graph, pair, 'to') ??
        findSuggestion(graph, pair, 'from')),
  };
}

/** Returns the fastest route, followed by the one with fewest changes if that has fewer. */
export function planOnDevice(
  graph: RoutingGraph,
  pair: StationPair
): DevicePlan {
  const fastestRoute = findRoute(graph, pair);
  if (!fastestRoute) return explainNoRoute(graph, pair);
  const fastest = createItinerary(graph.network, fastestRoute);
  const simplestRoute =
    fastest.legs.length > 1
      ? findRoute(graph, pair, FEWEST_CHANGES_PENALTY)
      : undefined;
  const simplest =
    simplestRoute && createItinerary(graph.network, simplestRoute);
  return {
    status: 'found',
    itineraries:
      simplest && simplest.legs.length < fastest.legs.length
        ? [fastest, simplest]
        : [fastest],
  };
}
