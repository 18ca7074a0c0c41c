import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/core/components/chip';
import { Section } from '@/core/components/section';
import { joinCaption } from '@/core/i18n/formatting';
import { getPlatformLineIds } from '@/features/network/domain/platforms';
import type { Platform } from '@/features/network/domain/station';
import { useNetwork } from '@/features/network/presentation/network-context';
import { listLineNames } from '@/features/network/presentation/network-text';

import type { PlatformGroup } from '../domain/platform-groups';
import { formatPlatformGroup } from './platform-row';

interface PlatformChipsProps {
  readonly title: string;
  readonly groups: readonly PlatformGroup[];
  readonly showsLines?: boolean;
  readonly selectedPlatform: Platform;
  readonly onSelect: (platform: Platform) => void;
}

export function PlatformChips({
  title,
  groups,
  showsLines,
  selectedPlatform,
  onSelect,
}: PlatformChipsProps): ReactNode {
  const network = useNetwork();
  return (
    <Section title={title}>
      <ChipRow>
        {groups.map((group) => {
          const text = joinCaption(
            showsLines && listLineNames(network, getPlatformLineIds(group[0])),
            formatPlatformGroup(group)
          );
          return (
            <Chip
              key={group[0].id}
              role="radio"
              text={text}
              label={`${title} ${text}`}
              isSelected={group.includes(selectedPlatform)}
              onPress={() => onSelect(group[0])}
            />
          );
        })}
      </ChipRow>
    </Section>
  );
}
