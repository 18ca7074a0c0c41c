import type { GraphCorrection, NodeName } from '../curated/graph-corrections';
import { DatasetError } from '../dataset-error';
import type { StationRecords } from './station-records';
import { getReachableNodeIds, isLinkBetween, type Link } from './topology';

function createCorrectionError(
  records: StationRecords,
  problem: string
): DatasetError {
  return new DatasetError(
    `${problem} in graph-corrections.ts entry "${records.station.UniqueId}"`
  );
}

function findNodeIds(records: StationRecords, name: NodeName): string[] {
  if (name === 'street') return [records.station.OutsideStationUniqueId];
  const [keyword, number, lineId] = name.split(' ');
  if (keyword !== 'platform') {
    return records.points
      .map((row) => row.UniqueId)
      .filter((id) => id.endsWith(`-${name}`));
  }
  return records.platforms
    .filter((row) => row.PlatformNumber === number)
    .map((row) => row.UniqueId)
    .filter(
      (id) =>
        !lineId ||
        records.services.some(
          (row) => row.PlatformUniqueId === id && row.Line === lineId
        )
    );
}

function resolveNodeId(records: StationRecords, name: NodeName): string {
  const [nodeId, ...otherNodeIds] = findNodeIds(records, name);
  if (!nodeId || otherNodeIds.length > 0)
    throw createCorrectionError(records, `Unknown or ambiguous node "${name}"`);
  return nodeId;
}

function checkNoAccessAdded(
  records: StationRecords,
  sourceLinks: readonly Link[],
  correctedLinks: readonly Link[]
): void {
  const endIds = [
    records.station.OutsideStationUniqueId,
    ...records.platforms.map((row) => row.UniqueId),
  ];
  for (const fromId of endIds) {
    const sourceIds = getReachableNodeIds(sourceLinks, fromId);
    const correctedIds = getReachableNodeIds(correctedLinks, fromId);
    const addedId = endIds.find(
      (id) => correctedIds.has(id) && !sourceIds.has(id)
    );
    if (addedId)
      throw createCorrectionError(
        records,
        `Access from "${fromId}" to "${addedId}" is added`
      );
  }
}

/** @throws DatasetError if the correction matches no link in the source, or adds access. */
export function applyCorrection(
  records: StationRecords,
  sourceLinks: readonly Link[],
  correction: GraphCorrection
): Link[] {
  let links = [...sourceLinks];
  const takeLinks = (
    description: string,
    isMatch: (link: Link) => boolean
  ): Link[] => {
    const matches = links.filter(isMatch);
    if (matches.length === 0)
      throw createCorrectionError(records, `Unknown edge "${description}"`);
    links = links.filter((link) => !isMatch(link));
    return matches;
  };
  const takePaths = (nameA: NodeName, nameB: NodeName): Link[] => {
    const idA = resolveNodeId(records, nameA);
    const idB = resolveNodeId(records, nameB);
    return takeLinks(
      `${nameA} to ${nameB}`,
      (link) => !link.liftId && isLinkBetween(link, idA, idB)
    );
  };

  for (const [nameA, nameB] of correction.remove ?? []) takePaths(nameA, nameB);

  for (const { nodes, from, to } of correction.reattach ?? []) {
    const oldId = resolveNodeId(records, from);
    const newId = resolveNodeId(records, to);
    const paths = nodes.flatMap((name) => takePaths(name, from));
    links.push(
      ...paths.map((link) =>
        link.from === oldId ? { ...link, from: newId } : { ...link, to: newId }
      )
    );
  }

  for (const [liftId, names] of Object.entries(
    correction.removeLandings ?? {}
  )) {
    const nodeIds = names.map((name) => resolveNodeId(records, name));
    takeLinks(
      liftId,
      (link) =>
        link.liftId === liftId &&
        (nodeIds.includes(link.from) || nodeIds.includes(link.to))
    );
  }

  checkNoAccessAdded(records, sourceLinks, links);
  return links;
}
