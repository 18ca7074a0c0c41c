import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '../theme/use-palette';

export function AppStack({
  animation = 'default',
}: {
  readonly animation?: 'default' | 'none';
}): ReactNode {
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{
        animation,
        headerShown: false,
        contentStyle: { backgroundColor: palette.background },
      }}
    />
  );
}

/** Does not animate, because it first redirects to the start tab. */
export function RootStack(): ReactNode {
  return <AppStack animation="none" />;
}
