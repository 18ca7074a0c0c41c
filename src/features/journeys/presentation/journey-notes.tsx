import type { ReactNode } from 'react';

import { Footnote } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { useClockValue } from '@/core/time/clock';
import { MINUTE_MS } from '@/core/time/durations';
import type { JourneyRequest } from '@/features/live-data/domain/itinerary';
import { formatFreshness } from '@/features/live-data/presentation/feed-banner';
import { useLiveData } from '@/features/live-data/presentation/live-data-context';
import {
  NETWORK_QUERIES,
  useFeedHealth,
} from '@/features/live-data/presentation/use-feed';

const text = strings.journeys;

const FUTURE_THRESHOLD_MS = 15 * MINUTE_MS;

interface JourneyNotesProps {
  readonly request: JourneyRequest;
  readonly isEstimate?: boolean;
}

/** Says what the journeys on screen were checked against. */
export function JourneyNotes({
  request,
  isEstimate,
}: JourneyNotesProps): ReactNode {
  const { freshness } = useFeedHealth({
    feed: useLiveData().lifts,
    queries: NETWORK_QUERIES,
  });
  const isFuture = useClockValue(
    (nowMs) => request.timeMs - nowMs > FUTURE_THRESHOLD_MS
  );
  const notes = [
    isEstimate && text.onDevice.note,
    isFuture && text.futureNote,
    freshness
      ? text.onDevice.liftAge(formatFreshness(freshness))
      : text.onDevice.noLiftData,
  ];
  return <Footnote>{notes.filter(Boolean).join(' ')}</Footnote>;
}
