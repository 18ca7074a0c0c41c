import type { CompassPoint } from '@/core/location/geometry';

import type { Line, Polygon } from './line';
import type { Entrance, Station } from './station';

/** The bundled reference data, as the dataset compiler writes it. */
export interface Dataset {
  /** The publication date of TfL's station data, as "YYYY-MM-DD". */
  readonly sourceDate: string;
  /** In alphabetical order. */
  readonly stations: readonly Station[];
  readonly lines: readonly Line[];
  readonly entrances: readonly Entrance[];
  readonly toilets: readonly Toilet[];
  readonly interchanges: readonly Interchange[];
  readonly interchangeTimes: readonly InterchangeTime[];
  readonly riverPolygons: readonly Polygon[];
}

/** An optional field is absent if unknown. */
export interface Toilet {
  readonly id: string;
  readonly stationId: string;
  readonly kind:
    'male' | 'female' | 'allGenders' | 'babyChanging' | 'changingPlaces';
  readonly insideGates?: boolean;
  readonly accessible: boolean;
  readonly babyChange: boolean;
  /** Where in the station the toilet is. */
  readonly notes: string;
  readonly needsRadarKey?: boolean;
  readonly needsStaff: boolean;
  readonly hasFee?: boolean;
  readonly openingHours?: OpeningHours;
}

export interface OpeningHours {
  readonly days: 'daily' | 'mondayToFriday' | 'mondayToSaturday';
  /** "HH:mm" times. Empty if the source gives only the days. */
  readonly periods: readonly { readonly from?: string; readonly to: string }[];
}

/** An out-of-station interchange. An end outside the network has no station id. */
export interface Interchange {
  readonly id: string;
  readonly stationAId?: string;
  readonly stationBId?: string;
  readonly nameA: string;
  readonly nameB: string;
  /** Absent if no source locates both ends. */
  readonly walkMinutes?: number;
  readonly isWalkEstimated: boolean;
  /** The limit from A to B. */
  readonly limitMinutes: number;
  /** The limit from B to A. */
  readonly returnLimitMinutes: number;
  readonly route?: InterchangeRoute;
}

/** The facts from which the route text from A to B is generated. */
export interface InterchangeRoute {
  readonly exitEntranceId?: string;
  readonly entryEntranceId?: string;
  readonly compassPoint: CompassPoint;
  /** In a straight line. */
  readonly distanceMetres: number;
}

/** The time of the slowest pair of directions. A field is absent if there is no known path. */
export interface InterchangeTime {
  readonly stationId: string;
  readonly fromLineId: string;
  readonly toLineId: string;
  readonly minutes?: number;
  readonly stepFreeMinutes?: number;
}
