import { createOutage } from '@dev/fakes/fixtures';
import { createContext } from '@tests/support/network';

import { filterStations } from './map-filters';

const context = createContext({
  outages: [createOutage(['HUBZCW-Lift-4']), createOutage(['HUBLCY-Lift-1'])],
});

const findNames = (...filters) =>
  filterStations(context, filters).map((station) => station.name);

it('shows all 421 stations without filters', () => {
  expect(findNames()).toHaveLength(421);
});

it('does not count a station that has lost its access as step-free', () => {
  expect(findNames('liftsOut', 'stepFree')).toEqual(['London City Airport']);
});

it('shows stations that have any of the chosen modes', () => {
  expect(findNames('liftsOut', 'dlr', 'overground')).toEqual([
    'Canada Water',
    'London City Airport',
  ]);
});
