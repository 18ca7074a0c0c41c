import FlatQueue from 'flatqueue';

import { getElement, sumBy } from '@/core/collections/collections';

/** Node 0 is the street, nodes 1 to n are the n platforms, and the rest are areas. */
export type StationGraph = readonly GraphNode[];

export const STREET_NODE_INDEX = 0;

export interface GraphNode {
  readonly kind: 'street' | 'entrance' | 'area' | 'platform';
  /** A noun phrase such as "the ticket hall" or "platforms 1 and 2". */
  readonly name: string;
  /** 0 at the street and negative below it. Absent if unknown. */
  readonly level?: number;
  readonly entranceId?: string;
  readonly edges: readonly GraphEdge[];
}

export type EdgeKind = 'passage' | 'ramp' | 'lift' | 'stairs' | 'escalator';

export interface GraphEdge {
  /** The index of the node that the edge leads to. */
  readonly to: number;
  readonly kind: EdgeKind;
  readonly minutes: number;
  readonly liftId?: string;
}

/** Two node indexes of one station. */
export interface PathEnds {
  readonly from: number;
  readonly to: number;
}

export type PathEdge = GraphEdge & PathEnds;

export interface PathSummary {
  readonly liftIds: readonly string[];
  readonly minutes: number;
  /** Set if a change of platform leaves the station on the way. */
  readonly isViaStreet?: true;
}

// Penalties are in minutes. They rank paths and are not part of a path's duration.
const LIFT_PENALTY = 0.5;
const STREET_PENALTY = 10;

function getEdgeCost(graph: StationGraph, edge: GraphEdge): number {
  const leadsOutdoors = graph[edge.to]?.kind === 'street';
  return (
    edge.minutes +
    (edge.liftId ? LIFT_PENALTY : 0) +
    (leadsOutdoors ? STREET_PENALTY : 0)
  );
}

/**
 * Finds the best path with Dijkstra's algorithm.
 *
 * @returns The edges in travel order, or `undefined` if no path uses only allowed edges.
 */
export function findPath(
  graph: StationGraph,
  { from, to }: PathEnds,
  isEdgeAllowed: (edge: GraphEdge) => boolean = () => true
): PathEdge[] | undefined {
  const costs = new Float64Array(graph.length).fill(Infinity);
  const incomingEdges = new Map<number, PathEdge>();
  const queue = new FlatQueue<number>();
  costs[from] = 0;
  queue.push(from, 0);

  for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
    if (index === to) return tracePath(incomingEdges, to);
    const nodeCost = getElement(costs, index);
    for (const edge of getElement(graph, index).edges) {
      const cost = nodeCost + getEdgeCost(graph, edge);
      if (cost < getElement(costs, edge.to) && isEdgeAllowed(edge)) {
        costs[edge.to] = cost;
        incomingEdges.set(edge.to, { ...edge, from: index });
        queue.push(edge.to, cost);
      }
    }
  }
  return undefined;
}

function tracePath(
  incomingEdges: ReadonlyMap<number, PathEdge>,
  endIndex: number
): PathEdge[] {
  const path: PathEdge[] = [];
  for (
    let edge = incomingEdges.get(endIndex);
    edge;
    edge = incomingEdges.get(edge.from)
  ) {
    path.unshift(edge);
  }
  return path;
}

export function summarisePath(
  graph: StationGraph,
  path: readonly PathEdge[]
): PathSummary {
  const isChange =
    path[0]?.from !== STREET_NODE_INDEX &&
    path.at(-1)?.to !== STREET_NODE_INDEX;
  const isViaStreet =
    isChange && path.some((edge) => graph[edge.to]?.kind === 'street');
  return {
    liftIds: path.flatMap((edge) => edge.liftId ?? []),
    minutes:
      path.length === 0
        ? 0
        : Math.max(1, Math.round(sumBy(path, (edge) => edge.minutes))),
    ...(isViaStreet && { isViaStreet }),
  };
}
