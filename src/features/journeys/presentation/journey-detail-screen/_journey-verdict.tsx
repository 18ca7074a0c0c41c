import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { ButtonGroup } from '@/core/components/button';
import { strings } from '@/core/i18n/strings';
import { useNetwork } from '@/features/network/presentation/network-context';

import type { Journey } from '../../domain/journey';
import {
  formatIssues,
  getStepFreeWarnings,
  getVerdictIndicator,
} from '../journey-text';
import { usePlanSubmission } from '../use-plan';

interface JourneyVerdictProps {
  readonly journey: Journey;
  readonly isStepFree: boolean;
}

export function JourneyVerdict({
  journey,
  isStepFree,
}: JourneyVerdictProps): ReactNode {
  const network = useNetwork();
  const { deviceButton } = usePlanSubmission();
  const issues = formatIssues([journey]).join('\n');

  function findAnotherRoute(): void {
    deviceButton.onPress();
    router.back();
  }

  if (isStepFree && journey.verdict === 'blocked') {
    return (
      <>
        <Banner
          tone="alert"
          icon="error"
          title={strings.journeys.detail.noLongerStepFree}
          body={issues}
        />
        <ButtonGroup
          buttons={[
            { ...deviceButton, isDisabled: false, onPress: findAnotherRoute },
          ]}
        />
      </>
    );
  }

  const { tone, icon, label } = getVerdictIndicator(journey);
  return (
    <>
      <Banner tone={tone} icon={icon} title={label} body={issues} />
      {isStepFree &&
        getStepFreeWarnings(network, journey).map((warning) => (
          <Banner key={warning} tone="warning" icon="warning" title={warning} />
        ))}
    </>
  );
}
