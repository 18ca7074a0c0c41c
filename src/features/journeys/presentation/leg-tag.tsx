import type { ReactNode } from 'react';

import { Badge } from '@/core/components/badge';
import type { IconName } from '@/core/components/icon';
import type {
  LegMode,
  PlannedLeg,
} from '@/features/live-data/domain/itinerary';
import { LineTag } from '@/features/network/presentation/line-marks';
import { ICONS_BY_MODE } from '@/features/network/presentation/mode-icons';
import { useNetwork } from '@/features/network/presentation/network-context';

import { formatService } from './journey-text';

export const LEG_ICONS: Readonly<Record<LegMode, IconName>> = {
  ...ICONS_BY_MODE,
  walking: 'walk',
  bus: 'bus',
  replacementBus: 'bus',
  otherOperator: 'train',
};

export function LegTag({ leg }: { readonly leg: PlannedLeg }): ReactNode {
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
