import type { Mode } from '@/features/network/domain/line';

export type AccessLevel = 'platform' | 'train';

export interface JourneyRequest {
  readonly fromStationId: string;
  readonly toStationId: string;
  readonly timeMs: number;
  readonly timeIs: 'departing' | 'arriving';
  /** Absent in standard mode. */
  readonly accessLevel?: AccessLevel;
}

export type LegMode =
  Mode | 'walking' | 'bus' | 'replacementBus' | 'otherOperator';

export interface PlannedLeg {
  readonly mode: LegMode;
  /** Set only for the network's own lines. */
  readonly lineId?: string;
  /** A bus number or an operator's name. */
  readonly serviceName?: string;
  /** Station ids. Absent for a point outside the network. */
  readonly fromId?: string;
  readonly toId?: string;
  readonly fromName: string;
  readonly toName: string;
  /** NaPTAN ids, which tell apart two stops of one line at a station. */
  readonly fromStopId?: string;
  readonly toStopId?: string;
  readonly towards?: string;
  /** Every stop after the first, including the last. */
  readonly stops: readonly {
    readonly stationId?: string;
    readonly name: string;
  }[];
  readonly minutes: number;
  readonly departureMs?: number;
  readonly arrivalMs?: number;
  readonly disruptions: readonly string[];
}

/** A journey as a planner gives it, before its access has been checked. */
export interface Itinerary {
  readonly id: string;
  readonly legs: readonly PlannedLeg[];
  readonly durationMinutes: number;
  /** Absent for an estimate that has no timetable. */
  readonly times?: { readonly departureMs: number; readonly arrivalMs: number };
}
