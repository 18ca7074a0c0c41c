import { useStore } from 'zustand';

import { getMapValue } from '@/core/collections/collections';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import type { Station } from '@/features/network/domain/station';
import {
  isDisrupted,
  PIN_COLOURS,
} from '@/features/step-free/domain/station-access';
import { formatRating } from '@/features/step-free/presentation/access-summary';
import {
  formatPinStatus,
  getPinIcon,
} from '@/features/step-free/presentation/indicators';
import {
  useAccessStore,
  useStationAccess,
} from '@/features/step-free/presentation/use-access';

import type { PinAppearance } from './pins';

/** Re-renders only when this station's access changes. */
export function useStationPin(
  station: Station
): PinAppearance & { readonly label: string } {
  const access = useStationAccess(station.id);
  return {
    colour: PIN_COLOURS[access.pinStatus],
    icon: getPinIcon(station, access.pinStatus),
    label: joinLabel(
      station.name,
      formatPinStatus(access),
      formatRating(station, access.conditions)
    ),
  };
}

export function useClusterPin(stationIds: readonly string[]): {
  readonly count: number;
  readonly hasOutage: boolean;
  readonly label: string;
} {
  const hasOutage = useStore(useAccessStore(), (accesses) =>
    stationIds.some((id) => isDisrupted(getMapValue(accesses, id).pinStatus))
  );
  return {
    count: stationIds.length,
    hasOutage,
    label: strings.map.cluster(stationIds.length, hasOutage),
  };
}
