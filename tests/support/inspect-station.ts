import { createOutage } from '@dev/fakes/fixtures';

import { getRouteAccess } from '@/features/step-free/domain/route-access';
import {
  getEntryAccesses,
  getPinStatus,
  PIN_COLOURS,
} from '@/features/step-free/domain/station-access';

import { createContext, getPlatform, getStation } from './network';

export function inspectStation(name, inputs) {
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

export const inspectOutage = (name, liftIds, message) =>
  inspectStation(name, { outages: [createOutage(liftIds, message)] });
