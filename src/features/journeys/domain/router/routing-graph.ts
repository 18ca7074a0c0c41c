import type { LineStatus } from '@/features/live-data/domain/line-status';
import type { Hop, Line } from '@/features/network/domain/line';
import type { Network } from '@/features/network/domain/network';

import type { CallPoint } from './transfer-minutes';

export interface RideStep {
  readonly kind: 'board' | 'stay';
  readonly line: Line;
  readonly hop: Hop;
  readonly terminusId: string;
}

export interface WalkStep {
  readonly kind: 'walk';
  readonly fromStationId: string;
  readonly toStationId: string;
}

export interface RoutingEdge {
  readonly from: number;
  readonly to: number;
  readonly minutes: number;
  /** Absent for a move inside a station. */
  readonly step?: RideStep | WalkStep;
}

export interface CallNode extends CallPoint {
  readonly node: number;
}

export interface StationNodes {
  readonly origin: number;
  readonly destination: number;
  readonly boarding: Map<string, CallNode>;
  readonly alighting: Map<string, CallNode>;
}

/**
 * The usable network under one set of conditions. A journey runs from an origin
 * node to a boarding node, through one node for each hop of a route, to an
 * alighting node, and on to another boarding node or to a destination node.
 */
export interface RoutingGraph {
  readonly network: Network;
  /** Outgoing edges by node. */
  readonly edges: RoutingEdge[][];
  readonly stations: Map<string, StationNodes>;
  readonly closures: readonly LineStatus[];
}
