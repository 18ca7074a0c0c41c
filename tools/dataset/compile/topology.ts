import type { EdgeKind } from '@/features/network/domain/station-graph';

import { getLiftLandings, type StationRecords } from './station-records';

/** A directed edge between two source node ids. */
export interface Link {
  readonly from: string;
  readonly to: string;
  readonly kind: EdgeKind;
  readonly liftId?: string;
  /** Absent if no source times the link. */
  readonly minutes?: number;
}

/** Returns the step-free links of a station as published, before corrections. */
export function getSourceLinks(records: StationRecords): Link[] {
  const liftLinks = records.lifts.flatMap((lift) => {
    const landings = getLiftLandings(lift);
    return landings.flatMap((landing) => {
      const otherNodeIds = landings.filter((other) => other !== landing).flat();
      return landing.flatMap((from) =>
        otherNodeIds.map((to): Link => ({
          from,
          to,
          kind: 'lift',
          liftId: lift.LiftUniqueId,
        }))
      );
    });
  });
  return [
    ...records.levelPaths.map((row): Link => ({
      from: row.From,
      to: row.To,
      kind: 'passage',
    })),
    ...records.rampPaths.map((row): Link => ({
      from: row.From,
      to: row.To,
      kind: 'ramp',
    })),
    ...liftLinks,
  ].filter((link) => link.from !== link.to);
}

/** Returns `startNodeId` and every node that `links` lead to from it. */
export function getReachableNodeIds(
  links: readonly Link[],
  startNodeId: string
): Set<string> {
  const nodeIds = new Set([startNodeId]);
  // A Set iterator also visits the elements that are added during iteration.
  for (const nodeId of nodeIds) {
    for (const link of links) if (link.from === nodeId) nodeIds.add(link.to);
  }
  return nodeIds;
}

export function isLinkBetween(
  link: Link,
  nodeIdA: string,
  nodeIdB: string
): boolean {
  return (
    (link.from === nodeIdA && link.to === nodeIdB) ||
    (link.from === nodeIdB && link.to === nodeIdA)
  );
}

/** Returns the nodes that a level path joins to `nodeId`, in either direction. */
export function getLevelNeighbourIds(
  links: readonly Link[],
  nodeId: string
): string[] {
  return links
    .filter(
      (link) =>
        link.kind === 'passage' && (link.from === nodeId || link.to === nodeId)
    )
    .map((link) => (link.from === nodeId ? link.to : link.from));
}
