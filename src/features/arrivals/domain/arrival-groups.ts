import { deduplicate, groupBy, sortBy } from '@/core/collections/collections';
import { capitalise } from '@/core/i18n/formatting';
import type { Arrival } from '@/features/live-data/domain/arrival';
import type { Network } from '@/features/network/domain/network';
import { getLinePlatforms } from '@/features/network/domain/platforms';
import type { Platform, Station } from '@/features/network/domain/station';

export interface ArrivalGroup {
  readonly key: string;
  /** Empty for trains whose platform is not settled. */
  readonly platformNumber: string;
  /** Absent if the dataset has no such platform. */
  readonly platformId?: string;
  readonly heading: string;
  readonly lineIds: readonly string[];
  /** Soonest first. */
  readonly arrivals: readonly Arrival[];
}

/** Keeps the earliest row of each train. A train that is listed on several platforms has none yet. */
function dropDuplicateArrivals(arrivals: readonly Arrival[]): Arrival[] {
  const trains = groupBy(
    sortBy(arrivals, (arrival) => Date.parse(arrival.expected)),
    (arrival) => arrival.id
  );
  return [...trains.values()].map((rows) => {
    const [platform = '', ...otherPlatforms] = deduplicate(
      rows.map((row) => row.platform).filter(Boolean)
    );
    return {
      ...rows[0],
      platform: otherPlatforms.length === 0 ? platform : '',
    };
  });
}

/** A diverted train can call at a platform of another line of its mode. */
function findPlatform(
  network: Network,
  station: Station,
  { lineId, platform }: Arrival
): Platform | undefined {
  const { mode } = network.getLine(lineId);
  return [
    lineId,
    ...station.lineIds.filter((id) => network.getLine(id).mode === mode),
  ]
    .flatMap((id) => getLinePlatforms(station, id))
    .find(({ number }) => number === platform);
}

/** Returns one group for each platform, in platform order, with unsettled trains last. */
export function groupArrivalsByPlatform(
  network: Network,
  station: Station,
  arrivals: readonly Arrival[]
): ArrivalGroup[] {
  const trains = dropDuplicateArrivals(arrivals);
  const getServiceKey = ({ lineId, platform }: Arrival): string =>
    `${lineId}|${platform}`;
  const platformsByService = new Map(
    [...groupBy(trains, getServiceKey)].map(([key, [train]]) => [
      key,
      findPlatform(network, station, train),
    ])
  );
  const groups = groupBy(
    trains,
    (train) =>
      train.platform &&
      (platformsByService.get(getServiceKey(train))?.id ??
        `${network.getLine(train.lineId).mode}|${train.platform}`)
  );

  return sortBy([...groups], ([key, [train]]) =>
    key
      ? (platformsByService.get(getServiceKey(train))?.nodeIndex ??
        station.platforms.length + 1)
      : Number.MAX_SAFE_INTEGER
  ).map(([key, groupTrains]) => {
    const platform = platformsByService.get(getServiceKey(groupTrains[0]));
    const [heading = '', ...otherHeadings] = deduplicate(
      groupTrains.map((train) => train.heading)
    );
    const isTwoWay = station.platforms.some(
      (other) =>
        other !== platform &&
        other.number === platform?.number &&
        other.services[0]?.lineId === platform.services[0]?.lineId
    );
    return {
      key,
      platformNumber: groupTrains[0].platform,
      platformId: platform?.id,
      heading:
        otherHeadings.length > 0 || isTwoWay
          ? ''
          : heading || capitalise(platform?.direction ?? ''),
      lineIds: deduplicate(groupTrains.map((train) => train.lineId)).sort(),
      arrivals: groupTrains,
    };
  });
}
