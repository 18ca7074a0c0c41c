import { getStation, network } from '@tests/support/network';
import { createDepartureRow, createPredictionRow } from '@tests/support/tfl';

import {
  parseDepartures,
  parsePlatformName,
  parsePredictions,
} from '@/features/live-data/data/tfl/parse-arrivals';

import { groupArrivalsByPlatform } from './arrival-groups';

function groupPredictions(stationName, rows) {
  const station = getStation(stationName);
  return groupArrivalsByPlatform(
    network,
    station,
    parsePredictions(network, rows, station.id).value.arrivals
  );
}

function groupDepartures(...responses) {
  const source = {
    stationId: 'HUBPAD',
    stopId: '910GPADTLL',
    lineId: 'elizabeth',
  };
  return groupArrivalsByPlatform(
    network,
    getStation('Paddington'),
    responses.flatMap(
      (rows) => parseDepartures(network, rows, source).value.arrivals
    )
  );
}

const countTrains = (groups) =>
  groups.map((group) => [group.platformNumber, group.arrivals.length]);

it('sorts the trains of a platform by time', () => {
  const rows = [300, 30, 120].map((inSeconds) =>
    createPredictionRow({ inSeconds, vehicleId: `${inSeconds}` })
  );

  expect(
    groupPredictions('Vauxhall', rows)[0].arrivals.map(
      (arrival) => arrival.secondsToStation
    )
  ).toEqual([30, 120, 300]);
});

it.each(['', '000'])(
  'keeps different trains that share an id and the vehicleId "%s"',
  (vehicleId) => {
    const rows = [60, 200, 400].map((inSeconds) =>
      createPredictionRow({ inSeconds, vehicleId })
    );

    expect(countTrains(groupPredictions('Vauxhall', rows))).toEqual([['2', 3]]);
  }
);

it('gives no platform to a train that is listed on several', () => {
  const rows = [13, 14, 15].map((number) =>
    createPredictionRow({
      lineId: 'jubilee',
      platformName: `Westbound - Platform ${number}`,
    })
  );

  expect(countTrains(groupPredictions('Stratford', rows))).toEqual([['', 1]]);
});

it('shows a vehicle on both platforms when it reverses', () => {
  const rows = [
    createPredictionRow(),
    createPredictionRow({
      platformName: 'Northbound - Platform 1',
      inSeconds: 700,
    }),
  ];

  expect(countTrains(groupPredictions('Vauxhall', rows))).toEqual([
    ['1', 1],
    ['2', 1],
  ]);
});

it('keeps a train that terminates at the station', () => {
  expect(
    groupPredictions('Brixton', [createPredictionRow()])[0].arrivals[0].status
  ).toBe('terminating');
});

it('separates platform 1 of the DLR from platform 1 of the Underground', () => {
  const rows = [
    createPredictionRow({ lineId: 'dlr', platformName: 'Platform 1' }),
    createPredictionRow({
      lineId: 'jubilee',
      platformName: 'Westbound - Platform 1',
    }),
  ];

  expect(countTrains(groupPredictions('Canary Wharf', rows))).toEqual([
    ['1', 1],
    ['1', 1],
  ]);
});

it('puts trains with an unknown platform last', () => {
  const rows = [
    createPredictionRow({
      platformName: 'Platform Unknown',
      vehicleId: '1',
      inSeconds: 10,
    }),
    createPredictionRow(),
  ];

  expect(countTrains(groupPredictions('Vauxhall', rows))).toEqual([
    ['2', 1],
    ['', 1],
  ]);
});

it('shows the other rows beside a malformed one', () => {
  expect(
    countTrains(
      groupPredictions('Vauxhall', [{ lineId: 7 }, createPredictionRow()])
    )
  ).toEqual([['2', 1]]);
});

it('shows a departure once when it is listed three times', () => {
  expect(
    countTrains(groupDepartures(Array(3).fill(createDepartureRow())))
  ).toEqual([['A', 1]]);
});

it('shows a departure once when two stops of the station list it', () => {
  const groups = groupDepartures(
    [
      createDepartureRow({
        naptanId: '910GPADTON',
        platformName: 'Platform Unknown',
      }),
    ],
    [createDepartureRow()]
  );

  expect(countTrains(groups)).toEqual([['A', 1]]);
});

it('times a train that starts at the station by its departure', () => {
  const row = createDepartureRow({
    estimatedTimeOfArrival: '2027-01-13T12:00:00Z',
    estimatedTimeOfDeparture: '2027-01-13T13:30:00Z',
  });

  expect(groupDepartures([row])[0].arrivals[0].expected).toBe(
    '2027-01-13T13:30:00Z'
  );
});

it('drops a train that does not stop', () => {
  expect(
    groupDepartures([
      createDepartureRow({ departureStatus: 'NotStoppingAtStation' }),
    ])
  ).toEqual([]);
});

it.each([
  ['EastBound - Platform 2 ', '2', 'Eastbound'],
  ['Westbound Platform 5', '5', 'Westbound'],
  ['Inner Rail - Platform 1', '1', 'Inner Rail'],
  ['Northbound Fast - Platform 3', '3', 'Northbound'],
  ['4a', '4A', ''],
  ['B', 'B', ''],
  ['North / South', '', ''],
])('reads the platform name "%s"', (platformName, platform, heading) => {
  expect(parsePlatformName(platformName)).toEqual({ platform, heading });
});
