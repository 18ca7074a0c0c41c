/** Access that a message removes. A denial can only remove access, never add it. */
export type Denial =
  | PlatformDenial
  | {
      readonly kind: 'change';
      readonly platformIds: readonly string[];
      readonly otherPlatformIds: readonly string[];
    }
  | { readonly kind: 'entrance'; readonly entranceIds: readonly string[] }
  /** The lifts that the station shares with a linked station cannot be used. */
  | { readonly kind: 'sharedLifts' }
  | { readonly kind: 'boardingRamps'; readonly removesLevelAccess: boolean };

export interface PlatformDenial {
  /**
   * - `closure`: no train can be boarded or left there.
   * - `platforms`: not step-free to or from anywhere else.
   * - `street`: not step-free to or from the street.
   * - `doubt`: access is denied somewhere, but the scope could not be resolved.
   */
  readonly kind: 'closure' | 'platforms' | 'street' | 'doubt';
  readonly platformIds: readonly string[];
}

export function createPlatformDenial(
  kind: PlatformDenial['kind'],
  platforms: readonly { readonly id: string }[]
): PlatformDenial {
  return { kind, platformIds: platforms.map((platform) => platform.id) };
}
