import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppDependencies } from './app-dependencies';
import { AppProviders } from './app-providers';

const routeContext = require.context('./app');

export function AppRoot({
  dependencies,
}: {
  readonly dependencies: AppDependencies;
}): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
