import type { Itinerary } from '@/features/live-data/domain/itinerary';

import { checkJourney, type CheckOptions } from './check-journey';
import type { Journey, JourneyContext } from './journey';

const MAX_JOURNEY_COUNT = 5;

export interface JourneyResults {
  readonly shown: readonly Journey[];
  readonly hidden: readonly Journey[];
}

/** In step-free mode, hides every journey that is blocked. */
export function getJourneyResults(
  context: JourneyContext,
  itineraries: readonly Itinerary[],
  options: CheckOptions
): JourneyResults {
  const journeys = itineraries.map((itinerary) =>
    checkJourney(context, itinerary, options)
  );
  const hidden = options.accessLevel
    ? journeys.filter((journey) => journey.verdict === 'blocked')
    : [];
  return {
    shown: journeys
      .filter((journey) => !hidden.includes(journey))
      .slice(0, MAX_JOURNEY_COUNT),
    hidden,
  };
}
