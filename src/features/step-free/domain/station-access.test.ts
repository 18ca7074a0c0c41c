import { createNotice, createOutage } from '@dev/fakes/fixtures';
import {
  createContext,
  getPlatform,
  getStation,
  network,
} from '@tests/support/network';

import { getBoarding } from './boarding';
import { getEntranceAccess } from './entrance-access';
import { getRouteAccess } from './route-access';
import { getEntryAccesses, getPinStatus, PIN_COLOURS } from './station-access';

const ALL_DAY = { from: '2027-01-13T04:00:00Z' };

function inspectStation(name, inputs) {
  const station = getStation(name);
  const conditions = createContext(inputs).getConditions(station);
  const accesses = getEntryAccesses(station, conditions);
  const getNodeIndex = (selector) =>
    getPlatform(station, ...selector).nodeIndex;
  return {
    station,
    conditions,
    accesses,
    pinStatus: getPinStatus(station, conditions),
    colour: PIN_COLOURS[getPinStatus(station, conditions)],
    lostNumbers: station.platforms
      .filter((_, index) => accesses[index].status === 'lost')
      .map(({ number }) => number),
    getChangeStatus: (from, to) =>
      getRouteAccess(station, conditions, {
        from: getNodeIndex(from),
        to: getNodeIndex(to),
      }).status,
  };
}

const inspectOutage = (name, liftIds, message) =>
  inspectStation(name, { outages: [createOutage(liftIds, message)] });

const inspectNotice = (name, fields) =>
  inspectStation(name, {
    notices: [
      createNotice({
        stationId: getStation(name).id,
        period: ALL_DAY,
        ...fields,
      }),
    ],
  });

describe('lifts that are out', () => {
  it.each([
    ['Tottenham Court Road', 'HUBTCR-Lift-4', 'amber', []],
    ['Tottenham Court Road', 'HUBTCR-Lift-5', 'amber', ['1', '2']],
    ['London City Airport', 'HUBLCY-Lift-1', 'amber', []],
    ['Caledonian Road', '940GZZLUCAR-Lift-3', 'amber', []],
    ['Canada Water', 'HUBZCW-Lift-4', 'red', ['1', '2', '3', '4']],
    ['Canary Wharf', 'HUBCAW-Lift-LU 2', 'amber', ['1', '2']],
    ['Romford', '910GROMFORD-Lift-2', 'amber', []],
  ])(
    'at %s, %s gives %s and loses platforms %j',
    (name, liftId, colour, lostNumbers) => {
      expect(inspectOutage(name, [liftId])).toMatchObject({
        colour,
        lostNumbers,
      });
    }
  );

  it.each([
    ['Fulham Broadway', '940GZZLUFBY-Lift-1', ['2']],
    ['East Ham', '940GZZLUEHM-Lift-2', ['2']],
    ['Harrow & Wealdstone', 'HUBHRW-Lift-2', ['2']],
    ['Wembley Central', 'HUBWMB-Lift-2', ['2']],
    ['Stratford', 'HUBSRA-Lift-12', ['1', '2']],
    ['Greenwich', 'HUBGNW-Lift-1', ['3']],
    ['Royal Victoria', '940GZZDLRVC-Lift-1', ['1']],
  ])(
    'at %s, the corrected graph has no way around %s',
    (name, liftId, expectedNumbers) => {
      expect(inspectOutage(name, [liftId]).lostNumbers).toEqual(
        expectedNumbers
      );
    }
  );

  it('leave a change step-free when only the street is cut off', () => {
    const { getChangeStatus } = inspectOutage(
      'Canada Water',
      ['HUBZCW-Lift-4'],
      'There is no step-free access between street and ticket hall.'
    );

    expect(getChangeStatus(['jubilee', '1'], ['windrush', '4'])).toBe(
      'stepFree'
    );
  });

  it('give red when all are out although a ramp remains', () => {
    expect(
      inspectOutage('Romford', ['910GROMFORD-Lift-1', '910GROMFORD-Lift-2'])
        .pinStatus
    ).toBe('allLiftsOut');
  });

  it('put the station in doubt if the dataset lacks the lift', () => {
    const { colour, accesses, conditions } = inspectOutage(
      'Brixton',
      ['HUBBRX-Lift-99'],
      'A new lift has failed.'
    );

    expect(colour).toBe('amber');
    expect(accesses[0]).toMatchObject({
      status: 'unconfirmed',
      doubt: 'message',
    });
    expect(conditions.messages[0].text).toBe('A new lift has failed.');
  });

  it('affect the station that shares the lift', () => {
    const { colour, conditions } = inspectOutage(
      'Barbican',
      ['HUBZFD-Lift-8'],
      'The link to Barbican has failed.'
    );

    expect(colour).toBe('red');
    expect(conditions.messages[0].text).toBe(
      'The link to Barbican has failed.'
    );
  });

  it('cut off only the entrance that they serve', () => {
    const { station, conditions } = inspectOutage('Star Lane', [
      '940GZZDLSTL-Lift-2',
    ]);

    const entries = station.entranceIds
      .map(network.getEntrance)
      .map((entrance) => [
        entrance.name,
        getEntranceAccess(station, conditions, entrance),
      ]);

    expect(Object.fromEntries(entries)).toEqual({
      'Manor Road': 'full',
      'Stephenson Street': 'lost',
    });
  });
});

