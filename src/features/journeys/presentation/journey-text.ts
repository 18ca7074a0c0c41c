import { shallowEqual } from 'fast-equals';

import { deduplicate } from '@/core/collections/collections';
import type { Indicator } from '@/core/components/badge';
import { strings } from '@/core/i18n/strings';
import { formatLondonTime } from '@/core/time/london-time';
import type {
  Itinerary,
  PlannedLeg,
} from '@/features/live-data/domain/itinerary';
import type { Network } from '@/features/network/domain/network';
import { formatLines } from '@/features/network/presentation/network-text';

import {
  getTransfers,
  isBlocking,
  type Journey,
  type JourneyIssue,
} from '../domain/journey';

const text = strings.journeys;

export function formatTimeRange({
  departureMs,
  arrivalMs,
}: NonNullable<Itinerary['times']>): string {
  return `${formatLondonTime(departureMs, 'time')} – ${formatLondonTime(arrivalMs, 'time')}`;
}

export function formatTimes({ times }: Itinerary): string {
  return times ? formatTimeRange(times) : text.estimate;
}

export function formatJourneyDuration({
  times,
  durationMinutes,
}: Itinerary): string {
  return times
    ? strings.common.minutes(durationMinutes)
    : text.estimatedMinutes(durationMinutes);
}

/** Returns "Victoria line", "Bus 188" or "Walk". */
export function formatService(
  network: Network,
  { lineId, mode, serviceName = '' }: PlannedLeg
): string {
  if (lineId) return formatLines(network, [lineId]);
  if (mode === 'bus') return `${text.modes.bus} ${serviceName}`.trim();
  return mode === 'walking' || mode === 'replacementBus'
    ? text.modes[mode]
    : serviceName || text.modes.otherOperator;
}

function countJourneysWithIssue(
  journeys: readonly Journey[],
  issue: JourneyIssue
): number {
  return journeys.filter(({ issues }) =>
    issues.some((other) => shallowEqual(other, issue))
  ).length;
}

/** Returns the issues that decide the verdict, each once. */
export function formatIssues(journeys: readonly Journey[]): string[] {
  const issues = journeys.flatMap(({ verdict, issues: allIssues }) =>
    allIssues.filter(
      ({ reason }) => verdict !== 'blocked' || isBlocking(reason)
    )
  );
  return deduplicate(
    issues.map((issue) =>
      text.issues[issue.reason](
        issue.stationName,
        countJourneysWithIssue(journeys, issue)
      )
    )
  );
}

/** Returns the issues that matter to every traveller, step-free or not. */
export function getClosureWarnings(journey: Journey): string[] {
  return journey.issues
    .filter(({ reason }) => reason === 'closed' || reason === 'lineClosed')
    .map(({ reason, stationName }) => text.issues[reason](stationName));
}

export function getVerdictIndicator(journey: Journey): Indicator {
  const liftCount = journey.legs.flatMap((leg) => leg.liftIds).length;
  if (journey.verdict === 'blocked')
    return { tone: 'neutral', icon: 'stairs', label: text.notStepFree };
  if (journey.verdict === 'unconfirmed')
    return {
      tone: 'warning',
      icon: 'unknown',
      label: text.notConfirmed(liftCount),
    };
  if (getTransfers(journey).length === 0)
    return { tone: 'neutral', icon: 'info', label: text.noTrains };
  return { tone: 'success', icon: 'success', label: text.confirmed(liftCount) };
}

/** Returns what a step-free traveller should know about a journey that can be made. */
export function getStepFreeWarnings(
  network: Network,
  journey: Journey
): string[] {
  const { legs, verdict, returnVerdict } = journey;
  if (verdict === 'blocked') return [];
  const needsRamp = legs.some((leg) =>
    [leg.departure, leg.arrival].some(
      (call) => call?.boarding?.kind === 'staffRamp'
    )
  );
  return [
    ...getTransfers(journey)
      .filter((transfer) => transfer.isDetour)
      .map((transfer) =>
        text.detour(network.getStation(transfer.stationId).name)
      ),
    ...(needsRamp ? [strings.access.boarding.staffRamp] : []),
    ...(returnVerdict === 'blocked' ? [text.returnWarning] : []),
    ...(returnVerdict === 'unconfirmed' && verdict === 'confirmed'
      ? [text.returnUnconfirmed]
      : []),
  ];
}
