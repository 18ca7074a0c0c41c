import { join } from 'node:path';

import * as v from 'valibot';

import { deduplicateBy, indexById } from '@/core/collections/collections';
import type { Coordinates } from '@/core/location/geometry';
import type { EdgeKind } from '@/features/network/domain/station-graph';

import { readJsonFile } from './read-file';

const ENTRANCE_AREA_TYPES = [32, 36];

// A footpath of any other type is dropped: its type does not say whether it has steps.
const EDGE_KINDS: Readonly<Record<string, EdgeKind>> = {
  LEVEL: 'passage',
  RAMP: 'ramp',
  ELEVATOR: 'lift',
  STAIRS: 'stairs',
  ESCALATOR: 'escalator',
};

const areaIdSchema = v.pipe(
  v.object({
    parent: v.object({ properties: v.object({ stopId: v.number() }) }),
    properties: v.object({ areaId: v.string() }),
  }),
  v.transform(
    ({ parent, properties }) =>
      `${parent.properties.stopId}|${properties.areaId}`
  )
);

const areaSchema = v.object({
  id: v.string(),
  coord: v.optional(v.tuple([v.number(), v.number()])),
  parent: v.object({ id: v.string() }),
  properties: v.object({ areaGid: v.string(), areaType: v.number() }),
  transportations: v.optional(
    v.array(
      v.object({
        id: v.string(),
        operator: v.optional(v.object({ name: v.optional(v.string()) })),
      })
    ),
    []
  ),
});

const footpathSchema = v.object({
  duration: v.number(),
  from: areaIdSchema,
  to: areaIdSchema,
  pathDescription: v.tuple([v.object({ type: v.string() })]),
});

const stopStructureSchema = v.object({
  stop: v.optional(
    v.object({
      areas: v.optional(v.array(areaSchema), []),
      footpaths: v.optional(v.array(footpathSchema), []),
    }),
    {}
  ),
});

export interface Area {
  /** `{ICS code}|{area id}`. */
  readonly id: string;
  readonly stopId: string;
  readonly naptanCode: string;
  readonly coordinates?: Coordinates;
  readonly isEntrance: boolean;
  /** Timetable codes and operator names of the services that stop in the area. */
  readonly serviceKeys: readonly string[];
}

export interface Footpath {
  readonly fromAreaId: string;
  readonly toAreaId: string;
  readonly kind: EdgeKind;
  readonly minutes: number;
}

export interface StopStructure {
  readonly areasById: ReadonlyMap<string, Area>;
  readonly footpaths: readonly Footpath[];
}

function createArea({
  id,
  coord,
  parent,
  properties,
  transportations,
}: v.InferOutput<typeof areaSchema>): Area {
  return {
    id,
    stopId: parent.id,
    naptanCode: properties.areaGid,
    coordinates: coord && { lat: coord[0], lon: coord[1] },
    isEntrance: ENTRANCE_AREA_TYPES.includes(properties.areaType),
    serviceKeys: transportations.flatMap((service) => [
      service.id.split(':')[1] ?? '',
      service.operator?.name ?? '',
    ]),
  };
}

export function getStopStructurePath(
  sourceDirectory: string,
  stopId: string
): string {
  return join(
    sourceDirectory,
    'stop-structure',
    `${encodeURIComponent(stopId)}.json.gz`
  );
}

/** Merges the responses for `stopIds`, which overlap where stations are close together. */
export function readStopStructure(
  sourceDirectory: string,
  stopIds: readonly string[]
): StopStructure {
  const stops = stopIds.map(
    (stopId) =>
      readJsonFile(
        getStopStructurePath(sourceDirectory, stopId),
        stopStructureSchema
      ).stop
  );
  const footpaths = stops
    .flatMap((stop) => stop.footpaths)
    .flatMap(({ from, to, duration, pathDescription }) => {
      const kind = EDGE_KINDS[pathDescription[0].type];
      return kind
        ? { fromAreaId: from, toAreaId: to, kind, minutes: duration }
        : [];
    });
  return {
    areasById: indexById(stops.flatMap((stop) => stop.areas).map(createArea)),
    footpaths: deduplicateBy(
      footpaths,
      ({ fromAreaId, toAreaId, kind }) => `${fromAreaId}>${toAreaId}>${kind}`
    ),
  };
}
