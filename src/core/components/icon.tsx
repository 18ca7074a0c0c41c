import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ICONS } from '../theme/icons';
import { ICON_SIZE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

export type IconName = keyof typeof ICONS;

interface IconProps {
  readonly name: IconName;
  readonly size?: keyof typeof ICON_SIZE;
  readonly colour?: string;
  readonly fill?: string;
  readonly isBold?: boolean;
}

/** Decorative: the control or row that contains it carries the label. */
export function Icon({
  name,
  size = 'md',
  colour,
  fill = 'none',
  isBold,
}: IconProps): ReactNode {
  const palette = usePalette();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph
        size={ICON_SIZE[size]}
        color={colour ?? palette.text}
        fill={fill}
        strokeWidth={isBold ? 2.8 : 2}
      />
    </View>
  );
}
