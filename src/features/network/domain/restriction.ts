/** A condition on using a lift or a platform step-free. Times are "HH:mm". */
export type Restriction =
  | { readonly kind: 'limitedCapacity' }
  | { readonly kind: 'onRequest' }
  | { readonly kind: 'stairlift'; readonly maxWeightKg: number }
  | { readonly kind: 'partTimePlatform' }
  | {
      readonly kind: 'mondayToSaturdayEntrance';
      readonly entrance: string;
      readonly opensAt: string;
      readonly closesAt: string;
    }
  | { readonly kind: 'elizabethHoursEntrance'; readonly entrance: string }
  | { readonly kind: 'gateLockedInEvening'; readonly lockedAt: string }
  | { readonly kind: 'gateLockedOffPeak' }
  | { readonly kind: 'exitOpenedOnRequest' }
  | { readonly kind: 'steepRamps'; readonly lengthMetres: number }
  | {
      readonly kind: 'carriageMatters';
      readonly stationNames: readonly string[];
    }
  | { readonly kind: 'accessViaStation'; readonly stationName: string }
  | { readonly kind: 'longChange'; readonly lengthMetres: number };
