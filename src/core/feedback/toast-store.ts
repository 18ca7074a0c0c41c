import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from '../context/create-required-context';

export interface Toast {
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export type ToastStore = StoreApi<{ readonly toast?: Toast }>;

export function createToastStore(): ToastStore {
  return createStore(() => ({}));
}

export const [ToastContext, useToastStore] =
  createRequiredContext<ToastStore>('ToastContext');
