import { getElement, groupBy } from '@/core/collections/collections';
import type { JourneyRequest } from '@/features/live-data/domain/itinerary';
import { affectsSegment } from '@/features/live-data/domain/line-status';
import { getSeverity } from '@/features/live-data/domain/severity';
import type { Line, Mode } from '@/features/network/domain/line';
import { getSegmentKey } from '@/features/network/domain/line-routes';

import type { JourneyContext } from '../journey';
import { getStatusesAt } from '../line-disruptions';
import type {
  CallNode,
  RideStep,
  RoutingEdge,
  RoutingGraph,
  StationNodes,
} from './routing-graph';
import { getTransferMinutes, type TransferContext } from './transfer-minutes';

/** Half of a typical daytime interval between trains. */
const WAIT_MINUTES: Readonly<Record<Mode, number>> = {
  tube: 2,
  elizabeth: 4,
  dlr: 4,
  overground: 6,
};

/** Being on a train at the end of one hop. */
interface RideNode {
  readonly node: number;
  readonly step: RideStep;
}

function addNode(graph: RoutingGraph): number {
  return graph.edges.push([]) - 1;
}

function addEdge(graph: RoutingGraph, edge: RoutingEdge): void {
  graph.edges[edge.from]?.push(edge);
}

function getCallNode(
  graph: RoutingGraph,
  nodes: Map<string, CallNode> | undefined,
  lineId: string,
  platformIds: readonly string[]
): number {
  const key = lineId + platformIds.join();
  const callNode = nodes?.get(key) ?? {
    node: addNode(graph),
    lineId,
    platforms: platformIds.map(graph.network.getPlatform),
  };
  nodes?.set(key, callNode);
  return callNode.node;
}

function addLine(graph: RoutingGraph, line: Line): void {
  const closures = graph.closures.filter((status) => status.lineId === line.id);
  const calls = line.hops.map((hop) => ({
    hop,
    isClosed: closures.some((status) =>
      affectsSegment(status, getSegmentKey(hop.fromStationId, hop.toStationId))
    ),
    boardingNode: getCallNode(
      graph,
      graph.stations.get(hop.fromStationId)?.boarding,
      line.id,
      hop.departurePlatformIds
    ),
    alightingNode: getCallNode(
      graph,
      graph.stations.get(hop.toStationId)?.alighting,
      line.id,
      hop.arrivalPlatformIds
    ),
  }));

  // Routes are built from their last hop backwards, so that those with the same remainder share nodes.
  const rides = new Map<string, RideNode>();
  function getRideNode(
    hopIndex: number,
    next: RideNode | undefined
  ): RideNode | undefined {
    const { hop, isClosed, boardingNode, alightingNode } = getElement(
      calls,
      hopIndex
    );
    const key = `${hopIndex}>${next?.node}`;
    if (isClosed || rides.has(key)) return rides.get(key);

    const node = addNode(graph);
    const terminusId = next?.step.terminusId ?? hop.toStationId;
    addEdge(graph, {
      from: boardingNode,
      to: node,
      minutes: WAIT_MINUTES[line.mode] + hop.minutes,
      step: { kind: 'board', line, hop, terminusId },
    });
    addEdge(graph, { from: node, to: alightingNode, minutes: 0 });
    if (next)
      addEdge(graph, {
        from: node,
        to: next.node,
        minutes: next.step.hop.minutes,
        step: next.step,
      });
    return rides
      .set(key, { node, step: { kind: 'stay', line, hop, terminusId } })
      .get(key);
  }

  for (const route of line.routes.filter(({ runsAllDay }) => runsAllDay)) {
    let next: RideNode | undefined;
    for (const hopIndex of [...route.hopIndexes].reverse())
      next = getRideNode(hopIndex, next);
  }
}

function addTransfers(
  graph: RoutingGraph,
  nodes: StationNodes,
  context: TransferContext
): void {
  const addTransfer = (from?: CallNode, to?: CallNode): void => {
    const minutes = getTransferMinutes(context, from, to);
    if (minutes !== undefined)
      addEdge(graph, {
        from: from?.node ?? nodes.origin,
        to: to?.node ?? nodes.destination,
        minutes,
      });
  };
  for (const to of nodes.boarding.values()) addTransfer(undefined, to);
  for (const [fromKey, from] of nodes.alighting) {
    addTransfer(from, undefined);
    for (const [toKey, to] of nodes.boarding) {
      // Waiting on the same platform gains nothing unless trains leave it for several destinations.
      if (toKey !== fromKey || graph.edges[to.node]?.length !== 1)
        addTransfer(from, to);
    }
  }
}

function addWalk(
  graph: RoutingGraph,
  fromStationId: string,
  toStationId: string,
  minutes: number
): void {
  const from = graph.stations.get(fromStationId);
  const to = graph.stations.get(toStationId);
  if (!from || !to || from === to) return;
  for (const fromNode of [from.origin, from.destination]) {
    for (const toNode of [to.origin, to.destination])
      addEdge(graph, {
        from: fromNode,
        to: toNode,
        minutes,
        step: { kind: 'walk', fromStationId, toStationId },
      });
  }
}

export function createRoutingGraph(
  context: JourneyContext,
  { timeMs, accessLevel }: Pick<JourneyRequest, 'timeMs' | 'accessLevel'>
): RoutingGraph {
  const { network } = context;
  const closures = getStatusesAt(context, timeMs).filter(
    (status) => getSeverity(status.severity).closes && status.section
  );
  const graph: RoutingGraph = {
    network,
    edges: [],
    stations: new Map(),
    closures,
  };
  for (const { id } of network.stations) {
    graph.stations.set(id, {
      origin: addNode(graph),
      destination: addNode(graph),
      boarding: new Map(),
      alighting: new Map(),
    });
  }
  for (const line of network.lines) addLine(graph, line);

  const timesByStationId = groupBy(
    network.interchangeTimes,
    (time) => time.stationId
  );
  for (const [stationId, nodes] of graph.stations) {
    const station = network.getStation(stationId);
    addTransfers(graph, nodes, {
      station,
      conditions: context.readConditions(station, timeMs),
      interchangeTimes: timesByStationId.get(stationId) ?? [],
      accessLevel,
    });
  }

  // No source says whether a walk between two stations is step-free.
  for (const { stationAId, stationBId, walkMinutes } of accessLevel
    ? []
    : network.interchanges) {
    if (!stationAId || !stationBId || !walkMinutes) continue;
    addWalk(graph, stationAId, stationBId, walkMinutes);
    addWalk(graph, stationBId, stationAId, walkMinutes);
  }
  return graph;
}
