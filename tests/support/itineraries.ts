import { getRouteHops } from '@/features/network/domain/line-routes';

import { getStation, network, NOW_MS } from './network';

/** Returns a leg on the shortest direct run between two stations, named as in the dataset. */
export function createRailLeg(lineId, fromName, toName) {
  const line = network.getLine(lineId);
  const [fromId, toId] = [fromName, toName].map((name) => getStation(name).id);
  const [hops] = line.routes
    .map((route) => getRouteHops(line, route))
    .map((routeHops) =>
      routeHops.slice(
        routeHops.findIndex((hop) => hop.fromStationId === fromId),
        routeHops.findIndex((hop) => hop.toStationId === toId) + 1
      )
    )
    .filter((run) => run[0]?.fromStationId === fromId)
    .sort((a, b) => a.length - b.length);
  const stops = hops.map((hop) => ({
    stationId: hop.toStationId,
    name: network.getStation(hop.toStationId).name,
  }));
  return {
    mode: line.mode,
    lineId,
    fromId,
    toId,
    fromName,
    toName,
    stops,
    minutes: 10,
    disruptions: [],
  };
}

export function createItineraryFixture(legs, departureMs = NOW_MS) {
  return {
    id: `${departureMs}-${legs.map((leg) => leg.lineId + leg.toId).join()}`,
    legs,
    durationMinutes: 30,
    times: { departureMs, arrivalMs: departureMs + 30 * 60_000 },
  };
}
