import {
  deduplicate,
  getElement,
  sortBy,
} from '@/core/collections/collections';
import { capitalise, formatList } from '@/core/i18n/formatting';
import { removeArticle } from '@/features/network/domain/names';
import type { Lift } from '@/features/network/domain/station';
import {
  findPath,
  type StationGraph,
  STREET_NODE_INDEX,
} from '@/features/network/domain/station-graph';

import { SHARED_LIFT_IDS } from '../curated/graph-corrections';
import { DatasetError } from '../dataset-error';
import type { LiftRow } from '../sources/station-data';
import { getAreaName } from './area-names';
import { parseRestrictions } from './restrictions';
import type { StationContext } from './station-context';
import { getLiftLandings } from './station-records';
import { getReachableNodeIds } from './topology';

/** Returns the names of a lift's landings, starting with the one nearest the street. */
function getLandingNames(context: StationContext, row: LiftRow): string[] {
  const { points, station } = context.records;
  const nodeIdsFromStreet = [
    ...getReachableNodeIds(context.links, station.OutsideStationUniqueId),
    ...points.map((point) => point.UniqueId),
  ];
  const landingPoints = getLiftLandings(row).flatMap(
    (nodeIds) => points.find((point) => nodeIds.includes(point.UniqueId)) ?? []
  );
  if (landingPoints.length < 2)
    throw new DatasetError(
      `Lift "${row.LiftUniqueId}" has fewer than two landings in ${row.location}`
    );
  return sortBy(landingPoints, (point) =>
    nodeIdsFromStreet.indexOf(point.UniqueId)
  ).map((point) => removeArticle(getAreaName(context, point)));
}

/** Looks for a path from the street through the lift to a platform that repeats no node. */
function isStreetToPlatformLift(
  context: StationContext,
  graph: StationGraph,
  liftId: string
): boolean {
  const liftEdges = graph.flatMap((node, from) =>
    node.edges
      .filter((edge) => edge.liftId === liftId)
      .map(({ to }) => ({ from, to }))
  );
  return liftEdges.some(({ from, to }) => {
    const approach = findPath(
      graph,
      { from: STREET_NODE_INDEX, to: from },
      (edge) => edge.to !== to && graph[edge.to]?.kind !== 'platform'
    );
    if (!approach) return false;
    const visitedIndexes = [
      STREET_NODE_INDEX,
      ...approach.map((edge) => edge.to),
    ];
    return context.platforms.some((platform) =>
      findPath(
        graph,
        { from: to, to: platform.nodeIndex },
        (edge) => edge.liftId !== liftId && !visitedIndexes.includes(edge.to)
      )
    );
  });
}

/** A stairlift's restriction already states its capacity. */
function getLiftRestrictions(row: LiftRow): Lift['restrictions'] {
  const restrictions = parseRestrictions(row.LiftNotes, row.location);
  return row.LimitedCapacityLift &&
    !restrictions.some(({ kind }) => kind === 'stairlift')
    ? [...restrictions, { kind: 'limitedCapacity' }]
    : restrictions;
}

export function compileLift(
  context: StationContext,
  graph: StationGraph,
  row: LiftRow
): Lift {
  const id = row.LiftUniqueId;
  const name = row.LiftName
    ? `Lift ${row.LiftName.replace(' and ', ' or ')}`
    : row.FriendlyName;
  const landingNames = getLandingNames(context, row);
  const servesFrom = getElement(landingNames, 0);
  const otherLandings = deduplicate(landingNames).slice(1);
  return {
    id,
    stationId: row.StationUniqueId,
    name,
    otherName: name === row.FriendlyName ? undefined : row.FriendlyName,
    description:
      otherLandings.length > 0
        ? capitalise(`${servesFrom} to ${formatList(otherLandings)}`)
        : `Between ${servesFrom.replace(/ level$/, '')} levels`,
    servesFrom,
    servesTo: getElement(landingNames, landingNames.length - 1),
    isStreetToPlatform: isStreetToPlatformLift(context, graph, id),
    restrictions: getLiftRestrictions(row),
    sharedLiftId: SHARED_LIFT_IDS.find((pair) => pair.includes(id))?.find(
      (otherId) => otherId !== id
    ),
  };
}
