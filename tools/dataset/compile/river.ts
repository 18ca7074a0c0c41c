import { join } from 'node:path';

import * as v from 'valibot';

import { type Coordinates, getDistanceMetres } from '@/core/location/geometry';
import type { Polygon } from '@/features/network/domain/line';

import { readJsonFile } from '../sources/read-file';

const MIN_VERTEX_SPACING_METRES = 120;
const MIN_VERTEX_COUNT = 4;

const ringSchema = v.array(
  v.pipe(
    v.tuple([v.number(), v.number()]),
    v.transform(([lon, lat]) => ({
      lat: Number(lat.toFixed(4)),
      lon: Number(lon.toFixed(4)),
    }))
  )
);

const riverSchema = v.object({
  features: v.array(
    v.object({
      geometry: v.object({ coordinates: v.array(v.tuple([ringSchema])) }),
    })
  ),
});

function thinVertices(ring: Polygon): Polygon {
  const vertices: Coordinates[] = [];
  for (const vertex of ring) {
    const previous = vertices.at(-1);
    if (
      !previous ||
      getDistanceMetres(previous, vertex) >= MIN_VERTEX_SPACING_METRES
    )
      vertices.push(vertex);
  }
  return vertices;
}

/** Returns a coarse outline of the Thames, without its islands. */
export function compileRiver(sourceDirectory: string): Polygon[] {
  return readJsonFile(
    join(sourceDirectory, 'geometry', 'river_thames_simplified.geojson'),
    riverSchema
  )
    .features.flatMap((feature) => feature.geometry.coordinates)
    .map(([outerRing]) => thinVertices(outerRing))
    .filter((polygon) => polygon.length >= MIN_VERTEX_COUNT);
}
