import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  readonly colour?: string;
  readonly fill?: string;
  readonly background?: string;
}

export function IconButton({
  icon,
  colour,
  fill,
  background,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        { backgroundColor: background ?? palette.card },
        style,
      ]}
    >
      <Icon name={icon} colour={colour} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
});
