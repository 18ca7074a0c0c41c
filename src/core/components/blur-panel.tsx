import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

/** A panel that floats over a map. Android shows the tint without the blur. */
export function BlurPanel({
  style,
  children,
  ...viewProps
}: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.panel, { boxShadow: palette.shadow }, style]}
    >
      <BlurView
        intensity={30}
        tint={palette.isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.panel }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
