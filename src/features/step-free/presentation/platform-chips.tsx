import type { ReactNode } from 'react';

import { Divider } from '@/core/components/card';
import { Chip } from '@/core/components/chip';
import { Flow } from '@/core/components/layout';
import { Section } from '@/core/components/section';
import { capitalise } from '@/core/i18n/formatting';
import { getPlatformLineIds } from '@/features/network/domain/platforms';
import type { Platform } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';
import { listLineNames } from '@/features/network/presentation/network-text';

import {
  type PlatformGroup,
  splitGroupsByLines,
} from '../domain/platform-groups';
import { formatPlatformGroup } from './platform-list';

/** Returns the direction alone where that tells `group` from the rest of `groups`. */
function formatChoice(
  group: PlatformGroup,
  groups: readonly PlatformGroup[]
): string {
  const [{ direction }] = group;
  const isDistinct = groups.every(
    (other) => other === group || other[0].direction !== direction
  );
  return direction && isDistinct
    ? capitalise(direction)
    : formatPlatformGroup(group);
}

interface PlatformChipsProps {
  readonly title: string;
  readonly groups: readonly PlatformGroup[];
  /** Adds a choice of line, and offers only that line's platforms. */
  readonly choosesLine?: boolean;
  readonly selectedPlatform: Platform;
  readonly onSelect: (platform: Platform) => void;
}

export function PlatformChips({
  title,
  groups,
  choosesLine,
  selectedPlatform,
  onSelect,
}: PlatformChipsProps): ReactNode {
  const network = useNetwork();
  const lineChoices = choosesLine ? splitGroupsByLines(groups) : [];
  const platformChoices =
    lineChoices.find((lineGroups) =>
      lineGroups.flat().includes(selectedPlatform)
    ) ?? groups;
  return (
    <Section title={title}>
      {lineChoices.length > 1 && (
        <Flow>
          {lineChoices.map((lineGroups) => {
            const [[platform]] = lineGroups;
            const text = listLineNames(network, getPlatformLineIds(platform));
            return (
              <Chip
                key={platform.id}
                role="radio"
                text={text}
                label={`${title} ${text}`}
                isSelected={lineGroups === platformChoices}
                onPress={() => onSelect(platform)}
              />
            );
          })}
        </Flow>
      )}
      {lineChoices.length > 1 && <Divider />}
      <Flow>
        {platformChoices.map((group) => (
          <Chip
            key={group[0].id}
            role="radio"
            text={formatChoice(group, platformChoices)}
            label={`${title} ${formatPlatformGroup(group)}`}
            isSelected={group.includes(selectedPlatform)}
            onPress={() => onSelect(group[0])}
          />
        ))}
      </Flow>
    </Section>
  );
}
