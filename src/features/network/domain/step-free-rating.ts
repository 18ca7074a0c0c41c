import { isStairlift, type Station, type StepFreeRating } from './station';
import { STREET_NODE_INDEX } from './station-graph';

/** Rates the access from the street to `platforms` with every lift working. */
export function getStepFreeRating(
  { lifts, usualPaths }: Pick<Station, 'lifts' | 'usualPaths'>,
  platforms: Station['platforms']
): StepFreeRating {
  const stepFreeCount = platforms.filter(
    (platform) =>
      platform.hasRouteInformation &&
      usualPaths[STREET_NODE_INDEX]?.[platform.nodeIndex]
  ).length;
  if (stepFreeCount === 0) return 'none';
  return stepFreeCount === platforms.length && !lifts.some(isStairlift)
    ? 'full'
    : 'partial';
}
