import type { Dataset } from '@/features/network/domain/dataset';

interface Coverage {
  readonly sourced: number;
  readonly estimated: number;
  readonly unknown: number;
}

function countCoverage<Item>(
  items: readonly Item[],
  isKnown: (item: Item) => boolean,
  isEstimated: (item: Item) => boolean = () => false
): Coverage {
  const knownItems = items.filter(isKnown);
  const estimated = knownItems.filter(isEstimated).length;
  return {
    sourced: knownItems.length - estimated,
    estimated,
    unknown: items.length - knownItems.length,
  };
}

/** Counts, for each field, the records whose value is sourced, estimated or unknown. */
export function getCoverage({
  stations,
  lines,
  entrances,
  toilets,
  interchanges,
  interchangeTimes,
}: Dataset): Record<string, Coverage> {
  const platforms = stations.flatMap((station) => station.platforms);
  const services = platforms.flatMap((platform) => platform.services);
  return {
    'Station: entrances': countCoverage(
      stations,
      (station) => station.entranceIds.length > 0
    ),
    'Station: facilities': countCoverage(
      stations,
      (station) => station.facilities.length > 0
    ),
    'Platform: step-free route': countCoverage(
      platforms,
      (platform) => platform.hasRouteInformation
    ),
    'Platform: direction': countCoverage(
      platforms,
      (platform) => platform.direction !== undefined
    ),
    'Platform and line: step and gap': countCoverage(
      services,
      (service) => service.maxStepMm !== undefined
    ),
    'Hop: single departure platform': countCoverage(
      lines.flatMap((line) => line.hops),
      (hop) => hop.departurePlatformIds.length === 1
    ),
    'Entrance: street': countCoverage(
      entrances,
      (entrance) => entrance.name !== undefined,
      (entrance) => entrance.isNameEstimated
    ),
    'Entrance: step-free': countCoverage(
      entrances,
      (entrance) => entrance.stepFree !== undefined
    ),
    'Toilet: side of the gates': countCoverage(
      toilets,
      (toilet) => toilet.insideGates !== undefined
    ),
    'Toilet: RADAR key': countCoverage(
      toilets,
      (toilet) => toilet.needsRadarKey !== undefined
    ),
    'Toilet: fee': countCoverage(
      toilets,
      (toilet) => toilet.hasFee !== undefined
    ),
    'Toilet: opening days or hours': countCoverage(
      toilets,
      (toilet) => toilet.openingHours !== undefined
    ),
    'Interchange: walking time': countCoverage(
      interchanges,
      (pair) => pair.walkMinutes !== undefined,
      (pair) => pair.isWalkEstimated
    ),
    'Line change: standard time': countCoverage(
      interchangeTimes,
      (time) => time.minutes !== undefined,
      (time) => time.minutes === time.stepFreeMinutes
    ),
    'Line change: step-free time': countCoverage(
      interchangeTimes,
      (time) => time.stepFreeMinutes !== undefined,
      () => true
    ),
  };
}
