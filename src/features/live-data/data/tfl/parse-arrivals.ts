import * as v from 'valibot';

import type { RequestResult } from '@/core/errors/request-error';
import { SECOND_MS } from '@/core/time/durations';
import { timestampSchema } from '@/core/validation/timestamp-schema';
import type { Network } from '@/features/network/domain/network';
import type { ArrivalSource } from '@/features/network/domain/station';

import type { Arrival, ArrivalReport } from '../../domain/arrival';
import { parseRows } from './parse-rows';
import { getStopName } from './stop-name';

const PLACEHOLDER_VEHICLE_IDS = ['', '000'];

const textSchema = v.nullish(v.string(), '');

const commonEntries = {
  platformName: textSchema,
  destinationNaptanId: textSchema,
  destinationName: textSchema,
};

const predictionSchema = v.object({
  ...commonEntries,
  lineId: v.string(),
  vehicleId: textSchema,
  direction: textSchema,
  towards: textSchema,
  timeToStation: v.number(),
  expectedArrival: timestampSchema,
  timestamp: v.optional(timestampSchema),
});

const departureSchema = v.object({
  ...commonEntries,
  naptanId: v.string(),
  scheduledTimeOfArrival: v.nullish(timestampSchema),
  estimatedTimeOfArrival: v.nullish(timestampSchema),
  scheduledTimeOfDeparture: v.nullish(timestampSchema),
  estimatedTimeOfDeparture: v.nullish(timestampSchema),
  departureStatus: textSchema,
});

type Prediction = v.InferOutput<typeof predictionSchema>;
type Departure = v.InferOutput<typeof departureSchema>;

/** Reads forms such as "EastBound - Platform 2 ", "Inner Rail - Platform 1", "4a" and "B". */
export function parsePlatformName(
  platformName: string
): Pick<Arrival, 'platform' | 'heading'> {
  const heading =
    /(north|south|east|west)bound|(inn|out)er rail/i.exec(platformName)?.[0] ??
    '';
  return {
    platform:
      /(?:^|platform )(\d+[a-z]?|[a-z])\s*$/i
        .exec(platformName)?.[1]
        ?.toUpperCase() ?? '',
    heading: heading.replace('Bound', 'bound'),
  };
}

function isTerminating(
  network: Network,
  row: Prediction | Departure,
  stationId: string
): boolean {
  return network.findStationByStopId(row.destinationNaptanId)?.id === stationId;
}

function convertPrediction(
  network: Network,
  row: Prediction,
  stationId: string
): Arrival {
  const { platform, heading } = parsePlatformName(row.platformName);
  // TfL's own `id` is shared by different trains, so it cannot identify one.
  const trainKey = PLACEHOLDER_VEHICLE_IDS.includes(row.vehicleId)
    ? `${platform}|${row.destinationNaptanId}|${row.expectedArrival}`
    : `${row.vehicleId}|${heading || row.direction}`;
  // A Circle line train passes Edgware Road eastbound on its way round to end there.
  const isPassingThrough =
    row.lineId === 'circle' &&
    heading === 'Eastbound' &&
    row.direction === 'outbound';
  return {
    id: `${row.lineId}|${trainKey}`,
    stationId,
    lineId: row.lineId,
    platform,
    heading,
    destination: getStopName(
      network,
      row.destinationNaptanId,
      row.destinationName
    ),
    via: row.towards.split(' via ')[1]?.replace('CX', 'Charing Cross'),
    secondsToStation: row.timeToStation,
    expected: row.expectedArrival,
    status:
      isTerminating(network, row, stationId) && !isPassingThrough
        ? 'terminating'
        : 'running',
  };
}

/** Parses `/StopPoint/{id}/Arrivals`. */
export function parsePredictions(
  network: Network,
  body: unknown,
  stationId: string
): RequestResult<ArrivalReport> {
  return parseRows(predictionSchema, body).map((rows) => {
    const timestampsMs = rows.flatMap((row) =>
      row.timestamp ? Date.parse(row.timestamp) : []
    );
    return {
      arrivals: rows
        .filter((row) => network.findLine(row.lineId))
        .map((row) => convertPrediction(network, row, stationId)),
      predictedAtMs:
        timestampsMs.length > 0 ? Math.max(...timestampsMs) : undefined,
    };
  });
}

function getDepartureStatus(
  network: Network,
  row: Departure,
  stationId: string
): Arrival['status'] {
  if (row.departureStatus === 'Cancelled') return 'cancelled';
  if (!row.scheduledTimeOfDeparture || isTerminating(network, row, stationId))
    return 'terminating';
  return row.departureStatus === 'Delayed' ? 'delayed' : 'running';
}

function convertDeparture(
  network: Network,
  row: Departure,
  { stationId, lineId }: Required<ArrivalSource>
): Arrival | undefined {
  const scheduled = row.scheduledTimeOfDeparture ?? row.scheduledTimeOfArrival;
  const expected =
    row.estimatedTimeOfDeparture ??
    row.scheduledTimeOfDeparture ??
    row.estimatedTimeOfArrival ??
    scheduled;
  if (!expected || row.departureStatus === 'NotStoppingAtStation')
    return undefined;
  const destination = getStopName(
    network,
    row.destinationNaptanId,
    row.destinationName
  );
  return {
    id: `${lineId}|${destination}|${scheduled ?? expected}`,
    stationId,
    lineId,
    ...parsePlatformName(row.platformName),
    destination,
    secondsToStation: Math.round(
      (Date.parse(expected) - Date.now()) / SECOND_MS
    ),
    expected,
    status: getDepartureStatus(network, row, stationId),
  };
}

/**
 * Parses `/StopPoint/{id}/ArrivalDepartures`. At a terminus each train is listed
 * as it arrives and again as it leaves, so arrivals count only if nothing leaves.
 */
export function parseDepartures(
  network: Network,
  body: unknown,
  source: Required<ArrivalSource>
): RequestResult<ArrivalReport> {
  return parseRows(departureSchema, body).map((rows) => {
    const departures = rows.filter((row) => row.scheduledTimeOfDeparture);
    return {
      arrivals: (departures.length > 0 ? departures : rows).flatMap(
        (row) => convertDeparture(network, row, source) ?? []
      ),
    };
  });
}
