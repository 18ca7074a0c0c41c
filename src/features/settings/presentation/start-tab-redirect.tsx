import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { routes } from '@/core/navigation/routes';

import { useSetting } from './settings-store';

export function StartTabRedirect(): ReactNode {
  return <Redirect href={routes.toTab(useSetting('startTab'))} />;
}
