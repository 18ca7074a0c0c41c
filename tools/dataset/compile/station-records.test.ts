import { applyCorrection } from './apply-correction';
import { groupStationRecords } from './station-records';
import { getReachableNodeIds, getSourceLinks } from './topology';

const STATION_DATA = {
  lines: [{ Name: 'victoria' }],
  stations: ['A', 'B'].map((id) => ({
    UniqueId: id,
    OutsideStationUniqueId: `${id}-Outside`,
  })),
  platforms: ['1', '2'].map((number) => ({
    UniqueId: `A-Plat${number}`,
    StationUniqueId: 'A',
    PlatformNumber: number,
  })),
  services: [{ PlatformUniqueId: 'A-Plat1', Line: 'victoria' }],
  levelPaths: [{ From: 'A-Outside', To: 'A-Plat1' }],
  points: [],
  lifts: [],
  rampPaths: [],
  changes: [],
  toilets: [],
};

it('keeps only stations that one of the lines serves', () => {
  expect(
    groupStationRecords(STATION_DATA).map(({ station }) => station.UniqueId)
  ).toEqual(['A']);
});

it.each([
  [
    'platforms',
    { UniqueId: 'X-Plat1', StationUniqueId: 'X' },
    'Unknown StationUniqueId "X"',
  ],
  [
    'platforms',
    { UniqueId: 'A-Plat1', StationUniqueId: 'A' },
    'Duplicate id "A-Plat1"',
  ],
  [
    'services',
    { PlatformUniqueId: 'A-Plat9', Line: 'victoria' },
    'Unknown PlatformUniqueId "A-Plat9"',
  ],
  [
    'services',
    { PlatformUniqueId: 'A-Plat1', Line: 'victorai' },
    'Unknown Line "victorai"',
  ],
  [
    'rampPaths',
    { From: 'A-Plat1', To: 'B-Outside' },
    'nodeId "B-Outside" is outside station "A"',
  ],
  ['toilets', { StationUniqueId: 'X' }, 'Unknown StationUniqueId "X"'],
])('rejects the %s row %j', (tableName, row, expectedProblem) => {
  const data = {
    ...STATION_DATA,
    [tableName]: [
      ...STATION_DATA[tableName],
      { ...row, location: 'File.csv row 9' },
    ],
  };

  expect(() => groupStationRecords(data)).toThrow(
    `${expectedProblem} in File.csv row 9`
  );
});

describe('a correction', () => {
  const [records] = groupStationRecords(STATION_DATA);
  const correctLinks = (correction) =>
    applyCorrection(records, getSourceLinks(records), correction);

  it('removes an edge', () => {
    expect([
      ...getReachableNodeIds(
        correctLinks({ remove: [['platform 1', 'street']] }),
        'A-Outside'
      ),
    ]).toEqual(['A-Outside']);
  });

  it('must not add access', () => {
    expect(() =>
      correctLinks({
        reattach: [{ nodes: ['street'], from: 'platform 1', to: 'platform 2' }],
      })
    ).toThrow('Access from "A-Outside" to "A-Plat2" is added');
  });

  it('must match an edge of the source', () => {
    expect(() => correctLinks({ remove: [['platform 2', 'street']] })).toThrow(
      'Unknown edge "platform 2 to street"'
    );
  });
});