describe('lifts that are unchecked', () => {
  it.each([
    ['no response', { liftReport: undefined, isLiftReportCurrent: false }],
    ['an expired response', { isLiftReportCurrent: false }],
  ])('leave no pin green with %s', (_name, inputs) => {
    const { getConditions } = createContext(inputs);

    expect(
      network.stations.filter(
        (station) =>
          getPinStatus(station, getConditions(station)) === 'noFaults'
      )
    ).toEqual([]);
  });

  it('stay out after the response has expired', () => {
    expect(
      inspectStation('Brixton', {
        outages: [createOutage(['HUBBRX-Lift-1'])],
        isLiftReportCurrent: false,
      }).colour
    ).toBe('red');
  });

  it('include a lift with no state record', () => {
    expect(
      inspectStation('Brixton', {
        liftReport: {
          states: [{ liftId: 'HUBBRX-Lift-1', status: 'working' }],
          outages: [],
        },
      }).pinStatus
    ).toBe('liftsUnknown');
  });
});

describe('with nothing out', () => {
  it('never confirms the stairlift at Hounslow West', () => {
    const { station, accesses } = inspectStation('Hounslow West');

    expect(station.stepFreeRating).toBe('partial');
    expect(accesses[0]).toMatchObject({
      status: 'unconfirmed',
      doubt: 'stairlift',
    });
  });

  it('allows a level change at a station without street access', () => {
    const { accesses, getChangeStatus } = inspectStation('Oxford Circus');

    expect(accesses.every(({ status }) => status === 'none')).toBe(true);
    expect(
      getChangeStatus(['victoria', 'northbound'], ['bakerloo', 'northbound'])
    ).toBe('stepFree');
  });

  it('treats a platform without route information as unknown', () => {
    expect(inspectStation('Southall').accesses[1]).toEqual({
      status: 'unconfirmed',
      doubt: 'noRouteInformation',
    });
  });

  it('loses Barbican on a Sunday, when its step-free entrance is closed', () => {
    expect(
      inspectStation('Barbican', { nowMs: Date.parse('2027-01-17T12:00:00Z') })
        .lostNumbers
    ).toEqual(['2']);
  });
});

describe('messages and notices', () => {
  it('remove a platform that the graph reaches without a lift', () => {
    const result = inspectOutage(
      'Debden',
      ['940GZZLUDBN-Lift-1', '940GZZLUDBN-Lift-2'],
      'Step free access is not available due to a lack of staff.'
    );

    expect(result).toMatchObject({
      pinStatus: 'noAccess',
      lostNumbers: ['1', '2'],
    });
  });

  it('turn a station red without a lift record', () => {
    expect(
      inspectNotice('Tower Gateway', {
        message:
          'No Step Free Access - Step free access is not available due to a power cut.',
      }).colour
    ).toBe('red');
  });

  it('remove only boarding when the ramps are unstaffed', () => {
    const { station, conditions, lostNumbers } = inspectNotice(
      'Buckhurst Hill',
      {
        message:
          'No Step Free Access - Boarding ramps are not in service today.',
      }
    );

    expect(lostNumbers).toEqual([]);
    expect(getBoarding(station.platforms[0].services[0], conditions)).toBe(
      'rampUnavailable'
    );
  });

  it('remove a denied change but not the street access', () => {
    const { lostNumbers, getChangeStatus } = inspectNotice('Green Park', {
      message:
        'Step-free access is not available between the Jubilee line and the Victoria line.',
    });

    expect(lostNumbers).toEqual([]);
    expect(getChangeStatus(['victoria', '3'], ['jubilee', '5'])).toBe('lost');
  });

  it('keep a level change between two platforms that are cut off together', () => {
    const { getChangeStatus } = inspectNotice('Wembley Park', {
      message: 'Step-free access is not available to platforms 2 and 3.',
    });

    expect(getChangeStatus(['metropolitan', '2'], ['jubilee', '3'])).toBe(
      'stepFree'
    );
  });

  it.each([
    ['standing advice', { isStanding: true }, 'standingNotice'],
    [
      'a notice that starts next week',
      { period: { from: '2027-01-20T05:00:00Z' } },
      'upcomingNotice',
    ],
    [
      'a notice that has ended',
      { period: { ...ALL_DAY, to: '2027-01-13T11:00:00Z' } },
      undefined,
    ],
  ])('remove nothing for %s', (_name, fields, expectedKind) => {
    const { colour, conditions } = inspectNotice('Green Park', {
      message: 'There is no step-free access.',
      ...fields,
    });

    expect([colour, conditions.messages[0]?.kind]).toEqual([
      'green',
      expectedKind,
    ]);
  });

  it('remove nothing for a part closure of one line', () => {
    expect(
      inspectNotice('Green Park', {
        message: 'JUBILEE LINE: no service between Waterloo and Stanmore.',
      }).colour
    ).toBe('green');
  });

  it('close the station for a closure', () => {
    expect(
      inspectNotice('Green Park', {
        message: 'The station is closed.',
        isClosure: true,
        stopIds: ['940GZZLUGPK'],
      }).pinStatus
    ).toBe('closed');
  });

  it('close one platform for a closure that names it', () => {
    const { accesses } = inspectNotice('Vauxhall', {
      message: 'The northbound platform will be closed.',
      isClosure: true,
    });

    expect(accesses.map(({ status }) => status)).toEqual([
      'closed',
      'stepFree',
    ]);
  });
});
