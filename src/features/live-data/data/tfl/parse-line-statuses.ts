import * as v from 'valibot';

import { deduplicateBy } from '@/core/collections/collections';
import type { RequestResult } from '@/core/errors/request-error';
import { timestampSchema } from '@/core/validation/timestamp-schema';
import type { Line } from '@/features/network/domain/line';
import type { Network } from '@/features/network/domain/network';

import type { LineStatus } from '../../domain/line-status';
import { getSeverity } from '../../domain/severity';
import { parseRows } from './parse-rows';

const affectedRouteSchema = v.object({
  isEntireRouteSection: v.nullish(v.boolean()),
  routeSectionNaptanEntrySequence: v.nullish(
    v.array(v.object({ stopPoint: v.object({ naptanId: v.string() }) })),
    []
  ),
});

const statusSchema = v.object({
  statusSeverity: v.number(),
  statusSeverityDescription: v.nullish(v.string(), ''),
  reason: v.nullish(v.pipe(v.string(), v.trim()), ''),
  validityPeriods: v.nullish(
    v.array(
      v.object({
        fromDate: timestampSchema,
        toDate: v.optional(timestampSchema),
      })
    ),
    []
  ),
  disruption: v.nullish(
    v.object({
      category: v.nullish(v.string()),
      affectedRoutes: v.fallback(v.array(affectedRouteSchema), []),
    })
  ),
});

// A line with one malformed status is dropped whole, and so reads as unknown.
const lineSchema = v.object({
  id: v.string(),
  lineStatuses: v.array(statusSchema),
});

type StatusRow = v.InferOutput<typeof statusSchema>;

function parseSection(
  network: Network,
  line: Line,
  row: StatusRow
): LineStatus['section'] {
  const { closes } = getSeverity(row.statusSeverity);
  if (closes === 'wholeLine') return 'wholeLine';
  const routes = row.disruption?.affectedRoutes ?? [];
  const sequences = routes
    .map((route) =>
      route.routeSectionNaptanEntrySequence
        .flatMap(
          ({ stopPoint }) =>
            network.findStationByStopId(stopPoint.naptanId)?.id ?? []
        )
        .filter((stationId) => line.stationIds.includes(stationId))
    )
    .filter((stationIds) => stationIds.length > 1);
  if (sequences.length === 0) return undefined;

  const coversLine =
    routes.every((route) => route.isEntireRouteSection) &&
    new Set(sequences.flat()).size === line.stationIds.length;
  // A part closure that lists the entire line does not say which part is closed.
  if (coversLine) return closes === 'section' ? undefined : 'wholeLine';
  return deduplicateBy(sequences, String);
}

function convertStatus(
  network: Network,
  line: Line,
  row: StatusRow
): LineStatus {
  const isRealTime = row.disruption?.category === 'RealTime';
  return {
    lineId: line.id,
    severity: row.statusSeverity,
    label: row.statusSeverityDescription,
    reason: row.reason || undefined,
    // The end of a real-time period is a placeholder, not a forecast.
    periods: row.validityPeriods.map(({ fromDate, toDate }) => ({
      from: fromDate,
      to: isRealTime ? undefined : toDate,
    })),
    isRealTime,
    section: parseSection(network, line, row),
  };
}

/** Parses any of the `/Line/…/Status` responses. */
export function parseLineStatuses(
  network: Network,
  body: unknown
): RequestResult<LineStatus[]> {
  return parseRows(lineSchema, body).map((rows) =>
    rows.flatMap(({ id, lineStatuses }) => {
      const line = network.findLine(id);
      return line
        ? lineStatuses.map((row) => convertStatus(network, line, row))
        : [];
    })
  );
}
