import { createContext, getStation, network } from '@tests/support/network';
import { listRecordings, readRecording } from '@tests/support/recordings';

import { parseLiftStates } from '@/features/live-data/data/tfl/parse-lift-states';
import { getBoarding } from '@/features/step-free/domain/boarding';
import {
  getEntryAccesses,
  getPinStatus,
} from '@/features/step-free/domain/station-access';

import { replayRecording } from './replay';

const ARCHIVE = readRecording('lift-outage-archive');

function inspectStation(station, inputs) {
  const conditions = createContext(inputs).getConditions(station);
  const usualAccesses = getEntryAccesses(
    station,
    createContext().getConditions(station)
  );
  const accesses = getEntryAccesses(station, conditions);
  return {
    station,
    conditions,
    pinStatus: getPinStatus(station, conditions),
    changedNumbers: station.platforms
      .filter(
        (_, index) => accesses[index].status !== usualAccesses[index].status
      )
      .map(({ number }) => number),
  };
}

const inspectRecord = (record) =>
  inspectStation(network.getStation(record.stationUniqueId), {
    liftReport: parseLiftStates(network, [record]).value,
  });

async function inspectWeekend(stationName) {
  const notices = await replayRecording(
    'stop-disruptions/all-modes-weekend',
    'getStationNotices'
  );
  const liftReport = await replayRecording('lifts/2026-10-24', 'getLiftStates');
  return inspectStation(getStation(stationName), {
    notices,
    liftReport,
    nowMs: Date.now(),
  });
}

it.each(listRecordings('lifts/'))(
  'marks every lift in %s as out',
  async (path) => {
    const listedIds = readRecording(path)
      .flatMap((record) => record.disruptedLiftUniqueIds.map((id) => id.trim()))
      .filter(network.findLift);

    const { states } = await replayRecording(path, 'getLiftStates');

    expect(
      states
        .filter(({ status }) => status === 'out')
        .map(({ liftId }) => liftId)
    ).toEqual(expect.arrayContaining(listedIds));
  }
);

it.each(listRecordings('stop-disruptions/'))(
  'finds a denial in every notice of %s that has the headline',
  async (path) => {
    const notices = (await replayRecording(path, 'getStationNotices')).filter(
      ({ message }) => /no step.free access/i.test(message)
    );

    const missedNotices = notices.filter(
      (notice) =>
        inspectStation(network.getStation(notice.stationId), {
          notices: [notice],
          nowMs: Date.parse(notice.period.from),
        }).conditions.denials.length === 0
    );

    expect(missedNotices).toEqual([]);
  }
);

it('resolves the scope of every archived message but one, which has unrelated text', () => {
  const unresolvedNames = ARCHIVE.filter((record) =>
    network.findStation(record.stationUniqueId)
  )
    .map(inspectRecord)
    .filter(({ station, conditions }) =>
      conditions.denials.every(
        (denial) =>
          denial.kind === 'doubt' &&
          denial.platformIds.length === station.platforms.length
      )
    )
    .map(({ station }) => station.name);

  expect([...new Set(unresolvedNames)]).toEqual(['Finchley Central']);
});

it.each([
  ['940GZZLUFBY-Lift-1', ['2']],
  ['HUBHRW-Lift-2', ['2']],
  ['HUBWMB-Lift-2', ['2']],
  ['HUBSRA-Lift-12', ['1', '2']],
  ['HUBGNW-Lift-1', ['3']],
  ['940GZZDLRVC-Lift-1', ['1']],
  ['940GZZLUDBN-Lift-1', ['1', '2']],
  ['HUBBAN-Lift-7', []],
  ['HUBZFD-Lift-5', []],
  ['940GZZDLSTL-Lift-2', []],
  ['910GROMFORD-Lift-2 ', []],
])(
  'with the first archived message for %s, loses platforms %j',
  (liftId, expectedNumbers) => {
    expect(
      inspectRecord(
        ARCHIVE.find((record) => record.disruptedLiftUniqueIds.includes(liftId))
      ).changedNumbers
    ).toEqual(expectedNumbers);
  }
);

it('shows the standing notice at Kew Gardens and removes nothing', async () => {
  const { conditions, changedNumbers } = await inspectWeekend('Kew Gardens');

  expect(conditions.messages.map(({ kind }) => kind)).toContain(
    'standingNotice'
  );
  expect(changedNumbers).toEqual([]);
});

it('turns Tower Gateway red although the lift feed omits it', async () => {
  expect(await inspectWeekend('Tower Gateway')).toMatchObject({
    pinStatus: 'noAccess',
    conditions: { outLiftIds: [] },
  });
});

it('keeps Buckhurst Hill step-free to the platform but not to the train', async () => {
  const { station, conditions, changedNumbers } =
    await inspectWeekend('Buckhurst Hill');

  expect([
    changedNumbers,
    getBoarding(station.platforms[0].services[0], conditions),
  ]).toEqual([[], 'rampUnavailable']);
});
