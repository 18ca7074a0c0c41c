import { getElement, sumBy } from '@/core/collections/collections';
import { SECOND_MS } from '@/core/time/durations';
import { toIsoTimestamp } from '@/core/time/london-time';
import type { Arrival } from '@/features/live-data/domain/arrival';
import type { Mode } from '@/features/network/domain/line';
import { getOnwardHops } from '@/features/network/domain/line-routes';
import type { Network } from '@/features/network/domain/network';
import type {
  ArrivalSource,
  Platform,
} from '@/features/network/domain/station';

const TRAIN_COUNT = 4;
const HEADWAY_SECONDS: Readonly<Record<Mode, number>> = {
  tube: 190,
  elizabeth: 300,
  dlr: 280,
  overground: 520,
};

function createPlatformArrivals(
  network: Network,
  stationId: string,
  platform: Platform,
  lineId: string
): Arrival[] {
  const line = network.getLine(lineId);
  const destinations = getOnwardHops(line, platform.id).map(
    (hops) =>
      network.getStation(getElement(hops, hops.length - 1).toStationId).name
  );
  if (destinations.length === 0) return [];

  // Each platform and line has a fixed timetable, so that trains count down across refreshes.
  const headwayMs =
    HEADWAY_SECONDS[line.mode] * platform.services.length * SECOND_MS;
  const offsetMs =
    (sumBy([...platform.id, ...lineId], (character) =>
      character.charCodeAt(0)
    ) *
      37 *
      SECOND_MS) %
    headwayMs;
  const firstTrainNumber = Math.ceil((Date.now() - offsetMs) / headwayMs);
  return Array.from({ length: TRAIN_COUNT }, (_, index) => {
    const trainNumber = firstTrainNumber + index;
    const expectedMs = trainNumber * headwayMs + offsetMs;
    return {
      id: `${platform.id}|${lineId}|${trainNumber}`,
      stationId,
      lineId,
      platform: platform.number,
      heading: '',
      destination: getElement(destinations, trainNumber % destinations.length),
      secondsToStation: Math.round((expectedMs - Date.now()) / SECOND_MS),
      expected: toIsoTimestamp(expectedMs),
      status: 'running',
    };
  });
}

export function createFakeArrivals(
  network: Network,
  { stationId, stopId, lineId }: ArrivalSource
): Arrival[] {
  return network
    .getStation(stationId)
    .platforms.flatMap((platform) =>
      platform.services
        .filter((service) =>
          lineId ? service.lineId === lineId : service.stopId === stopId
        )
        .flatMap((service) =>
          createPlatformArrivals(network, stationId, platform, service.lineId)
        )
    );
}
