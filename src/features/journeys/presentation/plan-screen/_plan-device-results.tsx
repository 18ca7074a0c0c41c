import { type ReactNode, useMemo } from 'react';

import { ButtonGroup } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { SectionTitle } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import type { JourneyRequest } from '@/features/live-data/domain/itinerary';
import { useIsOnline } from '@/features/live-data/presentation/live-data-context';
import type { Network } from '@/features/network/domain/network';
import { useNetwork } from '@/features/network/presentation/network-context';
import { formatLines } from '@/features/network/presentation/network-text';

import { checkJourney } from '../../domain/check-journey';
import { createRoutingGraph } from '../../domain/router/create-routing-graph';
import { type NoRoute, planOnDevice } from '../../domain/router/plan-on-device';
import { JourneyNotes } from '../journey-notes';
import { usePlanStore } from '../plan-store';
import { useJourneyContext } from '../use-journey-context';
import { usePlanSubmission } from '../use-plan';
import { PlanJourneyCard } from './_plan-journey-card';

const text = strings.journeys.onDevice;

interface RequestProps {
  readonly request: JourneyRequest;
}

function formatBlocker(
  network: Network,
  request: JourneyRequest,
  { blocker, closedLineIds }: NoRoute
): string {
  if (blocker === 'connection')
    return closedLineIds.length > 0
      ? text.blockers.closure(formatLines(network, closedLineIds))
      : text.blockers.connection;
  const { name } = network.getStation(
    blocker === 'from' ? request.fromStationId : request.toStationId
  );
  return request.accessLevel
    ? text.blockers[blocker](name)
    : text.blockers.closed(name);
}

function NoRouteState({
  request,
  plan,
}: RequestProps & { readonly plan: NoRoute }): ReactNode {
  const network = useNetwork();
  const { updateForm } = usePlanStore();
  const { deviceButton } = usePlanSubmission();
  const { suggestion } = plan;
  const button = suggestion && {
    label: text.suggestions[suggestion.endpoint](
      network.getStation(suggestion.stationId).name
    ),
    onPress: () => {
      updateForm({ [suggestion.endpoint]: suggestion.stationId });
      deviceButton.onPress();
    },
  };
  return (
    <EmptyState
      icon="noAccess"
      tone="warning"
      title={text.noRoute}
      body={formatBlocker(network, request, plan)}
      buttons={button && [button]}
    />
  );
}

export function PlanDeviceResults({ request }: RequestProps): ReactNode {
  const context = useJourneyContext();
  const isOnline = useIsOnline();
  const { plannerButton } = usePlanSubmission();
  const plan = useMemo(
    () => planOnDevice(createRoutingGraph(context, request), request),
    [context, request]
  );

  return (
    <>
      {plan.status === 'noRoute' ? (
        <NoRouteState request={request} plan={plan} />
      ) : (
        <>
          <SectionTitle>{text.title}</SectionTitle>
          {plan.itineraries.map((itinerary, index) => (
            <PlanJourneyCard
              key={itinerary.id}
              title={text.kinds[index]}
              journey={checkJourney(context, itinerary, request)}
              request={request}
            />
          ))}
        </>
      )}
      <JourneyNotes request={request} isEstimate={plan.status === 'found'} />
      {isOnline && (
        <ButtonGroup buttons={[{ ...plannerButton, isSecondary: true }]} />
      )}
    </>
  );
}
