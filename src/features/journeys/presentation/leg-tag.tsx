import type { ReactNode } from 'react';

import { Badge } from '@/core/components/badge';
import type { IconName } from '@/core/components/icon';
import type {
  ItineraryLeg,
  LegMode,
} from '@/features/live-data/domain/itinerary';
import { LineTag } from '@/features/network/presentation/line-marks';
import { MODE_ICONS } from '@/features/network/presentation/mode-icons';
import { useNetwork } from '@/features/network/presentation/network-context';

import { formatService } from './journey-text';

export const LEG_ICONS: Readonly<Record<LegMode, IconName>> = {
  ...MODE_ICONS,
  walking: 'walk',
  bus: 'bus',
  replacementBus: 'bus',
  otherOperator: 'train',
};

export function LegTag({ leg }: { readonly leg: ItineraryLeg }): ReactNode {
  const network = useNetwork();
  return leg.lineId ? (
    <LineTag lineId={leg.lineId} />
  ) : (
    <Badge
      tone="neutral"
      icon={LEG_ICONS[leg.mode]}
      label={formatService(network, leg)}
    />
  );
}
