import type { Platform } from '@/features/network/domain/station';

import type { Naptan } from '../sources/naptan';
import type { PointRow } from '../sources/station-data';
import type { StopPoint } from '../sources/stop-points';
import type { StopStructure } from '../sources/stop-structure';
import { getAreaId, type StationRecords } from './station-records';
import { getLevelNeighbourIds, type Link } from './topology';

/** The inputs from which one station's graphs and entrances are compiled. */
export interface StationContext {
  readonly records: StationRecords;
  readonly platforms: readonly Platform[];
  /** The step-free links after corrections. */
  readonly links: readonly Link[];
  readonly stopPoints: readonly StopPoint[];
  readonly stopStructure: StopStructure;
  readonly naptan: Naptan;
}

const OUTDOOR_AREA_CODE = /^(bus|taxi|b\+r|p\+r)/i;
const ENTRANCE_AREA_CODE = /^ent|ent(r|n)?$/i;

/** An area that adjoins the street counts as an entrance where TfL marks none. */
export function getPointKind(
  context: StationContext,
  point: PointRow
): 'street' | 'entrance' | 'area' {
  const area = context.stopStructure.areasById.get(getAreaId(point));
  if (area?.isEntrance) return 'entrance';
  if (OUTDOOR_AREA_CODE.test(point.AreaName)) return 'street';
  if (ENTRANCE_AREA_CODE.test(point.AreaName)) return 'entrance';
  const adjoinsStreet = getLevelNeighbourIds(
    context.links,
    point.UniqueId
  ).includes(context.records.station.OutsideStationUniqueId);
  return adjoinsStreet && !area ? 'entrance' : 'area';
}
