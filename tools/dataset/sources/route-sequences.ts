import { join } from 'node:path';

import * as v from 'valibot';

import type { Located } from '../dataset-error';
import { readJsonFile } from './read-file';

const routeSequenceSchema = v.object({
  stopPointSequences: v.array(
    v.object({
      direction: v.picklist(['inbound', 'outbound']),
      stopPoint: v.array(v.object({ id: v.string() })),
    })
  ),
  orderedLineRoutes: v.array(v.object({ naptanIds: v.array(v.string()) })),
});

export type RouteSequence = Located<v.InferOutput<typeof routeSequenceSchema>>;

export function getRouteSequencePath(
  sourceDirectory: string,
  lineId: string
): string {
  return join(sourceDirectory, 'route-sequences', `route-${lineId}.json`);
}

export function readRouteSequence(
  sourceDirectory: string,
  lineId: string
): RouteSequence {
  return readJsonFile(
    getRouteSequencePath(sourceDirectory, lineId),
    routeSequenceSchema
  );
}
