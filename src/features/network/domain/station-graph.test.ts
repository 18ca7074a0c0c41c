import { array, assert, integer, property, record } from 'fast-check';

import { findPath, summarisePath } from './station-graph';

const NODE_COUNT = 8;

function createGraph(edges) {
  return Array.from({ length: NODE_COUNT }, (_, index) => ({
    kind: 'area',
    edges: edges.filter(({ from }) => from === index),
  }));
}

/** Bellman-Ford, as an independent reference. */
function findShortestMinutes(edges, from, to) {
  const minutes = Array(NODE_COUNT).fill(Infinity).with(from, 0);
  for (let pass = 0; pass < NODE_COUNT; pass += 1) {
    for (const edge of edges)
      minutes[edge.to] = Math.min(
        minutes[edge.to],
        minutes[edge.from] + edge.minutes
      );
  }
  return minutes[to];
}

it('finds the shortest path in any directed graph', () => {
  const nodeArbitrary = integer({ min: 0, max: NODE_COUNT - 1 });
  const edgesArbitrary = array(
    record({
      from: nodeArbitrary,
      to: nodeArbitrary,
      minutes: integer({ min: 0, max: 9 }),
    }),
    { minLength: 12 }
  );

  assert(
    property(
      edgesArbitrary,
      nodeArbitrary,
      nodeArbitrary,
      (edges, from, to) => {
        const path = findPath(createGraph(edges), { from, to });

        expect(
          path?.reduce((total, edge) => total + edge.minutes, 0) ?? Infinity
        ).toBe(findShortestMinutes(edges, from, to));
      }
    )
  );
});

it('prefers a longer change inside the station to one by the street', () => {
  const graph = createGraph([
    { from: 1, to: 0, minutes: 1 },
    { from: 0, to: 2, minutes: 1 },
    { from: 1, to: 2, minutes: 6 },
  ]);
  graph[0].kind = 'street';

  expect(summarisePath(graph, findPath(graph, { from: 1, to: 2 }))).toEqual({
    liftIds: [],
    minutes: 6,
  });
});
