import type {
  Platform,
  PlatformService,
} from '@/features/network/domain/station';

import type { StationConditions } from './station-conditions';

const MAX_LEVEL_STEP_MM = 50;
const MAX_LEVEL_GAP_MM = 85;

/** From worst to best. */
const BOARDINGS = [
  'rampUnavailable',
  'stepOrGap',
  'unknown',
  'staffRamp',
  'level',
] as const;

export type Boarding = (typeof BOARDINGS)[number];

export function getBoarding(
  service: PlatformService,
  { denials }: StationConditions
): Boarding {
  const {
    hasLevelAccessPoint,
    hasStaffRamp,
    maxStepMm = Infinity,
    maxGapMm = Infinity,
  } = service;
  const rampDenials = denials.filter(
    (denial) => denial.kind === 'boardingRamps'
  );
  if (rampDenials.some((denial) => denial.removesLevelAccess))
    return 'rampUnavailable';
  if (
    hasLevelAccessPoint ||
    (maxStepMm <= MAX_LEVEL_STEP_MM && maxGapMm <= MAX_LEVEL_GAP_MM)
  )
    return 'level';
  if (hasStaffRamp)
    return rampDenials.length > 0 ? 'rampUnavailable' : 'staffRamp';
  return service.maxStepMm === undefined ? 'unknown' : 'stepOrGap';
}

/** Returns the service with the hardest boarding, of one line or of all. */
export function findHardestService(
  platforms: readonly Platform[],
  conditions: StationConditions,
  lineId?: string
): PlatformService | undefined {
  const getRank = (service: PlatformService): number =>
    BOARDINGS.indexOf(getBoarding(service, conditions));
  return platforms
    .flatMap((platform) => platform.services)
    .filter((service) => !lineId || service.lineId === lineId)
    .sort(
      (a, b) =>
        getRank(a) - getRank(b) || (b.maxStepMm ?? 0) - (a.maxStepMm ?? 0)
    )[0];
}

/** Whether boarding satisfies the planner's "to train" option. */
export function reachesTrain(boarding: Boarding): boolean {
  return boarding === 'level' || boarding === 'staffRamp';
}
