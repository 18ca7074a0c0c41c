import { createOutage } from '@dev/fakes/fixtures';
import { inspectOutage, inspectStation } from '@tests/support/inspect-station';
import { createContext, network } from '@tests/support/network';

import { getLinePlatforms } from '@/features/network/domain/platforms';

import { getEntranceAccess } from './entrance-access';
import { getPinStatus, getStreetAccess } from './station-access';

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

describe('access to one line', () => {
  it.each([
    ['Waterloo', 'jubilee', 'full'],
    ['Waterloo', 'northern', 'none'],
    ['Euston Square', 'circle', 'partial'],
  ])('at %s on the %s line is %s', (name, lineId, expectedAccess) => {
    const { station, conditions } = inspectStation(name);

    expect(
      getStreetAccess(station, conditions, getLinePlatforms(station, lineId))
    ).toBe(expectedAccess);
  });

  it('is lost only on the line that a message denies', () => {
    const { station, conditions } = inspectOutage(
      'Green Park',
      ['940GZZLUGPK-Lift-6'],
      'Step-free access is not available to the Jubilee line.'
    );

    expect(
      ['jubilee', 'victoria'].map((lineId) =>
        getStreetAccess(station, conditions, getLinePlatforms(station, lineId))
      )
    ).toEqual(['lost', 'full']);
  });
});
