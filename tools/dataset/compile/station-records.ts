import { groupBy } from '@/core/collections/collections';

import { findLineDefinitions } from '../curated/lines';
import {
  DatasetError,
  indexRows,
  type Located,
  resolveReference,
} from '../dataset-error';
import type {
  ChangeRow,
  LiftRow,
  PathRow,
  PlatformRow,
  PointRow,
  ServiceRow,
  StationData,
  StationRow,
  ToiletRow,
} from '../sources/station-data';

/** The station-data rows of one station, with every foreign key checked. */
export interface StationRecords {
  readonly station: StationRow;
  readonly platforms: readonly PlatformRow[];
  readonly services: readonly ServiceRow[];
  readonly points: readonly PointRow[];
  readonly lifts: readonly LiftRow[];
  readonly levelPaths: readonly PathRow[];
  readonly rampPaths: readonly PathRow[];
  readonly changes: readonly (ChangeRow & { readonly toStationId: string })[];
  readonly toilets: readonly ToiletRow[];
}

type StationIdTable = ReadonlyMap<string, string>;

export function getLiftLandings(lift: LiftRow): string[][] {
  return [
    lift.FromAreas,
    lift.IntermediateAreas,
    lift.IntermediateAreas2,
    lift.ToAreas,
  ].filter((nodeIds) => nodeIds.length > 0);
}

function resolveStationId<Field extends string>(
  table: StationIdTable,
  row: Located<Record<Field, string>>,
  field: Field
): string {
  return resolveReference(table, {
    field,
    value: row[field],
    location: row.location,
  });
}

function checkNodesInStation(
  stationIdsByNodeId: StationIdTable,
  {
    nodeIds,
    stationId,
    location,
  }: Located<{ nodeIds: readonly string[]; stationId: string }>
): void {
  for (const value of nodeIds) {
    if (
      resolveReference(stationIdsByNodeId, {
        field: 'nodeId',
        value,
        location,
      }) !== stationId
    ) {
      throw new DatasetError(
        `nodeId "${value}" is outside station "${stationId}" in ${location}`
      );
    }
  }
}

/** Returns the records of each station that one of the network's lines serves. */
export function groupStationRecords(data: StationData): StationRecords[] {
  const stationRows = [
    ...indexRows(data.stations, (row) => row.UniqueId).values(),
  ];
  const linesByName = indexRows(data.lines, (row) => row.Name);
  const stationIds = new Map(
    stationRows.map((row) => [row.UniqueId, row.UniqueId])
  );
  const getOwnerId = (row: Located<{ StationUniqueId: string }>): string =>
    resolveStationId(stationIds, row, 'StationUniqueId');
  const indexOwners = (
    rows: readonly (PlatformRow | PointRow)[]
  ): StationIdTable =>
    new Map(
      [...indexRows(rows, (row) => row.UniqueId)].map(([id, row]) => [
        id,
        getOwnerId(row),
      ])
    );
  const platformOwners = indexOwners(data.platforms);
  const nodeOwners = new Map([
    ...platformOwners,
    ...indexOwners(data.points),
    ...stationRows.map(
      (row) => [row.OutsideStationUniqueId, row.UniqueId] as const
    ),
  ]);

  const getPathOwnerId = (row: PathRow): string => {
    const stationId = resolveStationId(nodeOwners, row, 'From');
    checkNodesInStation(nodeOwners, {
      nodeIds: [row.To],
      stationId,
      location: row.location,
    });
    return stationId;
  };
  const lifts = groupBy(
    indexRows(data.lifts, (row) => row.LiftUniqueId).values(),
    (row) => {
      const stationId = getOwnerId(row);
      checkNodesInStation(nodeOwners, {
        nodeIds: getLiftLandings(row).flat(),
        stationId,
        location: row.location,
      });
      return stationId;
    }
  );
  const services = groupBy(data.services, (row) => {
    resolveReference(linesByName, {
      field: 'Line',
      value: row.Line,
      location: row.location,
    });
    return resolveStationId(platformOwners, row, 'PlatformUniqueId');
  });
  const changes = groupBy(
    data.changes.map((row) => ({
      ...row,
      toStationId: resolveStationId(platformOwners, row, 'ToPlatformUniqueId'),
    })),
    (row) => resolveStationId(platformOwners, row, 'FromPlatformUniqueId')
  );
  const platforms = groupBy(data.platforms, getOwnerId);
  const points = groupBy(data.points, getOwnerId);
  const toilets = groupBy(data.toilets, getOwnerId);
  const levelPaths = groupBy(data.levelPaths, getPathOwnerId);
  const rampPaths = groupBy(data.rampPaths, getPathOwnerId);

  return stationRows
    .map((station) => ({
      station,
      platforms: platforms.get(station.UniqueId) ?? [],
      services: services.get(station.UniqueId) ?? [],
      points: points.get(station.UniqueId) ?? [],
      lifts: lifts.get(station.UniqueId) ?? [],
      levelPaths: levelPaths.get(station.UniqueId) ?? [],
      rampPaths: rampPaths.get(station.UniqueId) ?? [],
      changes: changes.get(station.UniqueId) ?? [],
      toilets: toilets.get(station.UniqueId) ?? [],
    }))
    .filter(
      (records) =>
        findLineDefinitions(records.services.map((row) => row.Line)).length > 0
    );
}

/** Returns the stop-structure id of a point whose id is `{station}-{ICS code}-{name}-{area id}`. */
export function getAreaId(point: PointRow): string {
  return `${point.UniqueId.split('-')[1]}|${point.AreaId}`;
}
