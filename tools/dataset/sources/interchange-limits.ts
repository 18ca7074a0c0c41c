import { join } from 'node:path';

import * as v from 'valibot';

import { groupBy } from '@/core/collections/collections';

import type { Located } from '../dataset-error';
import { readJsonFile } from './read-file';

const endSchema = v.object({ name: v.string() });
const limitSchema = v.nullable(v.pipe(v.number(), v.minValue(1)));

const interchangesSchema = v.object({
  interchanges: v.array(
    v.object({
      a: endSchema,
      b: v.nullable(endSchema),
      minutesAToB: limitSchema,
      minutesBToA: limitSchema,
    })
  ),
});

export interface InterchangeLimits {
  readonly nameA: string;
  readonly nameB: string;
  readonly limitMinutes: number;
  readonly returnLimitMinutes: number;
}

/** A pair is listed once for each pair of gatelines. The shortest limit applies to all of them. */
export function readInterchangeLimits(
  sourceDirectory: string
): Located<InterchangeLimits>[] {
  const file = readJsonFile(
    join(sourceDirectory, 'out-of-station-interchanges', 'osi_2026-03-01.json'),
    interchangesSchema
  );
  const rows = file.interchanges.flatMap(
    ({ a, b, minutesAToB, minutesBToA }, index) =>
      b && minutesAToB && minutesBToA
        ? {
            nameA: a.name,
            nameB: b.name,
            minutesAToB,
            minutesBToA,
            location: `${file.location} row ${index + 1}`,
          }
        : []
  );
  return [...groupBy(rows, (row) => `${row.nameA}|${row.nameB}`).values()].map(
    (group) => ({
      nameA: group[0].nameA,
      nameB: group[0].nameB,
      limitMinutes: Math.min(...group.map((row) => row.minutesAToB)),
      returnLimitMinutes: Math.min(...group.map((row) => row.minutesBToA)),
      location: group[0].location,
    })
  );
}
