import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import type { Indicator } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { capitalise, joinCaption, joinLabel } from '@/core/i18n/formatting';
import { formatPlatformNumbers } from '@/features/network/domain/names';
import { getPlatformLineIds } from '@/features/network/domain/platforms';
import type { Restriction } from '@/features/network/domain/restriction';
import { LineBars } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import {
  formatLines,
  listLineNames,
} from '@/features/network/presentation/network-text';

import type { PlatformGroup } from '../domain/platform-groups';
import { formatRestriction, RestrictionList } from './restriction-list';

/** Returns "Northbound · Platform 3". */
export function formatPlatformGroup(group: PlatformGroup): string {
  return joinCaption(
    capitalise(group[0].direction ?? ''),
    capitalise(formatPlatformNumbers(group))
  );
}

interface PlatformRowProps {
  readonly group: PlatformGroup;
  readonly badge: Indicator;
  readonly detail?: string;
  readonly restrictions?: readonly Restriction[];
  readonly onPress?: () => void;
}

export function PlatformRow({
  group,
  badge,
  detail,
  restrictions = [],
  onPress,
}: PlatformRowProps): ReactNode {
  const network = useNetwork();
  const lineIds = getPlatformLineIds(group[0]);
  const subtitle = formatPlatformGroup(group);
  return (
    <ListRow
      title={listLineNames(network, lineIds)}
      subtitle={subtitle}
      badge={badge}
      leading={<LineBars lineIds={lineIds} shape="stripe" />}
      label={joinLabel(
        formatLines(network, lineIds),
        subtitle,
        badge.label,
        detail,
        ...restrictions.map(formatRestriction)
      )}
      onPress={onPress}
    >
      {!!detail && (
        <AppText variant="caption" isSecondary>
          {detail}
        </AppText>
      )}
      <RestrictionList restrictions={restrictions} />
    </ListRow>
  );
}
