import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

interface ChipProps {
  readonly text: string;
  /** Defaults to `text`. */
  readonly label?: string;
  readonly icon?: IconName;
  readonly role: 'checkbox' | 'radio';
  readonly isSelected: boolean;
  readonly isFloating?: boolean;
  readonly onPress: () => void;
}

export function Chip({
  text,
  label = text,
  icon,
  role,
  isSelected,
  isFloating,
  onPress,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = isSelected
    ? palette.primary
    : { foreground: palette.text, background: palette.card };
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        style={[
          styles.chip,
          { backgroundColor: background },
          isFloating && { boxShadow: palette.shadow },
        ]}
      >
        {icon && <Icon name={icon} size="sm" colour={foreground} />}
        <AppText variant="detailStrong" colour={foreground}>
          {text}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** Scrolls sideways, through the padding at the edges of the screen. */
export function ChipRow({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
