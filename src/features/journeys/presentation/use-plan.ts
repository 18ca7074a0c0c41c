import type { ButtonProps } from '@/core/components/button';
import { strings } from '@/core/i18n/strings';
import { useClockValue } from '@/core/time/clock';
import type {
  AccessLevel,
  JourneyRequest,
} from '@/features/live-data/domain/itinerary';
import { useSetting } from '@/features/settings/presentation/settings-store';

import {
  createJourneyRequest,
  type PlanFormError,
  validatePlanForm,
} from '../domain/plan-form';
import { usePlanState, usePlanStore } from './plan-store';

/** Returns `undefined` while step-free mode is off. */
export function useAccessLevel(): AccessLevel | undefined {
  const isOnByDefault = useSetting('stepFreeDefault');
  const wasOn = useSetting('lastPlanStepFree');
  const accessLevel = useSetting('lastPlanAccessLevel');
  const isStepFree =
    usePlanState('form').isStepFree ?? (isOnByDefault || wasOn);
  return isStepFree ? accessLevel : undefined;
}

interface PlanSubmission {
  readonly error?: PlanFormError;
  readonly plannerButton: ButtonProps;
  readonly deviceButton: ButtonProps;
}

/** Returns the form's error, and the buttons that submit the form to each planner. */
export function usePlanSubmission(): PlanSubmission {
  const store = usePlanStore();
  const form = usePlanState('form');
  const accessLevel = useAccessLevel();
  const error = useClockValue((nowMs) => validatePlanForm(form, nowMs));

  function submitForm(search: (request: JourneyRequest) => unknown): void {
    const request = createJourneyRequest(
      store.getState().form,
      accessLevel,
      Date.now()
    );
    if (request) search(request);
  }

  const isDisabled = error !== undefined;
  return {
    error,
    plannerButton: {
      label: strings.journeys.search,
      icon: 'search',
      isDisabled,
      onPress: () => submitForm(store.searchPlanner),
    },
    deviceButton: {
      label: strings.journeys.findOnDevice,
      icon: 'device',
      isDisabled,
      onPress: () => submitForm(store.searchOnDevice),
    },
  };
}
