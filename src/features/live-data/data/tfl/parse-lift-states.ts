import { err, ok } from 'neverthrow';
import * as v from 'valibot';

import type { RequestResult } from '@/core/errors/request-error';
import type { Network } from '@/features/network/domain/network';

import { createLiftReport, type LiftReport } from '../../domain/lift-state';

const trimmedSchema = v.pipe(v.string(), v.trim());

const outagesSchema = v.array(
  v.object({
    stationUniqueId: trimmedSchema,
    disruptedLiftUniqueIds: v.nullish(v.array(trimmedSchema), []),
    message: v.nullish(trimmedSchema, ''),
  })
);

/**
 * Parses `/Disruptions/Lifts/v2`. The feed lists outages only, so dropping a
 * malformed record would show its lift as working. One makes the response invalid.
 */
export function parseLiftStates(
  network: Network,
  body: unknown
): RequestResult<LiftReport> {
  const result = v.safeParse(outagesSchema, body);
  if (!result.success) return err({ kind: 'invalidResponse' });
  const outages = result.output.flatMap(
    ({ stationUniqueId, disruptedLiftUniqueIds: liftIds, message }) => {
      const stationId =
        network.findStationByStopId(stationUniqueId)?.id ??
        network.findLift(liftIds[0] ?? '')?.stationId;
      return stationId ? { stationId, liftIds, message } : [];
    }
  );
  return ok(createLiftReport(network, outages));
}
