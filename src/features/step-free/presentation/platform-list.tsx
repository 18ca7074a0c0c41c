import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Indicator } from '@/core/components/badge';
import { ListCard } from '@/core/components/card';
import { Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { capitalise, joinCaption, joinLabel } from '@/core/i18n/formatting';
import { SPACE } from '@/core/theme/tokens';
import { formatPlatformNumbers } from '@/features/network/domain/names';
import { getPlatformLineIds } from '@/features/network/domain/platforms';
import type { Restriction } from '@/features/network/domain/restriction';
import { LineTag } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import { formatLines } from '@/features/network/presentation/network-text';

import {
  type PlatformGroup,
  splitGroupsByLines,
} from '../domain/platform-groups';
import { formatRestriction, RestrictionList } from './restriction-list';

/** Returns "Northbound · Platform 3". */
export function formatPlatformGroup(group: PlatformGroup): string {
  return joinCaption(
    capitalise(group[0].direction ?? ''),
    capitalise(formatPlatformNumbers(group))
  );
}

export interface PlatformRowContent {
  readonly badge: Indicator;
  readonly detail?: string;
  readonly restrictions?: readonly Restriction[];
  readonly onPress?: () => void;
}

function PlatformRow({
  group,
  badge,
  detail,
  restrictions = [],
  onPress,
}: PlatformRowContent & { readonly group: PlatformGroup }): ReactNode {
  const network = useNetwork();
  const [platform] = group;
  const numbers = capitalise(formatPlatformNumbers(group));
  return (
    <ListRow
      title={platform.direction ? capitalise(platform.direction) : numbers}
      subtitle={joinCaption(platform.direction && numbers, detail)}
      badge={badge}
      label={joinLabel(
        formatLines(network, getPlatformLineIds(platform)),
        formatPlatformGroup(group),
        badge.label,
        detail,
        ...restrictions.map(formatRestriction)
      )}
      onPress={onPress}
    >
      <RestrictionList restrictions={restrictions} />
    </ListRow>
  );
}

interface PlatformListProps {
  readonly groups: readonly PlatformGroup[];
  readonly getRowContent: (group: PlatformGroup) => PlatformRowContent;
}

/** One card for each set of lines, with a row for each direction. */
export function PlatformList({
  groups,
  getRowContent,
}: PlatformListProps): ReactNode {
  return splitGroupsByLines(groups).map((lineGroups) => {
    const [[platform]] = lineGroups;
    return (
      <ListCard
        key={platform.id}
        header={
          <Row wraps gap="xs" style={styles.header}>
            {getPlatformLineIds(platform).map((lineId) => (
              <LineTag key={lineId} lineId={lineId} />
            ))}
          </Row>
        }
      >
        {lineGroups.map((group) => (
          <PlatformRow
            key={group[0].id}
            group={group}
            {...getRowContent(group)}
          />
        ))}
      </ListCard>
    );
  });
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.lg } });
