import { getStation, network } from '@tests/support/network';

it('covers the whole network', () => {
  expect({
    stationCount: network.stations.length,
    lineCount: network.lines.length,
    liftCount: network.lifts.length,
    platformCount: network.stations.flatMap((station) => station.platforms)
      .length,
    toiletStationCount: network.stations.filter(
      (station) => station.toiletIds.length > 0
    ).length,
  }).toEqual({
    stationCount: 421,
    lineCount: 19,
    liftCount: 514,
    platformCount: 1165,
    toiletStationCount: 194,
  });
});

it('gives every station an Underground NaPTAN id or an ICS code for the planner', () => {
  expect(
    network.stations.filter(
      ({ plannerStopId }) => !/^(940G\w+|\d{7})$/.test(plannerStopId)
    )
  ).toEqual([]);
});

it('assigns each stop id to one station', () => {
  const stopIds = network.stations.flatMap((station) => station.stopIds);

  expect(
    stopIds.filter((stopId, index) => stopIds.indexOf(stopId) !== index)
  ).toEqual([]);
});

it.each([
  ['northern', 'Euston', "King's Cross St Pancras", ['6']],
  ['northern', 'Euston', 'Warren Street', ['2']],
  ['circle', 'Victoria', 'Sloane Square', ['1']],
  ['district', 'Victoria', 'Sloane Square', ['1']],
  ['dlr', 'Pudding Mill Lane', 'Stratford', ['1']],
  ['dlr', 'Stratford', 'Pudding Mill Lane', ['4A', '4B']],
  ['jubilee', 'Stratford', 'West Ham', ['13', '14', '15']],
])(
  'has %s trains leave %s for %s from platforms %j',
  (lineId, fromName, toName, expectedNumbers) => {
    const hop = network
      .getLine(lineId)
      .hops.find(
        ({ fromStationId, toStationId }) =>
          fromStationId === getStation(fromName).id &&
          toStationId === getStation(toName).id
      );

    expect(
      hop.departurePlatformIds.map((id) => network.getPlatform(id).number)
    ).toEqual(expectedNumbers);
  }
);
