import { err } from 'neverthrow';
import * as v from 'valibot';

import { deduplicate } from '@/core/collections/collections';
import type { RequestResult } from '@/core/errors/request-error';
import { parseLondonTime } from '@/core/time/london-time';
import type { Network } from '@/features/network/domain/network';

import type { Itinerary, LegMode, PlannedLeg } from '../../domain/itinerary';
import { parseRows } from './parse-rows';
import { getStopName } from './stop-name';

const LEG_MODES = new Map<string, LegMode>([
  ['tube', 'tube'],
  ['elizabeth-line', 'elizabeth'],
  ['dlr', 'dlr'],
  ['overground', 'overground'],
  ['walking', 'walking'],
  ['bus', 'bus'],
  ['replacement-bus', 'replacementBus'],
]);

const textSchema = v.nullish(v.string(), '');
const wallClockSchema = v.pipe(v.string(), v.isoDateTimeSecond());

const pointSchema = v.pipe(
  v.object({
    naptanId: textSchema,
    icsCode: textSchema,
    commonName: textSchema,
  }),
  v.transform(({ naptanId, icsCode, commonName }) => ({
    id: naptanId || icsCode,
    name: commonName,
  }))
);

const legSchema = v.object({
  duration: v.number(),
  departureTime: wallClockSchema,
  arrivalTime: wallClockSchema,
  departurePoint: pointSchema,
  arrivalPoint: pointSchema,
  mode: v.object({ id: v.string() }),
  path: v.nullish(
    v.object({
      stopPoints: v.nullish(
        v.array(v.object({ id: textSchema, name: textSchema })),
        []
      ),
    }),
    {}
  ),
  routeOptions: v.nullish(
    v.array(
      v.object({
        name: textSchema,
        directions: v.nullish(v.array(v.string()), []),
        lineIdentifier: v.nullish(v.object({ id: v.string() })),
      })
    ),
    []
  ),
  disruptions: v.nullish(
    v.array(v.object({ type: textSchema, description: textSchema })),
    []
  ),
});

const journeySchema = v.object({
  startDateTime: wallClockSchema,
  arrivalDateTime: wallClockSchema,
  duration: v.number(),
  legs: v.pipe(v.array(legSchema), v.nonEmpty()),
});

function convertLeg(
  network: Network,
  leg: v.InferOutput<typeof legSchema>,
  startMs: number
): PlannedLeg {
  const [option] = leg.routeOptions;
  const mode = LEG_MODES.get(leg.mode.id) ?? 'otherOperator';
  const line = network.findLine(option?.lineIdentifier?.id ?? '');
  const departureMs = parseLondonTime(leg.departureTime, startMs);
  return {
    mode,
    // A replacement bus carries the id of the line that it replaces.
    lineId: line?.mode === mode ? line.id : undefined,
    serviceName: option?.name || undefined,
    fromId: network.findStationByStopId(leg.departurePoint.id)?.id,
    toId: network.findStationByStopId(leg.arrivalPoint.id)?.id,
    fromName: getStopName(
      network,
      leg.departurePoint.id,
      leg.departurePoint.name
    ),
    toName: getStopName(network, leg.arrivalPoint.id, leg.arrivalPoint.name),
    fromStopId: leg.departurePoint.id,
    toStopId: leg.arrivalPoint.id,
    towards:
      option?.directions[0]?.replace(
        /( \([^)]*\))? (Underground|Rail|DLR) Station/,
        ''
      ) || undefined,
    stops: leg.path.stopPoints.map(({ id, name }) => ({
      stationId: network.findStationByStopId(id)?.id,
      name: getStopName(network, id, name),
    })),
    minutes: leg.duration,
    departureMs,
    arrivalMs: parseLondonTime(leg.arrivalTime, departureMs),
    // Station messages come from the notices feed, which has their periods.
    disruptions: deduplicate(
      leg.disruptions
        .filter(({ type }) => type !== 'stopInfo')
        .map(({ description }) => description.trim())
    ).filter(Boolean),
  };
}

/**
 * Parses `/Journey/JourneyResults`.
 *
 * @param notBeforeMs - Resolves times in the hour that repeats when summer time ends.
 */
export function parseJourneys(
  network: Network,
  body: unknown,
  notBeforeMs?: number
): RequestResult<Itinerary[]> {
  if (!v.is(v.object({ journeys: v.unknown() }), body))
    return err({ kind: 'invalidResponse' });
  return parseRows(journeySchema, body.journeys).map((journeys) =>
    journeys.map((journey) => {
      const departureMs = parseLondonTime(journey.startDateTime, notBeforeMs);
      const legs = journey.legs.map((leg) =>
        convertLeg(network, leg, departureMs)
      );
      return {
        id: [
          departureMs,
          journey.duration,
          ...legs.map((leg) => `${leg.lineId ?? leg.mode}-${leg.toStopId}`),
        ].join('-'),
        legs,
        durationMinutes: journey.duration,
        times: {
          departureMs,
          arrivalMs: parseLondonTime(journey.arrivalDateTime, departureMs),
        },
      };
    })
  );
}
