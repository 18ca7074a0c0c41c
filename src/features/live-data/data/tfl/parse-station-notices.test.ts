import { network } from '@tests/support/network';

import { parseStationNotices } from './parse-station-notices';

const ROW = {
  atcoCode: '940GZZLUCWR',
  description: 'Closed today',
  type: 'Closure',
  appearance: 'RealTime',
  fromDate: '2027-01-13T05:00:00Z',
  toDate: '2027-01-14T01:00:00Z',
};

const parseNotices = (...rows) => parseStationNotices(network, rows).value;

it('merges the copies for the stops of one station', () => {
  expect(parseNotices(ROW, { ...ROW, atcoCode: '910GCNDAW' })).toMatchObject([
    {
      stationId: 'HUBZCW',
      stopIds: ['940GZZLUCWR', '910GCNDAW'],
      isClosure: true,
    },
  ]);
});

it('does not read a part closure as a closure', () => {
  expect(parseNotices({ ...ROW, type: 'Part Closure' })[0].isClosure).toBe(
    false
  );
});

it('reads an information notice as standing advice', () => {
  expect(
    parseNotices({ ...ROW, type: 'Information', appearance: 'Information' })[0]
      .isStanding
  ).toBe(true);
});

it('keeps a notice whose dates are unreadable, with no end', () => {
  expect(
    parseNotices({ ...ROW, fromDate: 'soon', toDate: null })[0].period
  ).toEqual({ from: '1970-01-01T00:00:00.000Z' });
});
