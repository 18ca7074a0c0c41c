import {
  deduplicate,
  getAdjacentPairs,
  isDefined,
  sortBy,
} from '@/core/collections/collections';
import type {
  Itinerary,
  JourneyRequest,
  PlannedLeg,
} from '@/features/live-data/domain/itinerary';
import {
  affectsSegment,
  isDisruption,
  type LineStatus,
} from '@/features/live-data/domain/line-status';
import { getSeverity } from '@/features/live-data/domain/severity';
import { getSegmentKey } from '@/features/network/domain/line-routes';
import {
  findHardestService,
  getBoarding,
  reachesTrain,
} from '@/features/step-free/domain/boarding';
import type { StationConditions } from '@/features/step-free/domain/station-conditions';

import { checkTransfer, combineReasons } from './check-transfer';
import {
  isBlocking,
  type IssueReason,
  type Journey,
  type JourneyContext,
  type JourneyIssue,
  type JourneyLeg,
  type TrainCall,
  type Verdict,
} from './journey';
import { resolveRide, type Ride, type RideEnd } from './leg-platforms';
import { getStatusesAt } from './line-disruptions';

export type CheckOptions = Pick<JourneyRequest, 'timeMs' | 'accessLevel'>;

interface RideLeg {
  readonly leg: PlannedLeg;
  readonly ride: Ride;
  readonly previousRide?: Ride;
  readonly nextRide?: Ride;
}

function createIssues(
  stationName: string,
  ...reasons: (IssueReason | false | undefined)[]
): JourneyIssue[] {
  return reasons.flatMap((reason) => (reason ? { reason, stationName } : []));
}

function getTrainCall(
  { platforms }: RideEnd,
  lineId: string,
  conditions: StationConditions
): TrainCall {
  const service = findHardestService(platforms, conditions, lineId);
  return {
    platformIds: platforms.map((platform) => platform.id),
    boarding: service && { kind: getBoarding(service, conditions), service },
  };
}

/** Returns why the train cannot be boarded or left without a step, if it cannot. */
export function checkBoarding(
  { platforms }: Pick<RideEnd, 'platforms'>,
  lineId: string,
  conditions: StationConditions
): IssueReason | undefined {
  const services = platforms
    .flatMap((platform) => platform.services)
    .filter((service) => service.lineId === lineId);
  return combineReasons(
    services.map((service) =>
      reachesTrain(getBoarding(service, conditions)) ? undefined : 'boarding'
    )
  );
}

/** A status without a section may affect any part of its line. */
function findRideDisruptions(
  context: JourneyContext,
  ride: Ride,
  atMs: number
): LineStatus[] {
  const segmentKeys = getAdjacentPairs(ride.stationIds).map((pair) =>
    getSegmentKey(...pair)
  );
  return getStatusesAt(context, atMs).filter(
    (status) =>
      status.lineId === ride.line.id &&
      isDisruption(status) &&
      (!status.section ||
        segmentKeys.some((key) => affectsSegment(status, key)))
  );
}

function checkRideLeg(
  context: JourneyContext,
  { leg, ride, previousRide, nextRide }: RideLeg,
  options: CheckOptions
): JourneyLeg {
  const { line, departure, arrival } = ride;
  const departureMs = leg.departureMs ?? options.timeMs;
  const departureConditions = context.readConditions(
    departure.station,
    departureMs
  );
  const arrivalConditions = context.readConditions(
    arrival.station,
    leg.arrivalMs ?? options.timeMs
  );
  const transferBefore = checkTransfer(departure.station, departureConditions, {
    from:
      previousRide?.arrival.station === departure.station
        ? previousRide.arrival.platforms
        : undefined,
    to: departure.platforms,
  });
  const transferAfter =
    nextRide?.departure.station === arrival.station
      ? undefined
      : checkTransfer(arrival.station, arrivalConditions, {
          from: arrival.platforms,
        });
  const disruptions = findRideDisruptions(context, ride, departureMs);
  const isToTrain = options.accessLevel === 'train';

  return {
    ...leg,
    departure: getTrainCall(departure, line.id, departureConditions),
    arrival: getTrainCall(arrival, line.id, arrivalConditions),
    transferBefore,
    transferAfter,
    liftIds: [...transferBefore.liftIds, ...(transferAfter?.liftIds ?? [])],
    currentDisruptions: deduplicate([
      ...leg.disruptions,
      ...disruptions.map((status) => status.reason ?? status.label),
    ]),
    issues: [
      ...createIssues(
        leg.fromName,
        transferBefore.reason,
        isToTrain && checkBoarding(departure, line.id, departureConditions)
      ),
      ...createIssues(
        leg.fromName,
        disruptions.some((status) => getSeverity(status.severity).closes) &&
          'lineClosed'
      ),
      ...createIssues(
        leg.toName,
        transferAfter?.reason,
        isToTrain && checkBoarding(arrival, line.id, arrivalConditions)
      ),
    ],
  };
}

function checkLegs(
  context: JourneyContext,
  legs: readonly PlannedLeg[],
  options: CheckOptions
): JourneyLeg[] {
  const rides = legs.map((leg) => resolveRide(context.network, leg));
  return legs.map((leg, index) => {
    const ride = rides[index];
    if (ride)
      return checkRideLeg(
        context,
        {
          leg,
          ride,
          previousRide: rides[index - 1],
          nextRide: rides[index + 1],
        },
        options
      );
    // Every scheduled London bus has a ramp. Other vehicles are unknown.
    return {
      ...leg,
      liftIds: [],
      currentDisruptions: leg.disruptions,
      issues: createIssues(
        leg.fromName,
        leg.mode !== 'walking' && leg.mode !== 'bus' && 'otherService'
      ),
    };
  });
}

function reverseLeg(leg: PlannedLeg): PlannedLeg {
  return {
    ...leg,
    fromId: leg.toId,
    toId: leg.fromId,
    fromStopId: leg.toStopId,
    toStopId: leg.fromStopId,
    towards: undefined,
    stops: [
      { stationId: leg.fromId, name: leg.fromName },
      ...leg.stops.slice(0, -1),
    ].reverse(),
  };
}

function getVerdict(issues: readonly JourneyIssue[]): Verdict {
  if (issues.some(({ reason }) => isBlocking(reason))) return 'blocked';
  return issues.length > 0 ? 'unconfirmed' : 'confirmed';
}

/** Resolves an itinerary's platforms and lifts, and decides whether it is step-free. */
export function checkJourney(
  context: JourneyContext,
  itinerary: Itinerary,
  options: CheckOptions
): Journey {
  // A walk inside one station is part of a transfer, which is checked on its own.
  const travelLegs = itinerary.legs.filter(
    (leg) =>
      leg.mode !== 'walking' ||
      !isDefined(leg.fromId) ||
      leg.fromId !== leg.toId
  );
  const legs = checkLegs(context, travelLegs, options);
  const returnLegs = checkLegs(
    context,
    travelLegs.map(reverseLeg).reverse(),
    options
  );
  const issues = [
    ...legs.flatMap((leg) => leg.issues),
    ...createIssues('', !context.areNoticesChecked && 'noticesUnchecked'),
  ];
  return {
    ...itinerary,
    legs,
    verdict: getVerdict(issues),
    issues: sortBy(issues, ({ reason }) => (isBlocking(reason) ? 0 : 1)),
    returnVerdict: getVerdict(returnLegs.flatMap((leg) => leg.issues)),
  };
}
