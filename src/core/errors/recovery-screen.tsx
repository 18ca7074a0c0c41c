import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../components/empty-state';
import { strings } from '../i18n/strings';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

/** Replaces the navigator after a render error, so it uses no navigation hook. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="warning"
        tone="warning"
        {...strings.common.renderError}
        buttons={[
          { label: strings.common.retry, icon: 'refresh', onPress: retry },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.lg },
});
