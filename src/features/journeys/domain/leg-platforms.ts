import { deduplicate, getElement } from '@/core/collections/collections';
import type { PlannedLeg } from '@/features/live-data/domain/itinerary';
import type { Hop, Line } from '@/features/network/domain/line';
import { getRouteHops } from '@/features/network/domain/line-routes';
import type { Network } from '@/features/network/domain/network';
import {
  getLinePlatforms,
  isAtStop,
} from '@/features/network/domain/platforms';
import type { Platform, Station } from '@/features/network/domain/station';

export interface RideEnd {
  readonly station: Station;
  /** The platforms that the train may use. Empty if the line has none at the station. */
  readonly platforms: readonly Platform[];
}

/** A leg on one of the network's lines, with its candidate platforms. */
export interface Ride {
  readonly line: Line;
  readonly stationIds: readonly string[];
  readonly departure: RideEnd;
  readonly arrival: RideEnd;
}

/** Returns the hops of one route that visit `stationIds` in order, possibly with others between. */
function matchRoute(
  hops: readonly Hop[],
  stationIds: readonly string[]
): Hop[][] {
  return hops.flatMap((firstHop, startIndex) => {
    if (firstHop.fromStationId !== stationIds[0]) return [];
    let matchedCount = 1;
    for (let index = startIndex; index < hops.length; index += 1) {
      if (hops[index]?.toStationId === stationIds[matchedCount])
        matchedCount += 1;
      if (matchedCount === stationIds.length)
        return [hops.slice(startIndex, index + 1)];
    }
    return [];
  });
}

/** Returns the hops with which a train that calls at `stationIds` can start and end. */
function findEndHops(
  line: Line,
  stationIds: readonly string[]
): { readonly first: Hop[]; readonly last: Hop[] } {
  const runs = line.routes.flatMap((route) =>
    matchRoute(getRouteHops(line, route), stationIds)
  );
  const allStopsRuns = runs.filter(
    (run) => run.length === stationIds.length - 1
  );
  const bestRuns = allStopsRuns.length > 0 ? allStopsRuns : runs;
  if (bestRuns.length > 0) {
    return {
      first: bestRuns.map((run) => getElement(run, 0)),
      last: bestRuns.map((run) => getElement(run, run.length - 1)),
    };
  }
  const findHops = ([fromId, toId]: readonly string[]): Hop[] =>
    line.hops.filter(
      (hop) => hop.fromStationId === fromId && hop.toStationId === toId
    );
  return { first: findHops(stationIds), last: findHops(stationIds.slice(-2)) };
}

/** Returns `undefined` for a leg that is not between two stations on one of the network's lines. */
export function resolveRide(
  network: Network,
  leg: PlannedLeg
): Ride | undefined {
  if (!leg.lineId || !leg.fromId || !leg.toId) return undefined;
  const line = network.getLine(leg.lineId);
  const stationIds = [
    leg.fromId,
    ...leg.stops.slice(0, -1).flatMap((stop) => stop.stationId ?? []),
    leg.toId,
  ];
  const { first, last } = findEndHops(line, stationIds);

  /** Without a matching hop, every platform of the line is a candidate. */
  function resolveEnd(
    stationId: string,
    platformIds: readonly string[],
    stopId = ''
  ): RideEnd {
    const station = network.getStation(stationId);
    const platforms =
      platformIds.length > 0
        ? deduplicate(platformIds).map(network.getPlatform)
        : getLinePlatforms(station, line.id);
    const stopPlatforms = platforms.filter((platform) =>
      isAtStop(platform, stopId)
    );
    return {
      station,
      platforms: stopPlatforms.length > 0 ? stopPlatforms : platforms,
    };
  }

  // A train that ends its run at the station may use a bay platform or the opposite one.
  const isTerminating = leg.towards === leg.toName;
  return {
    line,
    stationIds,
    departure: resolveEnd(
      leg.fromId,
      first.flatMap((hop) => hop.departurePlatformIds),
      leg.fromStopId
    ),
    arrival: resolveEnd(
      leg.toId,
      isTerminating && leg.departureMs !== undefined
        ? []
        : last.flatMap((hop) => hop.arrivalPlatformIds),
      leg.toStopId
    ),
  };
}
