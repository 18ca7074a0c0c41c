import { getElement, sumBy } from '@/core/collections/collections';
import { strings } from '@/core/i18n/strings';
import {
  formatLineNames,
  formatPlatformNumbers,
} from '@/features/network/domain/names';
import type { Network } from '@/features/network/domain/network';
import {
  findPlatformAtNode,
  getPlatformLineIds,
} from '@/features/network/domain/platforms';
import type {
  Entrance,
  Platform,
  Station,
} from '@/features/network/domain/station';
import {
  type EdgeKind,
  type PathEdge,
  type PathEnds,
  type StationGraph,
  STREET_NODE_INDEX,
} from '@/features/network/domain/station-graph';

const text = strings.guides.steps;

// A shorter level walk is left out: the next step is in sight.
const MIN_PASSAGE_MINUTES = 1;

export interface GuideStep {
  readonly order: number;
  readonly kind: EdgeKind | 'entrance' | 'platform';
  readonly text: string;
  readonly detail: string;
  readonly liftId?: string;
  readonly minutes?: number;
}

export interface GuideContext {
  readonly network: Network;
  readonly station: Station;
  readonly graph: StationGraph;
}

type Step = Omit<GuideStep, 'order'>;

/** Consecutive edges that read as one step. */
interface EdgeRun {
  readonly kind: EdgeKind | 'outdoors';
  readonly edges: [PathEdge, ...PathEdge[]];
}

function getRunKind(graph: StationGraph, edge: PathEdge): EdgeRun['kind'] {
  const nodeKinds = [graph[edge.from]?.kind, graph[edge.to]?.kind];
  const isOutdoors =
    edge.kind === 'passage' &&
    (nodeKinds.includes('street') ||
      nodeKinds.every((kind) => kind === 'entrance'));
  return isOutdoors ? 'outdoors' : edge.kind;
}

function groupEdgeRuns(
  graph: StationGraph,
  path: readonly PathEdge[]
): EdgeRun[] {
  const runs: EdgeRun[] = [];
  for (const edge of path) {
    const kind = getRunKind(graph, edge);
    const lastRun = runs.at(-1);
    if (lastRun?.kind === kind && (kind === 'outdoors' || kind === 'passage'))
      lastRun.edges.push(edge);
    else runs.push({ kind, edges: [edge] });
  }
  return runs;
}

/** Returns the entrance at a node, or the only one on the level beside it. */
function findEntrance(
  { network, station, graph }: GuideContext,
  nodeIndex: number
): Pick<Entrance, 'name' | 'isNameEstimated'> {
  const node = getElement(graph, nodeIndex);
  const adjacentIds = new Set(
    node.edges.flatMap((edge) =>
      edge.liftId ? [] : (graph[edge.to]?.entranceId ?? [])
    )
  );
  const entranceId =
    node.entranceId ??
    (adjacentIds.size === 1 ? [...adjacentIds][0] : undefined);
  return entranceId
    ? network.getEntrance(entranceId)
    : {
        name: findPlatformAtNode(station, nodeIndex)?.entranceStreet,
        isNameEstimated: false,
      };
}

function describeOutdoorRun(
  context: GuideContext,
  { from, to }: PathEnds
): Step[] {
  const isChange = from !== STREET_NODE_INDEX && to !== STREET_NODE_INDEX;
  const exit: Step = {
    kind: 'entrance',
    text: text.exit(findEntrance(context, from)),
    detail: isChange ? text.continueAlongStreet : '',
  };
  const entry: Step = {
    kind: 'entrance',
    text: text.enter(findEntrance(context, to)),
    detail:
      context.graph === context.station.graph ? text.stepFreeEntrance : '',
  };
  if (isChange) return [exit, entry];
  return [from === STREET_NODE_INDEX ? entry : exit];
}

function getVerticalDirection(
  graph: StationGraph,
  { from, to }: PathEnds
): 'up' | 'down' | undefined {
  const rise = (graph[to]?.level ?? NaN) - (graph[from]?.level ?? NaN);
  if (rise > 0) return 'up';
  return rise < 0 ? 'down' : undefined;
}

function describePassageEnd(
  context: GuideContext,
  { from, to }: PathEnds
): string {
  const { kind, name } = getElement(context.graph, to);
  if (kind === 'entrance') return text.toEntrance(findEntrance(context, to));
  return name === context.graph[from]?.name ? '' : text.toArea(name);
}

function describeRun(context: GuideContext, { kind, edges }: EdgeRun): Step[] {
  const { network, graph } = context;
  const { from, liftId } = edges[0];
  const { to } = getElement(edges, edges.length - 1);
  if (kind === 'outdoors') return describeOutdoorRun(context, { from, to });

  const minutes = sumBy(edges, (edge) => edge.minutes);
  const destination = getElement(graph, to).name;
  const step = {
    kind,
    minutes: Math.max(1, Math.round(minutes)),
    detail: text.toArea(destination),
  };
  if (kind === 'passage') {
    // The walk to a platform is that platform's own step.
    if (minutes < MIN_PASSAGE_MINUTES || graph[to]?.kind === 'platform')
      return [];
    return [
      {
        ...step,
        text: text.followPassage,
        detail: describePassageEnd(context, { from, to }),
      },
    ];
  }
  const means = liftId ? network.getLift(liftId).name : text.means[kind];
  return [
    {
      ...step,
      text: text.take(means, getVerticalDirection(graph, { from, to })),
      liftId,
    },
  ];
}

/** Returns "northbound platform 3" or "westbound platforms 13 and 14". */
export function formatPlatforms(platforms: readonly Platform[]): string {
  const directions = new Set(platforms.map((platform) => platform.direction));
  return [
    directions.size === 1 && platforms[0]?.direction,
    formatPlatformNumbers(platforms),
  ]
    .filter(Boolean)
    .join(' ');
}

function describePlatform(
  { network, station }: GuideContext,
  nodeIndex: number,
  getText: (name: string) => string
): Step[] {
  const platform = findPlatformAtNode(station, nodeIndex);
  if (!platform) return [];
  return [
    {
      kind: 'platform',
      text: getText(formatPlatforms([platform])),
      detail: formatLineNames(
        getPlatformLineIds(platform).map(network.getLine)
      ),
    },
  ];
}

/** Turns a non-empty path through either of a station's graphs into numbered steps. */
export function describePath(
  context: GuideContext,
  path: readonly PathEdge[]
): GuideStep[] {
  return [
    ...describePlatform(context, getElement(path, 0).from, text.startOn),
    ...groupEdgeRuns(context.graph, path).flatMap((run) =>
      describeRun(context, run)
    ),
    ...describePlatform(
      context,
      getElement(path, path.length - 1).to,
      text.goTo
    ),
  ].map((step, index) => ({ ...step, order: index + 1 }));
}
