import { deduplicateBy, sortBy } from '@/core/collections/collections';
import { capitalise } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { removeArticle } from '@/features/network/domain/names';
import type {
  PathEdge,
  StationGraph,
} from '@/features/network/domain/station-graph';

const MAX_LEVEL_NAME_LENGTH = 24;

export interface LevelMove {
  readonly liftId?: string;
  /** Indexes into `levelNames`. */
  readonly fromRow: number;
  readonly toRow: number;
  /** False for a lift that the route avoids. */
  readonly isOnRoute: boolean;
}

export interface LevelDiagram {
  /** From the highest level to the lowest. */
  readonly levelNames: readonly string[];
  /** From left to right. */
  readonly moves: readonly LevelMove[];
}

function shortenName(name: string): string {
  const shortName = capitalise(removeArticle(name).replace(/ lines?\b/, ''));
  return shortName.length > MAX_LEVEL_NAME_LENGTH
    ? strings.guides.platformLevel
    : shortName;
}

/**
 * Lays out the changes of level on `path`, with the `avoidedEdges` of lifts that are out.
 *
 * @returns `undefined` if the path stays on one level.
 */
export function getLevelDiagram(
  graph: StationGraph,
  path: readonly PathEdge[],
  avoidedEdges: readonly PathEdge[]
): LevelDiagram | undefined {
  const getLevel = (nodeIndex: number): number => graph[nodeIndex]?.level ?? 0;
  const routeEdges = path.filter(
    (edge) =>
      edge.kind !== 'passage' && getLevel(edge.from) !== getLevel(edge.to)
  );
  if (routeEdges.length === 0) return undefined;

  // An avoided lift is drawn just before the route leaves the level where that lift starts.
  const edges = [...routeEdges];
  for (const avoidedEdge of avoidedEdges) {
    edges.splice(
      Math.max(
        0,
        edges.findIndex(
          (edge) => getLevel(edge.from) === getLevel(avoidedEdge.from)
        )
      ),
      0,
      avoidedEdge
    );
  }
  const nodeIndexes = [...routeEdges, ...avoidedEdges].flatMap((edge) => [
    edge.from,
    edge.to,
  ]);
  const rowNodeIndexes = sortBy(
    deduplicateBy(nodeIndexes, getLevel),
    (nodeIndex) => -getLevel(nodeIndex)
  );
  const levels = rowNodeIndexes.map(getLevel);

  return {
    levelNames: rowNodeIndexes.map((nodeIndex) =>
      shortenName(graph[nodeIndex]?.name ?? '')
    ),
    moves: edges.map((edge) => ({
      liftId: edge.liftId,
      fromRow: levels.indexOf(getLevel(edge.from)),
      toRow: levels.indexOf(getLevel(edge.to)),
      isOnRoute: routeEdges.includes(edge),
    })),
  };
}
