import type {
  Itinerary,
  PlannedLeg,
} from '@/features/live-data/domain/itinerary';
import type { LineStatus } from '@/features/live-data/domain/line-status';
import type { Network } from '@/features/network/domain/network';
import type { Restriction } from '@/features/network/domain/restriction';
import type { PlatformService } from '@/features/network/domain/station';
import type { PathEnds } from '@/features/network/domain/station-graph';
import type { Boarding } from '@/features/step-free/domain/boarding';
import type { Doubt } from '@/features/step-free/domain/route-access';
import type { ConditionsReader } from '@/features/step-free/domain/station-conditions';

/** The reference and live data against which journeys are checked and routed. */
export interface JourneyContext {
  readonly network: Network;
  readonly readConditions: ConditionsReader;
  readonly areNoticesChecked: boolean;
  readonly lineStatuses: readonly LineStatus[];
  readonly nowMs: number;
}

const BLOCKING_REASONS = [
  'liftOut',
  'denied',
  'closed',
  'notStepFree',
  'boarding',
] as const;

export type IssueReason =
  | (typeof BLOCKING_REASONS)[number]
  | Doubt
  | 'platformUncertain'
  | 'lineClosed'
  | 'otherService'
  | 'noticesUnchecked';

/** A reason why a journey is not step-free, or is not confirmed to be. */
export interface JourneyIssue {
  readonly reason: IssueReason;
  readonly stationName: string;
}

export function isBlocking(reason: IssueReason): boolean {
  return BLOCKING_REASONS.some((blockingReason) => blockingReason === reason);
}

/** The way through a station: into it, between two trains, or out of it. */
export interface Transfer {
  readonly kind: 'entry' | 'change' | 'exit';
  readonly stationId: string;
  /** One pair of ends for each different route that the candidate platforms need. */
  readonly routes: readonly PathEnds[];
  readonly liftIds: readonly string[];
  readonly isDetour: boolean;
  readonly restrictions: readonly Restriction[];
  readonly reason?: IssueReason;
}

/** Where a train is boarded or left. */
export interface TrainCall {
  /** The platforms that the train may use. Empty if unknown. */
  readonly platformIds: readonly string[];
  /** The hardest boarding among those platforms. */
  readonly boarding?: {
    readonly kind: Boarding;
    readonly service: PlatformService;
  };
}

export interface JourneyLeg extends PlannedLeg {
  readonly liftIds: readonly string[];
  /** The planner's disruptions, with those of the line's live status. */
  readonly currentDisruptions: readonly string[];
  readonly departure?: TrainCall;
  readonly arrival?: TrainCall;
  /** The entry or change before the leg. */
  readonly transferBefore?: Transfer;
  /** The exit after the leg. */
  readonly transferAfter?: Transfer;
  readonly issues: readonly JourneyIssue[];
}

export type Verdict = 'confirmed' | 'unconfirmed' | 'blocked';

/** An itinerary with its step-free access checked. */
export interface Journey extends Itinerary {
  readonly legs: readonly JourneyLeg[];
  readonly verdict: Verdict;
  /** Blocking issues first. */
  readonly issues: readonly JourneyIssue[];
  /** The verdict on the same trains in the opposite direction. */
  readonly returnVerdict: Verdict;
}

export function getTransfers(journey: Journey): Transfer[] {
  return journey.legs.flatMap((leg) =>
    [leg.transferBefore ?? [], leg.transferAfter ?? []].flat()
  );
}
