import { type ReactNode, useMemo } from 'react';

import { Banner } from '@/core/components/banner';
import { ButtonGroup, type ButtonProps } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { SectionTitle } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { MINUTE_MS } from '@/core/time/durations';
import type {
  Itinerary,
  JourneyRequest,
} from '@/features/live-data/domain/itinerary';
import { useIsOnline } from '@/features/live-data/presentation/live-data-context';

import { getJourneyResults } from '../../domain/journey-results';
import { MAX_ADVANCE_MS } from '../../domain/plan-form';
import { JourneyNotes } from '../journey-notes';
import { formatIssues } from '../journey-text';
import { usePlanStore } from '../plan-store';
import { useJourneyContext } from '../use-journey-context';
import { usePlanSubmission } from '../use-plan';
import { PlanJourneyCard } from './_plan-journey-card';

const text = strings.journeys;

interface PlanResultsProps {
  readonly request: JourneyRequest;
  readonly itineraries: readonly Itinerary[];
}

export function PlanResults({
  request,
  itineraries,
}: PlanResultsProps): ReactNode {
  const context = useJourneyContext();
  const isOnline = useIsOnline();
  const { searchPlanner } = usePlanStore();
  const { plannerButton, deviceButton } = usePlanSubmission();
  const { shown, hidden } = useMemo(
    () => getJourneyResults(context, itineraries, request),
    [context, itineraries, request]
  );
  const againButton: ButtonProps = {
    ...plannerButton,
    label: text.searchAgain,
    icon: 'refresh',
    isSecondary: true,
  };
  if (itineraries.length === 0)
    return (
      <EmptyState
        icon="noResults"
        {...text.noJourneys}
        buttons={[deviceButton, againButton]}
      />
    );

  const laterMs =
    Math.max(
      ...itineraries.map(({ times }) => times?.departureMs ?? request.timeMs)
    ) + MINUTE_MS;
  const laterButton: ButtonProps = {
    label: text.later,
    icon: 'clock',
    isSecondary: true,
    isDisabled: laterMs > context.nowMs + MAX_ADVANCE_MS,
    onPress: () =>
      searchPlanner({
        ...request,
        timeIs: 'departing',
        timeMs: Math.max(laterMs, Date.now()),
      }),
  };

  return (
    <>
      {shown.length > 0 && (
        <SectionTitle>{text.count(shown.length)}</SectionTitle>
      )}
      {shown.map((journey) => (
        <PlanJourneyCard key={journey.id} journey={journey} request={request} />
      ))}
      {hidden.length > 0 && (
        <Banner
          tone="warning"
          icon="hidden"
          title={text.hidden(hidden.length)}
          body={formatIssues(hidden).join('\n')}
        />
      )}
      {!isOnline && <Banner tone="neutral" icon="offline" {...text.offline} />}
      {shown.length === 0 && (
        <EmptyState
          icon="stepFree"
          tone="warning"
          {...text.allHidden}
          buttons={[deviceButton]}
        />
      )}
      {shown.length > 0 && (hidden.length > 0 || !isOnline) && (
        <ButtonGroup buttons={[{ ...deviceButton, isSecondary: true }]} />
      )}
      {isOnline && <ButtonGroup buttons={[laterButton, againButton]} />}
      <JourneyNotes request={request} />
    </>
  );
}
