import { createNotice } from '@dev/fakes/fixtures';
import { inspectOutage, inspectStation } from '@tests/support/inspect-station';
import { getStation } from '@tests/support/network';

import { getBoarding } from './boarding';

const ALL_DAY = { from: '2027-01-13T04:00:00Z' };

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
