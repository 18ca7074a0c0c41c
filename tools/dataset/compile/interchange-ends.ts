import { deduplicate } from '@/core/collections/collections';
import type { Mode } from '@/features/network/domain/line';
import type { Station } from '@/features/network/domain/station';

import {
  INTERCHANGE_ENDS,
  UNRELATED_INTERCHANGE_ENDS,
} from '../curated/interchange-ends';
import { findLineDefinitions } from '../curated/lines';
import { DatasetError } from '../dataset-error';

const QUALIFIER_MODES: Readonly<Record<string, Mode>> = {
  Underground: 'tube',
  'Elizabeth line': 'elizabeth',
  DLR: 'dlr',
  Overground: 'overground',
};

export interface InterchangeEnd {
  readonly stationId?: string;
  readonly stopIds: readonly string[];
}

/**
 * Joins a published name such as "Shadwell (DLR)" to a station and its stops.
 *
 * @throws DatasetError if the name is not curated and matches no station, or several.
 */
export function resolveInterchangeEnd(
  stations: readonly Station[],
  name: string,
  location: string
): InterchangeEnd {
  const curatedEnd = INTERCHANGE_ENDS[name];
  if (curatedEnd)
    return { stationId: curatedEnd.stationId, stopIds: [curatedEnd.stopId] };
  if (UNRELATED_INTERCHANGE_ENDS.includes(name)) return { stopIds: [] };

  const [qualifier, mode] =
    Object.entries(QUALIFIER_MODES).find(([text]) =>
      name.endsWith(` (${text})`)
    ) ?? [];
  const baseName = name.replace(` (${qualifier})`, '');
  const [station, ...otherStations] = stations.filter(
    (candidate) =>
      [candidate.name, ...candidate.aliases].includes(baseName) &&
      (!mode || candidate.modes.includes(mode))
  );
  if (!station || otherStations.length > 0)
    throw new DatasetError(
      `Unknown or ambiguous station name "${name}" in ${location}`
    );

  const services = station.platforms
    .flatMap((platform) => platform.services)
    .filter(
      ({ lineId }) => !mode || findLineDefinitions([lineId])[0]?.mode === mode
    );
  return {
    stationId: station.id,
    stopIds: deduplicate(services.map((service) => service.stopId)),
  };
}
