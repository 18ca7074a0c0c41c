import { join } from 'node:path';

import * as v from 'valibot';

import {
  getAdjacentPairs,
  groupBy,
  sumBy,
} from '@/core/collections/collections';
import { getSegmentKey } from '@/features/network/domain/line-routes';

import type { LineDefinition } from '../curated/lines';
import { readJsonFile } from './read-file';

const intervalsSchema = v.object({
  intervals: v.array(
    v.object({ stopId: v.string(), timeToArrival: v.number() })
  ),
});

const timetablesSchema = v.object({
  timetables: v.record(
    v.string(),
    v.nullable(
      v.object({
        timetable: v.optional(
          v.object({
            departureStopId: v.string(),
            routes: v.array(
              v.object({ stationIntervals: v.array(intervalsSchema) })
            ),
          })
        ),
      })
    )
  ),
});

const hopTimesSchema = v.object({
  lines: v.record(
    v.string(),
    v.object({ hops: v.record(v.string(), v.number()) })
  ),
});

/** Averages the whole-minute differences of every stopping pattern. */
function readTimetableMinutes(filePath: string): [string, number][] {
  const samples = Object.values(
    readJsonFile(filePath, timetablesSchema).timetables
  )
    .flatMap((response) => response?.timetable ?? [])
    .flatMap(({ departureStopId, routes }) =>
      routes
        .flatMap((route) => route.stationIntervals)
        .map(({ intervals }) => [
          { stopId: departureStopId, timeToArrival: 0 },
          ...intervals,
        ])
        // A stop is listed on arrival and again on departure. Arrival to arrival includes the dwell.
        .flatMap((calls) =>
          getAdjacentPairs(
            calls.filter(
              (call, index) => call.stopId !== calls[index - 1]?.stopId
            )
          )
        )
    )
    .map(([from, to]) => ({
      key: getSegmentKey(from.stopId, to.stopId),
      minutes: to.timeToArrival - from.timeToArrival,
    }))
    .filter((sample) => sample.minutes > 0);
  return [...groupBy(samples, (sample) => sample.key)].map(([key, group]) => [
    key,
    sumBy(group, (sample) => sample.minutes) / group.length,
  ]);
}

/** Returns minutes by stop id pair. A timetable value replaces a derived hop time. */
export function readRunTimes(
  sourceDirectory: string,
  line: LineDefinition
): Map<string, number> {
  const directory = join(sourceDirectory, 'run-times');
  const hopTimes = readJsonFile(
    join(directory, 'line-hop-times.json'),
    hopTimesSchema
  );
  const hasTimetable = line.mode === 'tube' || line.mode === 'dlr';
  return new Map([
    ...Object.entries(hopTimes.lines[line.id]?.hops ?? {}),
    ...(hasTimetable
      ? readTimetableMinutes(
          join(directory, 'timetables', `${line.id}.json.gz`)
        )
      : []),
  ]);
}
