import { createRequiredContext } from '@/core/context/create-required-context';

import type { Network } from '../domain/network';

export const [NetworkContext, useNetwork] =
  createRequiredContext<Network>('NetworkContext');
