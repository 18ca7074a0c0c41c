import { getElement, sumBy } from '@/core/collections/collections';
import type {
  Itinerary,
  PlannedLeg,
} from '@/features/live-data/domain/itinerary';
import type { Network } from '@/features/network/domain/network';

import type { RideStep, RoutingEdge } from './routing-graph';

function getLegEnds(
  network: Network,
  fromId: string,
  toId: string
): Pick<PlannedLeg, 'fromId' | 'toId' | 'fromName' | 'toName' | 'disruptions'> {
  return {
    fromId,
    toId,
    fromName: network.getStation(fromId).name,
    toName: network.getStation(toId).name,
    disruptions: [],
  };
}

function createRideLeg(
  network: Network,
  steps: readonly RideStep[]
): PlannedLeg {
  const { line, terminusId, hop: firstHop } = getElement(steps, 0);
  const lastHop = getElement(steps, steps.length - 1).hop;
  const getStopId = (platformIds: readonly string[]): string | undefined =>
    network
      .getPlatform(getElement(platformIds, 0))
      .services.find((service) => service.lineId === line.id)?.stopId;
  return {
    ...getLegEnds(network, firstHop.fromStationId, lastHop.toStationId),
    mode: line.mode,
    lineId: line.id,
    fromStopId: getStopId(firstHop.departurePlatformIds),
    toStopId: getStopId(lastHop.arrivalPlatformIds),
    towards: network.getStation(terminusId).name,
    stops: steps.map(({ hop }) => ({
      stationId: hop.toStationId,
      name: network.getStation(hop.toStationId).name,
    })),
    minutes: Math.max(1, Math.round(sumBy(steps, ({ hop }) => hop.minutes))),
  };
}

/** Returns the steps from the boarding at `startIndex` until the traveller alights. */
function getRideSteps(
  route: readonly RoutingEdge[],
  startIndex: number
): RideStep[] {
  const endIndex = route.findIndex(
    (edge, index) => index > startIndex && !edge.step
  );
  return route
    .slice(startIndex, endIndex)
    .flatMap(({ step }) => (step && step.kind !== 'walk' ? step : []));
}

/** The duration includes entry, waits, changes and exit. */
export function createItinerary(
  network: Network,
  route: readonly RoutingEdge[]
): Itinerary {
  const legs = route.flatMap(({ step, minutes }, index): PlannedLeg[] => {
    if (step?.kind === 'walk')
      return [
        {
          ...getLegEnds(network, step.fromStationId, step.toStationId),
          mode: 'walking',
          stops: [],
          minutes,
        },
      ];
    return step?.kind === 'board'
      ? [createRideLeg(network, getRideSteps(route, index))]
      : [];
  });
  return {
    id: legs.map((leg) => `${leg.lineId ?? leg.mode}-${leg.toId}`).join('-'),
    legs,
    durationMinutes: Math.round(sumBy(route, (edge) => edge.minutes)),
  };
}
