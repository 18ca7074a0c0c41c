import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly isSecondary?: boolean;
  readonly colour?: string;
}

export function AppText({
  variant = 'body',
  isSecondary,
  colour,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const color = colour ?? (isSecondary ? palette.secondaryText : palette.text);
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], styles.text, { color }, style]}
    />
  );
}

// Shrinking makes text in a row wrap instead of overflowing.
const styles = StyleSheet.create({ text: { flexShrink: 1 } });
