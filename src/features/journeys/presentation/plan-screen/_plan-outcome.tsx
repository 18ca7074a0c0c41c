import type { ReactNode } from 'react';

import { ButtonGroup } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { SkeletonCards } from '@/core/components/skeleton';
import type { RequestError } from '@/core/errors/request-error';
import { strings } from '@/core/i18n/strings';
import { useIsOnline } from '@/features/live-data/presentation/live-data-context';

import { usePlanState } from '../plan-store';
import { usePlanSubmission } from '../use-plan';
import { PlanDeviceResults } from './_plan-device-results';
import { PlanResults } from './_plan-results';

const text = strings.journeys;

function formatError(error: RequestError): string {
  return error.kind === 'httpStatus' && error.status === 300
    ? text.ambiguous
    : strings.liveData.errors[error.kind];
}

/** Everything below the form: the search button, the results, or the reason that there are none. */
export function PlanOutcome(): ReactNode {
  const search = usePlanState('search');
  const { offersOnDevice } = usePlanState('form');
  const isOnline = useIsOnline();
  const { plannerButton, deviceButton } = usePlanSubmission();

  if (search.status === 'onDevice')
    return <PlanDeviceResults request={search.request} />;
  if (search.status === 'loaded')
    return (
      <PlanResults request={search.request} itineraries={search.itineraries} />
    );
  if (!isOnline)
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        {...text.offline}
        buttons={[deviceButton]}
      />
    );
  if (search.status === 'loading')
    return <SkeletonCards cardCount={3} rowCount={3} />;
  if (search.status === 'failed') {
    const retryButton = {
      ...plannerButton,
      label: strings.common.retry,
      icon: 'refresh',
    } as const;
    return (
      <EmptyState
        icon="warning"
        tone="warning"
        title={text.failed}
        body={formatError(search.error)}
        buttons={[retryButton, deviceButton]}
      />
    );
  }
  return (
    <ButtonGroup
      buttons={offersOnDevice ? [deviceButton, plannerButton] : [plannerButton]}
    />
  );
}
