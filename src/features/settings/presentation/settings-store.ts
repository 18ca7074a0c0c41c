import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';
import {
  createPersistedStore,
  type PersistedState,
  type PersistenceDependencies,
} from '@/core/storage/persisted-store';

import { parseSettings, type Settings } from '../domain/settings';

export interface SettingsStore extends StoreApi<PersistedState<Settings>> {
  readonly updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(
  dependencies: PersistenceDependencies
): SettingsStore {
  const store = createPersistedStore(
    dependencies,
    'liftline.settings',
    parseSettings
  );
  return {
    ...store,
    updateSettings: (changes) => {
      store.setState(({ value }) => ({ value: { ...value, ...changes } }));
    },
  };
}

export const [SettingsContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsContext');

export function useSetting<Key extends keyof Settings>(
  key: Key
): Settings[Key] {
  return useStore(useSettingsStore(), (state) => state.value[key]);
}
