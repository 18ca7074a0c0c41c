import { createLiftReport } from '@/features/live-data/domain/lift-state';
import dataset from '@/features/network/data/dataset.generated.json';
import { createNetwork } from '@/features/network/domain/network';
import { servesLine } from '@/features/network/domain/platforms';
import { createConditionsReader } from '@/features/step-free/domain/station-conditions';

export const network = createNetwork(dataset);

/** A Wednesday at midday. */
export const NOW_MS = Date.parse('2027-01-13T12:00:00Z');

export function getStation(name) {
  const station = network.stations.find((candidate) => candidate.name === name);
  if (!station) throw new Error(`Unknown station name "${name}"`);
  return station;
}

/** `selector` is a direction or a platform number. */
export function getPlatform(station, lineId, selector) {
  const platform = station.platforms.find(
    (candidate) =>
      servesLine(candidate, lineId) &&
      [candidate.direction, candidate.number].includes(selector)
  );
  if (!platform)
    throw new Error(`No ${lineId} platform "${selector}" at ${station.name}`);
  return platform;
}

/** Returns a context for both the access and the journey functions. */
export function createContext({
  outages = [],
  notices = [],
  lineStatuses = [],
  nowMs = NOW_MS,
  ...inputs
} = {}) {
  const readConditions = createConditionsReader(network, {
    liftReport: createLiftReport(network, outages),
    isLiftReportCurrent: true,
    notices,
    ...inputs,
  });
  return {
    network,
    readConditions,
    getConditions: (station) => readConditions(station, nowMs),
    areNoticesChecked: true,
    lineStatuses,
    nowMs,
  };
}
