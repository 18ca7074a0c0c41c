import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { LiveData } from '../data/live-data';

export const [LiveDataContext, useLiveData] =
  createRequiredContext<LiveData>('LiveDataContext');

export function useIsOnline(): boolean {
  return useStore(useLiveData().connection, (state) => state.isOnline);
}
