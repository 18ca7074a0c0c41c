import * as v from 'valibot';

import { deduplicate, groupBy } from '@/core/collections/collections';
import type { RequestResult } from '@/core/errors/request-error';
import { toIsoTimestamp } from '@/core/time/london-time';
import { timestampSchema } from '@/core/validation/timestamp-schema';
import type { Network } from '@/features/network/domain/network';

import type { StationNotice } from '../../domain/station-notice';
import { parseRows } from './parse-rows';

const OTHER_MODES = ['tram', 'national-rail'];

// A notice with an unreadable date counts as in force.
const disruptionSchema = v.object({
  atcoCode: v.string(),
  stationAtcoCode: v.nullish(v.string(), ''),
  mode: v.nullish(v.string(), ''),
  description: v.pipe(v.string(), v.trim()),
  type: v.nullish(v.string()),
  appearance: v.nullish(v.string()),
  fromDate: v.fallback(timestampSchema, toIsoTimestamp(0)),
  toDate: v.fallback(v.optional(timestampSchema), undefined),
});

/** Parses `/StopPoint/Mode/{modes}/Disruption`, merging the copies that each stop of a station has. */
export function parseStationNotices(
  network: Network,
  body: unknown
): RequestResult<StationNotice[]> {
  return parseRows(disruptionSchema, body).map((rows) => {
    const notices = rows.flatMap((row): StationNotice[] => {
      const station =
        network.findStationByStopId(row.atcoCode) ??
        network.findStationByStopId(row.stationAtcoCode);
      if (!station || OTHER_MODES.includes(row.mode)) return [];
      return [
        {
          stationId: station.id,
          stopIds: [row.atcoCode],
          message: row.description,
          isClosure: row.type === 'Closure',
          isStanding:
            row.appearance === 'Information' && row.type !== 'Closure',
          period: { from: row.fromDate, to: row.toDate },
        },
      ];
    });
    const groups = groupBy(notices, (notice) =>
      JSON.stringify({ ...notice, stopIds: [] })
    );
    return [...groups.values()].map((copies) => ({
      ...copies[0],
      stopIds: deduplicate(copies.flatMap((copy) => copy.stopIds)),
    }));
  });
}
