import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/app-root';
import { Column } from '@/core/components/layout';
import { createDeviceConnectivity } from '@/core/http/device-connectivity';

import { BROWSER_DEPENDENCIES } from './browser/browser-dependencies';
import { createPrefixedStorage } from './fakes/storage';
import { PHONE_DEPENDENCIES } from './phone-dependencies';
import { ScenarioControl } from './scenario-control';
import { createScenarioDependencies } from './scenarios/scenario-dependencies';
import {
  DEFAULT_SCENARIO,
  type Scenario,
  SCENARIOS,
} from './scenarios/scenarios';

const isBrowser = Platform.OS === 'web';

function getInitialScenario(): Scenario {
  const scenarioId =
    isBrowser && new URLSearchParams(window.location.search).get('scenario');
  return SCENARIOS.find(({ id }) => id === scenarioId) ?? DEFAULT_SCENARIO;
}

export function DevApp(): ReactNode {
  const [scenario, setScenario] = useState(getInitialScenario);
  const dependencies = useMemo(
    () =>
      createScenarioDependencies(scenario, {
        ...(isBrowser ? BROWSER_DEPENDENCIES : PHONE_DEPENDENCIES),
        connectivity: createDeviceConnectivity(),
        // Simulated data must never reach the cache of another scenario or of the production entry.
        storage: createPrefixedStorage(AsyncStorage, `dev.${scenario.id}.`),
      }),
    [scenario]
  );

  return (
    <SafeAreaProvider>
      <Column fills>
        <AppRoot key={scenario.id} dependencies={dependencies} />
      </Column>
      <ScenarioControl scenario={scenario} onSelect={setScenario} />
    </SafeAreaProvider>
  );
}
