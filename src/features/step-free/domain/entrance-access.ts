import {
  type Entrance,
  isStairlift,
  type Station,
} from '@/features/network/domain/station';
import {
  findPath,
  type GraphEdge,
} from '@/features/network/domain/station-graph';

import { getStreetAccess, type StreetAccess } from './station-access';
import type { StationConditions } from './station-conditions';

export type EntranceAccess = Exclude<
  StreetAccess,
  'partial' | 'reduced' | 'closed'
>;

function isCutOff(
  station: Station,
  { outLiftIds }: StationConditions,
  entranceId: string
): boolean {
  const { graph, platforms } = station;
  const nodeIndexes = graph.flatMap((node, index) =>
    node.entranceId === entranceId ? index : []
  );
  const isIndoorAndWorking = (edge: GraphEdge): boolean =>
    edge.liftId
      ? !outLiftIds.includes(edge.liftId)
      : graph[edge.to]?.kind === 'area' || graph[edge.to]?.kind === 'platform';
  const reachesPlatform = (from: number): boolean =>
    platforms.some(({ nodeIndex }) =>
      findPath(graph, { from, to: nodeIndex }, isIndoorAndWorking)
    );
  return (
    outLiftIds.length > 0 &&
    nodeIndexes.length > 0 &&
    !nodeIndexes.some(reachesPlatform)
  );
}

/** Decides whether an entrance leads step-free to some platform now. */
export function getEntranceAccess(
  station: Station,
  conditions: StationConditions,
  entrance: Entrance
): EntranceAccess {
  if (entrance.stepFree === undefined) return 'unknown';
  if (!entrance.stepFree) return 'none';
  const streetAccess = getStreetAccess(station, conditions);
  const isDenied = conditions.denials.some(
    (denial) =>
      denial.kind === 'entrance' && denial.entranceIds.includes(entrance.id)
  );
  if (
    isDenied ||
    streetAccess === 'lost' ||
    streetAccess === 'closed' ||
    isCutOff(station, conditions, entrance.id)
  )
    return 'lost';
  if (streetAccess === 'unconfirmed' || station.lifts.some(isStairlift))
    return 'unconfirmed';
  return streetAccess === 'unchecked' ? 'unchecked' : 'full';
}
