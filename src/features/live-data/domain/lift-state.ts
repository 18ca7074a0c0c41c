import * as v from 'valibot';

import type { Network } from '@/features/network/domain/network';

const liftStateSchema = v.object({
  liftId: v.string(),
  status: v.picklist(['working', 'out', 'unknown']),
  message: v.optional(v.string()),
});

const liftOutageSchema = v.object({
  stationId: v.string(),
  /** May be empty, or name lifts that the dataset lacks. */
  liftIds: v.array(v.string()),
  message: v.string(),
});

export const liftReportSchema = v.object({
  states: v.array(liftStateSchema),
  outages: v.array(liftOutageSchema),
});

export type LiftState = Readonly<v.InferOutput<typeof liftStateSchema>>;

export type LiftStatus = LiftState['status'];

export type LiftOutage = Readonly<v.InferOutput<typeof liftOutageSchema>>;

export type LiftReport = Readonly<v.InferOutput<typeof liftReportSchema>>;

/** Builds a state for every lift from a complete list of outages. */
export function createLiftReport(
  network: Network,
  outages: readonly LiftOutage[]
): LiftReport {
  const messagesByLiftId = new Map(
    outages.flatMap(({ liftIds, message }) =>
      liftIds.map((liftId) => [liftId, message])
    )
  );
  const states = network.lifts.map(({ id, sharedLiftId = id }): LiftState => {
    const message =
      messagesByLiftId.get(id) ?? messagesByLiftId.get(sharedLiftId);
    return message === undefined
      ? { liftId: id, status: 'working' }
      : { liftId: id, status: 'out', message };
  });
  return { states, outages: [...outages] };
}
