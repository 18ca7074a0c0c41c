import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { ICON_SIZE, RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Icon, type IconName } from './icon';

interface IconCircleProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: keyof typeof ICON_SIZE;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 'md',
}: IconCircleProps): ReactNode {
  const { foreground, background } = usePalette().tones[tone];
  const diameter = ICON_SIZE[size] * 2;
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={size} colour={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
