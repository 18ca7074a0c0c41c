import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly isSecondary?: boolean;
  readonly isDisabled?: boolean;
}

function Button({
  label,
  onPress,
  icon,
  isSecondary,
  isDisabled,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = isSecondary
    ? { foreground: palette.text, background: palette.card }
    : palette.primary;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        {
          backgroundColor: background,
          borderColor: isSecondary ? palette.divider : background,
        },
      ]}
    >
      {icon && <Icon name={icon} colour={foreground} />}
      <AppText variant="bodyStrong" colour={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons that share the width, and stack where they do not fit. All but the first default to secondary. */
export function ButtonGroup({
  buttons,
}: {
  readonly buttons: readonly ButtonProps[];
}): ReactNode {
  return (
    <Row wraps style={styles.group}>
      {buttons.map((button, index) => (
        <Button key={button.label} isSecondary={index > 0} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { alignSelf: 'stretch' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 136,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
