import { createLineStatus } from '@dev/fakes/fixtures';
import { getStation, network } from '@tests/support/network';

import {
  countAffectedSegments,
  findMostAffectedBranch,
  getStripStops,
} from './line-strip';

const northern = network.getLine('northern');

function createSuspension(...stationNames) {
  return createLineStatus({
    lineId: 'northern',
    severity: 3,
    section: [stationNames.map((name) => getStation(name).id)],
  });
}

const countPerBranch = (status) =>
  northern.branches.map((branch) => countAffectedSegments(branch, [status]));

it('shades only the branch that a section follows between two shared stations', () => {
  expect(
    countPerBranch(
      createSuspension('Camden Town', 'Mornington Crescent', 'Euston')
    )
  ).toEqual([0, 2, 0]);
});

it('shades nothing for a status without a section', () => {
  expect(
    countPerBranch(createLineStatus({ lineId: 'northern', severity: 3 }))
  ).toEqual([0, 0, 0]);
});

it('does not shade the overnight closure', () => {
  expect(
    countPerBranch(
      createLineStatus({
        lineId: 'northern',
        severity: 20,
        section: 'wholeLine',
      })
    )
  ).toEqual([0, 0, 0]);
});

it('selects the affected branch', () => {
  expect(
    findMostAffectedBranch(northern, [
      createSuspension('Finchley Central', 'Mill Hill East'),
    ]).name
  ).toBe('Mill Hill East');
});

it.each([
  ['circle', 'Circle', 'Edgware Road'],
  ['central', 'Hainault loop', 'Leytonstone'],
  ['piccadilly', 'Heathrow T4 loop', 'Hatton Cross'],
])('closes the %s branch "%s" at %s', (lineId, branchName, expectedName) => {
  const line = network.getLine(lineId);

  const stops = getStripStops(
    line,
    line.branches.find(({ name }) => name === branchName),
    []
  );

  const loopEnds = stops.filter(
    ({ loopPart }) => loopPart === 'start' || loopPart === 'end'
  );
  expect(
    loopEnds.map(({ stationId }) => network.getStation(stationId).name)
  ).toEqual([expectedName, expectedName]);
});
