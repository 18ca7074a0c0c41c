import { network } from '@tests/support/network';

import { parseLiftStates } from './parse-lift-states';

const createRecord = (stationUniqueId, ...disruptedLiftUniqueIds) => ({
  stationUniqueId,
  disruptedLiftUniqueIds,
  message: 'Fault',
});

const getOutLiftIds = (records) =>
  parseLiftStates(network, records)
    .value.states.filter(({ status }) => status === 'out')
    .map(({ liftId }) => liftId);

it('emits a working record for every lift that a valid response omits', () => {
  expect(
    parseLiftStates(network, []).value.states.filter(
      ({ status }) => status === 'working'
    )
  ).toHaveLength(514);
});

it.each([
  ['910GROMFORD', '910GROMFORD-Lift-2 '],
  ['HUBCAW', 'HUBCAW-Lift-LU 2'],
])('matches the lift id with a space at %s', (stationId, liftId) => {
  expect(getOutLiftIds([createRecord(stationId, liftId)])).toEqual([
    liftId.trim(),
  ]);
});

it('merges two records for one station', () => {
  expect(
    getOutLiftIds([
      createRecord('HUBBRX', 'HUBBRX-Lift-1'),
      createRecord('HUBBRX', 'HUBBRX-Lift-2'),
    ])
  ).toEqual(['HUBBRX-Lift-1', 'HUBBRX-Lift-2']);
});

it('marks a shared lift out at both stations', () => {
  expect(getOutLiftIds([createRecord('HUBZFD', 'HUBZFD-Lift-8')])).toEqual([
    '940GZZLUBBN-Lift-9',
    'HUBZFD-Lift-8',
  ]);
});

it('rejects a response with a malformed record', () => {
  expect(
    parseLiftStates(network, [
      createRecord('HUBBRX', 'HUBBRX-Lift-1'),
      { lift: 7 },
    ]).error
  ).toEqual({ kind: 'invalidResponse' });
});
