import type { Coordinates } from '@/core/location/geometry';

import type { Mode } from './line';
import type { Restriction } from './restriction';
import type { PathSummary, StationGraph } from './station-graph';

export type StepFreeRating = 'full' | 'partial' | 'none';

export const DIRECTIONS = [
  'northbound',
  'southbound',
  'eastbound',
  'westbound',
] as const;

export type Direction = (typeof DIRECTIONS)[number];

export interface Station extends Coordinates {
  readonly id: string;
  readonly name: string;
  readonly aliases: readonly string[];
  readonly modes: readonly Mode[];
  readonly lineIds: readonly string[];
  readonly stepFreeRating: StepFreeRating;
  /** The hours, Monday to Saturday, if the only step-free entrance is not always open. */
  readonly stepFreeHours?: {
    readonly opensAt: string;
    readonly closesAt: string;
  };
  /** "1" or "2/3". Empty outside the fare zones. */
  readonly zone: string;
  readonly toiletIds: readonly string[];
  readonly entranceIds: readonly string[];
  /** Every NaPTAN id and ICS code under which live data names the station. */
  readonly stopIds: readonly string[];
  /** The id that the journey planner accepts. Never a hub id. */
  readonly plannerStopId: string;
  readonly arrivalSources: readonly ArrivalSource[];
  /** Stations that a step-free passage joins to this one. */
  readonly linkedStationIds: readonly string[];
  readonly platforms: readonly Platform[];
  /** Numbers of the platforms that only other operators serve. */
  readonly otherPlatformNumbers: readonly string[];
  readonly lifts: readonly Lift[];
  readonly facilities: readonly Facility[];
  /** The step-free paths only. */
  readonly graph: StationGraph;
  /**
   * The best step-free path with every lift working, indexed by the node index
   * of its start and then of its end. `null` where there is none.
   */
  readonly usualPaths: readonly (readonly (PathSummary | null)[])[];
  /** Every path, including stairs and escalators. Interchanges only. */
  readonly footpathGraph?: StationGraph;
}

/** The parameters of one arrivals request. */
export interface ArrivalSource {
  readonly stationId: string;
  readonly stopId: string;
  /** Set for Elizabeth line and Overground stops, which are requested per line. */
  readonly lineId?: string;
}

export interface Platform {
  readonly id: string;
  /** The platform's index in both of its station's graphs. */
  readonly nodeIndex: number;
  readonly number: string;
  readonly direction?: Direction;
  /** False if TfL does not say whether the platform is step-free. */
  readonly hasRouteInformation: boolean;
  readonly isSharedWithNationalRail: boolean;
  /** The street of the entrance that gives step-free access. */
  readonly entranceStreet?: string;
  readonly services: readonly PlatformService[];
  readonly restrictions: readonly Restriction[];
  /** Published lengths of step-free changes, keyed by destination platform id. */
  readonly changeMetres?: Readonly<Record<string, number>>;
}

/** How one line's trains are boarded at a platform. */
export interface PlatformService {
  readonly lineId: string;
  readonly stopId: string;
  readonly maxStepMm?: number;
  readonly maxGapMm?: number;
  readonly hasLevelAccessPoint: boolean;
  readonly hasStaffRamp: boolean;
  readonly boardingPoint?: BoardingPoint;
}

export interface BoardingPoint {
  readonly cars: readonly number[];
  /** Which doors; a list gives one door number for each element of `cars`. */
  readonly doors: 'centre' | 'double' | readonly number[];
}

export interface Lift {
  readonly id: string;
  readonly stationId: string;
  /** The name on the signs. */
  readonly name: string;
  /** A second name that TfL's messages may use. */
  readonly otherName?: string;
  readonly description: string;
  readonly servesFrom: string;
  readonly servesTo: string;
  /** Whether some path from the street to one of the network's platforms uses the lift. */
  readonly isStreetToPlatform: boolean;
  readonly restrictions: readonly Restriction[];
  /** The id of the same physical lift at a linked station. */
  readonly sharedLiftId?: string;
}

/** A stairlift does not take every wheelchair, so its station is at most partly step-free. */
export function isStairlift(lift: Lift): boolean {
  return lift.restrictions.some(({ kind }) => kind === 'stairlift');
}

export interface Entrance {
  readonly id: string;
  readonly stationId: string;
  /** The street. Absent if no source gives one. */
  readonly name?: string;
  /** True if the entrance is only known to be near `name`. */
  readonly isNameEstimated: boolean;
  /** Absent if unknown. */
  readonly stepFree?: boolean;
}

export type Facility =
  | 'blueBadgeParking'
  | 'busStation'
  | 'carPark'
  | 'cashMachine'
  | 'helpPoint'
  | 'nationalRail'
  | 'pier'
  | 'taxiRank'
  | 'waitingRoom'
  | 'wifi';
