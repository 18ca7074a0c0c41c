import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '../theme/use-palette';

/** Returns a control whose spinner shows only for a refresh that the user pulled. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
  { isEnabled } = { isEnabled: true }
): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      enabled={isEnabled}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.secondaryText}
      colors={[palette.text]}
      progressBackgroundColor={palette.card}
    />
  );
}
