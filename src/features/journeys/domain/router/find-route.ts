import FlatQueue from 'flatqueue';

import { getMapValue } from '@/core/collections/collections';
import type { JourneyRequest } from '@/features/live-data/domain/itinerary';

import type { RoutingEdge, RoutingGraph } from './routing-graph';

export type StationPair = Pick<JourneyRequest, 'fromStationId' | 'toStationId'>;

/**
 * Finds the cheapest route with Dijkstra's algorithm.
 *
 * @param legPenalty - Minutes added for each train or walk. A large value minimises changes.
 */
export function findRoute(
  graph: RoutingGraph,
  { fromStationId, toStationId }: StationPair,
  legPenalty = 0
): RoutingEdge[] | undefined {
  const { origin } = getMapValue(graph.stations, fromStationId);
  const { destination } = getMapValue(graph.stations, toStationId);
  const { edges } = graph;
  const costs = new Float64Array(edges.length).fill(Infinity);
  const incomingEdges = new Array<RoutingEdge | undefined>(edges.length);
  const queue = new FlatQueue<number>();
  costs[origin] = 0;
  queue.push(origin, 0);

  for (
    let node = queue.pop();
    node !== undefined && node !== destination;
    node = queue.pop()
  ) {
    const nodeCost = costs[node] ?? Infinity;
    for (const edge of edges[node] ?? []) {
      const cost =
        nodeCost +
        edge.minutes +
        (edge.step && edge.step.kind !== 'stay' ? legPenalty : 0);
      if (cost < (costs[edge.to] ?? Infinity)) {
        costs[edge.to] = cost;
        incomingEdges[edge.to] = edge;
        // A dead end need not be expanded.
        if (edge.to === destination || edges[edge.to]?.length)
          queue.push(edge.to, cost);
      }
    }
  }

  const route: RoutingEdge[] = [];
  for (
    let edge = incomingEdges[destination];
    edge;
    edge = incomingEdges[edge.from]
  )
    route.unshift(edge);
  return route.length > 0 ? route : undefined;
}
