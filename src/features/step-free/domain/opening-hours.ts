import { formatLondonTime } from '@/core/time/london-time';
import type { Station } from '@/features/network/domain/station';

export function isOutsideStepFreeHours(
  { stepFreeHours }: Station,
  epochMs: number
): boolean {
  if (!stepFreeHours) return false;
  const time = formatLondonTime(epochMs, 'time');
  return (
    formatLondonTime(epochMs, 'day').startsWith('Sun') ||
    time < stepFreeHours.opensAt ||
    time >= stepFreeHours.closesAt
  );
}
