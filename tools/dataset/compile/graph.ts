import { deduplicateBy, getMapValue } from '@/core/collections/collections';
import { getDistanceMetres } from '@/core/location/geometry';
import type {
  GraphNode,
  StationGraph,
} from '@/features/network/domain/station-graph';

import type { PointRow } from '../sources/station-data';
import { getAreaName, getPlatformsName } from './area-names';
import type { CompiledEntrance } from './entrances';
import { getPointKind, type StationContext } from './station-context';
import { getLevelNeighbourIds, type Link } from './topology';

// Estimates for links that no source times.
const WALK_METRES_PER_MINUTE = 60;
const STREET_LINK_MINUTES = 1.5;
const BASE_MINUTES = {
  passage: 0.1,
  ramp: 1.2,
  lift: 1.5,
  stairs: 1,
  escalator: 1,
};

type NodeFields = Omit<GraphNode, 'edges'>;

function estimateMinutes(
  link: Link,
  from: PointRow | undefined,
  to: PointRow | undefined
): number {
  const metres =
    from && to
      ? getDistanceMetres(
          { lat: from.Lat, lon: from.Lon },
          { lat: to.Lat, lon: to.Lon }
        )
      : 0;
  return Number(
    (BASE_MINUTES[link.kind] + metres / WALK_METRES_PER_MINUTE).toFixed(1)
  );
}

function getNodeFields(
  context: StationContext,
  entrances: readonly CompiledEntrance[]
): Map<string, NodeFields> {
  const { records, platforms, links } = context;
  const nodes = new Map<string, NodeFields>();
  nodes.set(records.station.OutsideStationUniqueId, {
    kind: 'street',
    name: 'the street',
  });

  for (const platform of platforms) {
    const neighbourIds = getLevelNeighbourIds(links, platform.id);
    nodes.set(platform.id, {
      kind: 'platform',
      name: getPlatformsName([platform], platforms),
      level: records.points.find((point) =>
        neighbourIds.includes(point.UniqueId)
      )?.Level,
    });
  }

  const linkedIds = new Set(links.flatMap((link) => [link.from, link.to]));
  for (const point of records.points.filter(({ UniqueId }) =>
    linkedIds.has(UniqueId)
  )) {
    const entranceId = entrances.find(({ doorways }) =>
      doorways.some(({ pointId }) => pointId === point.UniqueId)
    )?.entrance.id;
    nodes.set(point.UniqueId, {
      kind: entranceId ? 'entrance' : getPointKind(context, point),
      name: getAreaName(context, point),
      level: point.Level,
      entranceId,
    });
  }
  return nodes;
}

/** Converts `context.links` to a graph with named nodes and timed edges. */
export function compileGraph(
  context: StationContext,
  entrances: readonly CompiledEntrance[]
): StationGraph {
  const streetId = context.records.station.OutsideStationUniqueId;
  const nodes = getNodeFields(context, entrances);
  const nodeIndexes = new Map(
    [...nodes.keys()].map((nodeId, index) => [nodeId, index])
  );
  const pointsById = new Map(
    context.records.points.map((point) => [point.UniqueId, point])
  );
  const getMinutes = (link: Link): number =>
    link.from === streetId || link.to === streetId
      ? STREET_LINK_MINUTES
      : (link.minutes ??
        estimateMinutes(
          link,
          pointsById.get(link.from),
          pointsById.get(link.to)
        ));

  return [...nodes].map(([nodeId, fields]) => ({
    ...fields,
    edges: deduplicateBy(
      context.links.filter(
        (link) => link.from === nodeId && nodes.has(link.to)
      ),
      (link) => `${link.to}|${link.kind}|${link.liftId}`
    ).map((link) => ({
      to: getMapValue(nodeIndexes, link.to),
      kind: link.kind,
      minutes: getMinutes(link),
      liftId: link.liftId,
    })),
  }));
}
