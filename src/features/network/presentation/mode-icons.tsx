import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { usePalette } from '@/core/theme/use-palette';

import type { Mode } from '../domain/line';

export const ICONS_BY_MODE: Readonly<Record<Mode, IconName>> = {
  tube: 'tube',
  elizabeth: 'train',
  dlr: 'tram',
  overground: 'track',
};

export function ModeIcons({
  modes,
}: {
  readonly modes: readonly Mode[];
}): ReactNode {
  const palette = usePalette();
  return (
    <Row gap="xs">
      {modes.map((mode) => (
        <Icon
          key={mode}
          name={ICONS_BY_MODE[mode]}
          size="sm"
          colour={palette.secondaryText}
        />
      ))}
    </Row>
  );
}
