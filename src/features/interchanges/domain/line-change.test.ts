import { createOutage } from '@dev/fakes/fixtures';
import {
  createContext,
  getPlatform,
  getStation,
  network,
} from '@tests/support/network';

import { findWalkingRoute, getLineChanges } from './line-change';

function findAllSteps(context, stations, allowsStairs) {
  return stations.flatMap((station) =>
    station.platforms.flatMap((from) =>
      station.platforms
        .filter((to) => to !== from)
        .flatMap(
          (to) =>
            findWalkingRoute(context, station, {
              from: from.nodeIndex,
              to: to.nodeIndex,
              allowsStairs,
            })?.steps ?? []
        )
    )
  );
}

it('lists lines that share their platforms as one side of a change', () => {
  expect(getLineChanges(network, getStation('Westminster'))).toMatchObject([
    { fromLineIds: ['circle', 'district'], toLineIds: ['jubilee'] },
  ]);
});

it('finds a route with stairs where there is no step-free one', () => {
  const station = getStation('Holborn');
  const ends = {
    from: getPlatform(station, 'central', 'eastbound').nodeIndex,
    to: getPlatform(station, 'piccadilly', 'westbound').nodeIndex,
  };

  const route = findWalkingRoute(createContext(), station, {
    ...ends,
    allowsStairs: true,
  });

  expect(route.steps.map((step) => step.kind)).toContain('stairs');
});

it('uses no stairs at any station when they are not allowed', () => {
  expect(
    findAllSteps(createContext(), network.stations, false).filter(
      (step) => step.kind === 'stairs'
    )
  ).toEqual([]);
});

it('uses no unidentified lift while a lift is out', () => {
  const context = createContext({
    outages: [createOutage(['940GZZLUGPK-Lift-2'])],
  });

  expect(
    findAllSteps(context, [getStation('Green Park')], false).filter(
      (step) => step.kind === 'lift' && !step.liftId
    )
  ).toEqual([]);
});
