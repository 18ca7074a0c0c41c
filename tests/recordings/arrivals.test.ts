import { network } from '@tests/support/network';
import { listRecordings, readRecording } from '@tests/support/recordings';

import { groupArrivalsByPlatform } from '@/features/arrivals/domain/arrival-groups';
import { parsePlatformName } from '@/features/live-data/data/tfl/parse-arrivals';
import { getOnwardHops } from '@/features/network/domain/line-routes';
import { getLinePlatforms } from '@/features/network/domain/platforms';

import { replayRecording } from './replay';

async function loadTrains(prefix) {
  const [{ naptanId = '940GZZDLCAN' } = {}] = readRecording(prefix);
  const station = network.findStationByStopId(naptanId);
  const lineId = prefix.startsWith('arrival-departures')
    ? station.arrivalSources.find((source) => source.lineId).lineId
    : undefined;
  const { arrivals } = await replayRecording(prefix, 'getArrivals', {
    stationId: station.id,
    stopId: naptanId,
    lineId,
  });
  return groupArrivalsByPlatform(network, station, arrivals).flatMap(
    (group) => group.arrivals
  );
}

it.each(listRecordings('arrival'))(
  'reads %s without a raw station suffix',
  async (path) => {
    const trains = await loadTrains(path);

    expect(trains.length > 0).toBe(readRecording(path).length > 0);
    expect(
      trains.filter(({ destination }) =>
        /(Underground|Rail|DLR) Station/.test(destination)
      )
    ).toEqual([]);
  }
);

it.each([
  ['arrivals/dlr-poplar', 12],
  ['arrivals/tube-belsize-park', 10],
  ['arrivals/tube-stratford-jubilee', 12],
])('finds the distinct trains in %s', async (prefix, expectedCount) => {
  expect(await loadTrains(prefix)).toHaveLength(expectedCount);
});

it('gives no Stratford train a platform that TfL has not settled', async () => {
  expect(
    (await loadTrains('arrivals/tube-stratford-jubilee')).filter(
      ({ platform }) => platform
    )
  ).toEqual([]);
});

it('shows the trains at Walthamstow Central as terminating', async () => {
  expect(
    new Set(
      (await loadTrains('arrivals/tube-walthamstow')).map(
        ({ status }) => status
      )
    )
  ).toEqual(new Set(['terminating']));
});

it('spreads the departures from Abbey Wood over about two hours', async () => {
  const timesMs = (
    await loadTrains('arrival-departures/elizabeth-abbey-wood')
  ).map(({ expected }) => Date.parse(expected));

  expect(Math.max(...timesMs) - Math.min(...timesMs)).toBeGreaterThan(
    100 * 60_000
  );
});

it('shows each of the triplicated departures from Paddington once', async () => {
  const prefix = 'arrival-departures/elizabeth-paddington';

  expect(await loadTrains(prefix)).toHaveLength(
    readRecording(prefix).filter((row) => row.scheduledTimeOfDeparture).length /
      3
  );
});

it('marks the cancelled trains at Acton Central', async () => {
  const prefix = 'arrival-departures/overground-acton-central';

  const cancelledTrains = (await loadTrains(prefix)).filter(
    ({ status }) => status === 'cancelled'
  );

  expect(cancelledTrains).toHaveLength(
    readRecording(prefix).filter((row) => row.departureStatus === 'Cancelled')
      .length
  );
});

it('agrees with the network snapshot on the direction of every platform', () => {
  const contradictions = readRecording(
    'arrivals/fields-removed/network'
  ).flatMap(({ naptanId, lineId, platformName, destinationNaptanId = '' }) => {
    const station = network.findStationByStopId(naptanId);
    const destination = network.findStationByStopId(destinationNaptanId);
    const getOnwardIds = (platform) =>
      getOnwardHops(network.getLine(lineId), platform.id)
        .flat()
        .map((hop) => hop.toStationId);
    const platforms = getLinePlatforms(station, lineId).filter(
      (platform) => getOnwardIds(platform).length > 0
    );
    const expectedNumbers = platforms
      .filter((platform) => getOnwardIds(platform).includes(destination?.id))
      .map(({ number }) => number);
    const { platform: number } = parsePlatformName(platformName);
    const isComparable =
      destination !== station &&
      expectedNumbers.length > 0 &&
      platforms.some((platform) => platform.number === number);
    return isComparable && !expectedNumbers.includes(number)
      ? `${lineId} ${station.name} ${number} to ${destination.name}`
      : [];
  });

  expect([...new Set(contradictions)]).toEqual([]);
});
