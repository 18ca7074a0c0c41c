import type { Coordinates } from '@/core/location/geometry';

export const MODES = ['tube', 'elizabeth', 'dlr', 'overground'] as const;

export type Mode = (typeof MODES)[number];

export interface Line {
  readonly id: string;
  readonly name: string;
  readonly mode: Mode;
  readonly colour: string;
  /** Every station once, in the order of `branches`. */
  readonly stationIds: readonly string[];
  readonly branches: readonly Branch[];
  readonly hops: readonly Hop[];
  readonly routes: readonly LineRoute[];
}

/** An undirected sequence of stations. In a loop, the last repeats an earlier one. */
export interface Branch {
  readonly name: string;
  readonly stationIds: readonly string[];
}

/** A train's run between two adjacent stations, with its candidate platforms. */
export interface Hop {
  readonly fromStationId: string;
  readonly toStationId: string;
  readonly departurePlatformIds: readonly string[];
  readonly arrivalPlatformIds: readonly string[];
  readonly minutes: number;
}

/** A directed service pattern: what one train runs without a change. */
export interface LineRoute {
  /** Indexes into `Line.hops`, in travel order. */
  readonly hopIndexes: readonly number[];
  readonly runsAllDay: boolean;
}

export type Polygon = readonly Coordinates[];
