import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Screen, ScrollContent } from '@/core/components/screen';
import { TabHeader } from '@/core/components/screen-header';
import { strings } from '@/core/i18n/strings';
import type { PlanParams } from '@/core/navigation/open-plan';
import { useNetwork } from '@/features/network/presentation/network-context';
import { AccessFeedBanner } from '@/features/step-free/presentation/access-feed-banner';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';

import { usePlanStore } from '../plan-store';
import { PlanEndpointWarning } from './_plan-endpoint-warning';
import { PlanFormCard } from './_plan-form-card';
import { PlanOutcome } from './_plan-outcome';

/** Copies a link's parameters into the form, then clears them so that the same link works again. */
function usePlanParams(): void {
  const store = usePlanStore();
  const network = useNetwork();
  const navigation = useNavigation<{
    setParams: (params: PlanParams) => void;
  }>();
  const { from, to, stepFree, onDevice } = useLocalSearchParams<PlanParams>();

  useEffect(() => {
    if (!from && !to && !stepFree && !onDevice) return;
    store.updateForm({
      ...(from && { from: network.findStation(from)?.id }),
      ...(to && { to: network.findStation(to)?.id }),
      ...(stepFree && { isStepFree: stepFree === 'true' }),
      offersOnDevice: onDevice === 'true',
    });
    navigation.setParams({
      from: undefined,
      to: undefined,
      stepFree: undefined,
      onDevice: undefined,
    });
  }, [store, network, navigation, from, to, stepFree, onDevice]);
}

export function PlanScreen(): ReactNode {
  useAccessPolling();
  usePlanParams();
  return (
    <Screen>
      <TabHeader title={strings.common.tabs.plan} />
      <ScrollContent>
        <AccessFeedBanner />
        <PlanFormCard />
        <PlanEndpointWarning endpoint="from" />
        <PlanEndpointWarning endpoint="to" />
        <PlanOutcome />
      </ScrollContent>
    </Screen>
  );
}
