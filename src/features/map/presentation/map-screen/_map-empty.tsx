import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/core/components/empty-state';
import { strings } from '@/core/i18n/strings';
import { useAccessStore } from '@/features/step-free/presentation/use-access';

import type { MapFilter } from '../../domain/map-filters';

interface MapEmptyProps {
  readonly filters: readonly MapFilter[];
  readonly onClear: () => void;
}

export function MapEmpty({ filters, onClear }: MapEmptyProps): ReactNode {
  const hasUncheckedLifts = useStore(useAccessStore(), (accesses) =>
    [...accesses.values()].some(({ pinStatus }) => pinStatus === 'liftsUnknown')
  );
  const text =
    hasUncheckedLifts && filters.includes('liftsOut')
      ? strings.map.emptyUnchecked
      : strings.map.empty;
  return (
    <EmptyState
      icon="filter"
      {...text}
      buttons={[{ label: strings.common.clearFilters, onPress: onClear }]}
    />
  );
}
