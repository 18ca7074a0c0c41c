import { router } from 'expo-router';

import { routes } from './routes';

export type PlanParams = Partial<
  Record<'from' | 'to' | 'stepFree' | 'onDevice', string>
>;

export function openPlan(params: PlanParams): void {
  router.navigate({ pathname: routes.toTab('plan'), params });
}
