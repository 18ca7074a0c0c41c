import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { ButtonGroup } from '@/core/components/button';
import { formatDistance } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { getDistanceMetres } from '@/core/location/geometry';
import type { Station } from '@/features/network/domain/station';
import type { AccessContext } from '@/features/step-free/domain/nearest-step-free';
import { getStreetAccess } from '@/features/step-free/domain/station-access';
import { useAccessContext } from '@/features/step-free/presentation/use-access';

import { findNearestEndpoint, isUsableEndpoint } from '../../domain/endpoints';
import type { Endpoint } from '../../domain/plan-form';
import { usePlanState, usePlanStore } from '../plan-store';
import { useAccessLevel } from '../use-plan';

const text = strings.journeys;

function formatProblem(context: AccessContext, station: Station): string {
  if (isUsableEndpoint(context, station, 'platform'))
    return text.endpointNoBoarding(station.name);
  const streetAccess = getStreetAccess(station, context.getConditions(station));
  if (streetAccess === 'none') return text.endpointNever(station.name);
  return streetAccess === 'lost' || streetAccess === 'closed'
    ? text.endpointBlocked(station.name)
    : text.endpointUnconfirmed(station.name);
}

/** In step-free mode, offers the nearest usable station in place of an unusable endpoint. */
export function PlanEndpointWarning({
  endpoint,
}: {
  readonly endpoint: Endpoint;
}): ReactNode {
  const context = useAccessContext();
  const { updateForm } = usePlanStore();
  const accessLevel = useAccessLevel();
  const station = context.network.findStation(
    usePlanState('form')[endpoint] ?? ''
  );
  // The on-device router explains an unusable endpoint itself.
  const isOnDevice = usePlanState('search').status === 'onDevice';
  if (
    !station ||
    !accessLevel ||
    isOnDevice ||
    isUsableEndpoint(context, station, accessLevel)
  )
    return null;

  const nearest = findNearestEndpoint(context, station, accessLevel);
  return (
    <>
      <Banner
        tone="warning"
        icon="stairs"
        title={formatProblem(context, station)}
        body={
          nearest &&
          text.nearestThatWorks(
            nearest.name,
            formatDistance(getDistanceMetres(station, nearest))
          )
        }
      />
      {nearest && (
        <ButtonGroup
          buttons={[
            {
              label: text.useStation(nearest.name),
              icon: 'stepFree',
              isSecondary: true,
              onPress: () => updateForm({ [endpoint]: nearest.id }),
            },
          ]}
        />
      )}
    </>
  );
}
