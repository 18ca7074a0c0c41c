import { network, NOW_MS } from '@tests/support/network';

import { parseLineStatuses } from '@/features/live-data/data/tfl/parse-line-statuses';

import { formatPeriod, getStatusIndicator } from '../presentation/status-text';
import {
  getLineSummaries,
  getLineSummary,
  getSectionEnds,
  groupByReason,
} from './line-summary';

const TODAY = {
  fromDate: '2027-01-13T04:30:00Z',
  toDate: '2027-01-14T01:29:00Z',
  isNow: false,
};

const createStatusRow = (
  statusSeverity,
  statusSeverityDescription,
  fields
) => ({ statusSeverity, statusSeverityDescription, ...fields });

function getCentralStatuses(lineStatuses, ...otherLines) {
  return getLineSummary(
    'central',
    parseLineStatuses(network, [{ id: 'central', lineStatuses }, ...otherLines])
      .value,
    NOW_MS
  ).statuses;
}

it('leads with the worst status, whatever its position', () => {
  expect(
    getCentralStatuses([
      createStatusRow(9, 'Minor Delays'),
      createStatusRow(3, 'Part Suspended'),
    ])[0].label
  ).toBe('Part Suspended');
});

it('gives a repeated reason once', () => {
  const statuses = getCentralStatuses(
    [9, 3].map((code) => createStatusRow(code, '', { reason: 'Signal fault ' }))
  );

  expect(groupByReason(statuses)).toHaveLength(1);
});

it('shows a closure that covers the present in red, although isNow is false', () => {
  const [status] = getCentralStatuses([
    createStatusRow(5, 'Part Closure', { validityPeriods: [TODAY] }),
  ]);

  expect(getStatusIndicator(status)).toMatchObject({
    label: 'Part closure',
    tone: 'error',
  });
});

it('shows the overnight closure as neutral', () => {
  expect(
    getStatusIndicator(
      getCentralStatuses([createStatusRow(20, 'Service Closed')])[0]
    )
  ).toMatchObject({ label: 'Service closed', tone: 'neutral' });
});

it('shows a line without statuses as unknown', () => {
  expect(getStatusIndicator(getCentralStatuses([])[0]).label).toBe(
    'Status unknown'
  );
});

it('lists a line that the response omits, as unknown', () => {
  const statuses = parseLineStatuses(network, [
    { id: 'central', lineStatuses: [createStatusRow(10, 'Good Service')] },
  ]).value;

  expect(
    getLineSummaries(network.lines, statuses, NOW_MS).filter(
      (summary) => summary.statuses.length === 0
    )
  ).toHaveLength(18);
});

it('is not affected by an unknown line or severity code', () => {
  const otherLines = [
    { id: 'crossrail-2', lineStatuses: [createStatusRow(1, 'Closed')] },
    { id: 'circle', lineStatuses: [createStatusRow(77, 'New')] },
  ];

  expect(
    getCentralStatuses([createStatusRow(10, 'Good Service')], ...otherLines)
  ).toMatchObject([{ severity: 10 }]);
});

it('gives a real-time period no end', () => {
  const [status] = getCentralStatuses([
    createStatusRow(6, 'Severe Delays', {
      validityPeriods: [TODAY],
      disruption: { category: 'RealTime' },
    }),
  ]);

  expect(status.periods.map(formatPeriod)).toEqual(['Since Wed 13 Jan, 04:30']);
});

it('finds the ends of each separate part of a section', () => {
  expect(
    getSectionEnds([
      ['a', 'b', 'c'],
      ['c', 'b', 'a'],
      ['a', 'b', 'd'],
      ['x', 'y'],
    ])
  ).toEqual([
    ['a', 'c', 'd'],
    ['x', 'y'],
  ]);
});
