import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import type { Arrival } from '@/features/live-data/domain/arrival';

import type { ArrivalTime } from '../domain/arrival-time';

const text = strings.arrivals;

export function formatDestination({ status, destination }: Arrival): string {
  return status === 'terminating'
    ? text.terminates
    : destination || text.unknownDestination;
}

export function formatArrivalTime(time: ArrivalTime): string {
  if (time.kind === 'countdown') return strings.common.minutes(time.minutes);
  return time.kind === 'clock' ? time.time : text[time.kind];
}

function formatSpokenTime(time: ArrivalTime): string {
  if (time.kind === 'countdown') return text.spoken.inMinutes(time.minutes);
  return time.kind === 'clock'
    ? text.spoken.expectedAt(time.time)
    : text[time.kind].toLowerCase();
}

/** Returns "Victoria line to Brixton, platform 4, in 2 minutes". */
export function formatArrivalLabel(
  arrival: Arrival,
  lineName: string,
  time: ArrivalTime
): string {
  const { destination, via, platform, status } = arrival;
  const train =
    destination && status !== 'terminating'
      ? [lineName, text.spoken.to(destination), via && text.via(via)]
          .filter(Boolean)
          .join(' ')
      : joinLabel(lineName, formatDestination(arrival).toLowerCase());
  return joinLabel(
    train,
    text.platform(platform).toLowerCase(),
    formatSpokenTime(time),
    status === 'delayed' && text.delayed.toLowerCase()
  );
}
