import {
  deduplicate,
  deduplicateBy,
  groupBy,
} from '@/core/collections/collections';
import { HOUR_MS } from '@/core/time/durations';
import { overlapsPeriod, type Period } from '@/core/time/period';
import { getAgeMs } from '@/features/live-data/domain/freshness';
import type {
  LiftOutage,
  LiftReport,
} from '@/features/live-data/domain/lift-state';
import type { StationNotice } from '@/features/live-data/domain/station-notice';
import type { Network } from '@/features/network/domain/network';
import type { Station } from '@/features/network/domain/station';

import { createPlatformDenial, type Denial } from './denial';
import { parseClosure, parseMessage } from './messages/parse-message';
import type { ScopeContext } from './messages/platform-scope';
import { isOutsideStepFreeHours } from './opening-hours';

/** Whether a response is too old to show that nothing is wrong. What it reports as wrong still stands. */
export function isExpired(fetchedAtMs: number, nowMs: number): boolean {
  return getAgeMs(fetchedAtMs, nowMs) > HOUR_MS;
}

export interface LiveInputs {
  readonly liftReport?: LiftReport;
  /** If false, a `working` record counts as unknown. */
  readonly isLiftReportCurrent: boolean;
  readonly notices?: readonly StationNotice[];
}

/** Returns the lifts out now, with the notices and opening hours that apply at `atMs`. */
export type ConditionsReader = (
  station: Station,
  atMs: number
) => StationConditions;

export interface AccessMessage {
  readonly kind: 'liftOutage' | 'notice' | 'upcomingNotice' | 'standingNotice';
  /** TfL's text, in full. */
  readonly text: string;
  readonly period?: Period;
  /** For an upcoming notice, what it will remove once in force. */
  readonly denials: readonly Denial[];
}

/** Everything live that bears on one station's access. */
export interface StationConditions {
  readonly outLiftIds: readonly string[];
  readonly unknownLiftIds: readonly string[];
  readonly messages: readonly AccessMessage[];
  /** The denials in force. */
  readonly denials: readonly Denial[];
}

function readOutage(
  context: ScopeContext,
  { stationId, liftIds, message }: LiftOutage
): AccessMessage {
  const hasKnownLifts =
    liftIds.length > 0 && liftIds.every(context.network.findLift);
  // The platforms in a linked station's message are not this station's.
  const denials =
    stationId === context.station.id
      ? parseMessage({ ...context, hasKnownLifts }, message)
      : [];
  if (!hasKnownLifts && denials.length === 0)
    denials.push(createPlatformDenial('doubt', context.station.platforms));
  return { kind: 'liftOutage', text: message, denials };
}

function readNotice(
  context: ScopeContext,
  notice: StationNotice,
  atMs: number
): AccessMessage {
  const { message: text, period } = notice;
  if (notice.isStanding) return { kind: 'standingNotice', text, denials: [] };
  return {
    kind: overlapsPeriod(period, atMs) ? 'notice' : 'upcomingNotice',
    text,
    period,
    denials: notice.isClosure
      ? parseClosure(context, text, notice.stopIds)
      : parseMessage({ ...context, hasKnownLifts: false }, text),
  };
}

/** The two feeds often carry one message with different spacing and punctuation. */
function getTextKey(text: string): string {
  return text.toLowerCase().replace(/\W+/g, '');
}

/** An outage belongs to its own station and to every station that has one of its lifts. */
function groupOutagesByStation(
  network: Network,
  outages: readonly LiftOutage[]
): Map<string, { readonly outage: LiftOutage }[]> {
  const entries = outages.flatMap((outage) => {
    const lifts = outage.liftIds.flatMap(
      (liftId) => network.findLift(liftId) ?? []
    );
    const sharedLifts = lifts.flatMap(({ sharedLiftId }) =>
      sharedLiftId ? network.getLift(sharedLiftId) : []
    );
    return deduplicate(
      [outage, ...lifts, ...sharedLifts].map(({ stationId }) => stationId)
    ).map((stationId) => ({ stationId, outage }));
  });
  return groupBy(entries, ({ stationId }) => stationId);
}

/** Indexes the live inputs once, and returns a function that reads any station's conditions. */
export function createConditionsReader(
  network: Network,
  { liftReport, isLiftReportCurrent, notices = [] }: LiveInputs
): ConditionsReader {
  const statusesByLiftId = new Map(
    liftReport?.states.map((state) => [state.liftId, state.status])
  );
  const outagesByStationId = groupOutagesByStation(
    network,
    liftReport?.outages ?? []
  );
  const noticesByStationId = groupBy(notices, (notice) => notice.stationId);

  function readMessages(station: Station, atMs: number): AccessMessage[] {
    if (
      !outagesByStationId.has(station.id) &&
      !noticesByStationId.has(station.id)
    )
      return [];
    const outageMessages = (outagesByStationId.get(station.id) ?? []).map(
      ({ outage }) => readOutage({ network, station }, outage)
    );
    const outageKeys = outageMessages.map(({ text }) => getTextKey(text));
    const noticeMessages = (noticesByStationId.get(station.id) ?? [])
      .filter((notice) => overlapsPeriod(notice.period, atMs, Infinity))
      .filter(
        (notice) =>
          notice.isClosure ||
          outageKeys.length === 0 ||
          !outageKeys.includes(getTextKey(notice.message))
      )
      .map((notice) => readNotice({ network, station }, notice, atMs));
    return [...outageMessages, ...noticeMessages];
  }

  return (station, atMs) => {
    const outLiftIds: string[] = [];
    const unknownLiftIds: string[] = [];
    for (const { id } of station.lifts) {
      const status = statusesByLiftId.get(id);
      if (status === 'out') outLiftIds.push(id);
      else if (status !== 'working' || !isLiftReportCurrent)
        unknownLiftIds.push(id);
    }
    const messages = readMessages(station, atMs);
    const denials: Denial[] = isOutsideStepFreeHours(station, atMs)
      ? [createPlatformDenial('street', station.platforms)]
      : [];
    for (const message of messages) {
      if (message.kind !== 'upcomingNotice') denials.push(...message.denials);
    }
    return { outLiftIds, unknownLiftIds, messages, denials };
  };
}

/** Returns each text once, for display. */
export function getDistinctMessages(
  conditions: StationConditions
): AccessMessage[] {
  return deduplicateBy(
    conditions.messages.filter(({ text }) => text),
    ({ kind, text }) => `${kind}|${getTextKey(text)}`
  );
}

/** Whether a message is in force and about lifts or access. */
export function isAccessAlert({ kind, denials }: AccessMessage): boolean {
  return kind === 'liftOutage' || (kind === 'notice' && denials.length > 0);
}
