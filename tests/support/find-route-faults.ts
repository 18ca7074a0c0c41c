import { network } from './network';

// An independent check of a step-free route. It reads only the dataset, and shares no code with the router.

function isReachable(station, from, to, outLiftIds) {
  const visited = new Set([from]);
  for (const index of visited) {
    for (const edge of station.graph[index].edges)
      if (!outLiftIds.includes(edge.liftId)) visited.add(edge.to);
  }
  return visited.has(to);
}

const getNodeIndexes = (platformIds) =>
  platformIds.map((id) => network.getPlatform(id).nodeIndex);

const isAtStop = (platformIds, stopId) =>
  network
    .getPlatform(platformIds[0])
    .services.some((service) => service.stopId === stopId);

/** Returns the hops of an all-day route that calls at exactly the leg's stations, in its direction. */
function findHops({ lineId, fromId, fromStopId, toStopId, stops }) {
  const line = network.getLine(lineId);
  return line.routes
    .filter((route) => route.runsAllDay)
    .flatMap(({ hopIndexes }) =>
      hopIndexes.map((_, start) =>
        hopIndexes
          .slice(start, start + stops.length)
          .map((index) => line.hops[index])
      )
    )
    .find(
      (hops) =>
        hops[0].fromStationId === fromId &&
        stops.every(
          (stop, index) => hops[index]?.toStationId === stop.stationId
        ) &&
        isAtStop(hops[0].departurePlatformIds, fromStopId) &&
        isAtStop(hops.at(-1).arrivalPlatformIds, toStopId)
    );
}

export function findRouteFaults(
  { legs },
  { fromStationId, toStationId, outLiftIds, closedHop }
) {
  const faults = [];
  let position = { stationId: fromStationId, nodeIndexes: [0] };

  function checkTransfer(stationId, nodeIndexes) {
    if (stationId !== position.stationId)
      return faults.push(`Legs do not connect at ${stationId}`);
    const isStepFree = position.nodeIndexes.every((from) =>
      nodeIndexes.every((to) =>
        isReachable(network.getStation(stationId), from, to, outLiftIds)
      )
    );
    if (!isStepFree) faults.push(`No working step-free path at ${stationId}`);
  }

  for (const leg of legs) {
    const hops = findHops(leg);
    if (!hops)
      return [
        `No all-day ${leg.lineId} train from ${leg.fromId} to ${leg.toId}`,
      ];
    if (hops.includes(closedHop))
      faults.push(`Closed segment on ${leg.lineId}`);
    checkTransfer(leg.fromId, getNodeIndexes(hops[0].departurePlatformIds));
    position = {
      stationId: leg.toId,
      nodeIndexes: getNodeIndexes(hops.at(-1).arrivalPlatformIds),
    };
  }
  checkTransfer(toStationId, [0]);
  return faults;
}
