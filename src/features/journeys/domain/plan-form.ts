import { DAY_MS, MINUTE_MS } from '@/core/time/durations';
import type { JourneyRequest } from '@/features/live-data/domain/itinerary';

export const MAX_ADVANCE_MS = 7 * DAY_MS;

export type Endpoint = 'from' | 'to';

export interface PlanForm {
  /** Station ids. */
  readonly from?: string;
  readonly to?: string;
  /** Absent for "now". */
  readonly time?: Pick<JourneyRequest, 'timeMs' | 'timeIs'>;
  /** Absent until the user or a link sets it. Until then the settings decide. */
  readonly isStepFree?: boolean;
  /** Set by a link that offers the on-device router. */
  readonly offersOnDevice?: boolean;
}

export type PlanFormError = 'incomplete' | 'sameStation' | 'timeOutOfRange';

// The picker has no seconds, and filling in the rest of the form takes time.
const PAST_TOLERANCE_MS = 5 * MINUTE_MS;

export function validatePlanForm(
  { from, to, time }: PlanForm,
  nowMs: number
): PlanFormError | undefined {
  if (
    time &&
    (time.timeMs < nowMs - PAST_TOLERANCE_MS ||
      time.timeMs > nowMs + MAX_ADVANCE_MS)
  )
    return 'timeOutOfRange';
  if (!from || !to) return 'incomplete';
  return from === to ? 'sameStation' : undefined;
}

/** Returns `undefined` if the form is invalid. */
export function createJourneyRequest(
  form: PlanForm,
  accessLevel: JourneyRequest['accessLevel'],
  nowMs: number
): JourneyRequest | undefined {
  const { from, to, time } = form;
  if (!from || !to || validatePlanForm(form, nowMs)) return undefined;
  return {
    fromStationId: from,
    toStationId: to,
    timeMs: Math.max(time?.timeMs ?? nowMs, nowMs),
    timeIs: time?.timeIs ?? 'departing',
    accessLevel,
  };
}
