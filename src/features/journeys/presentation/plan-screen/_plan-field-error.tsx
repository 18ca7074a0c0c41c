import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/core/components/badge';
import { strings } from '@/core/i18n/strings';
import { SPACE } from '@/core/theme/tokens';

import { usePlanSubmission } from '../use-plan';

const MESSAGES = strings.journeys.formErrors;

/** Shows the message for `error` while the form has that error. */
export function PlanFieldError({
  error,
}: {
  readonly error: keyof typeof MESSAGES;
}): ReactNode {
  if (usePlanSubmission().error !== error) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <IconLabel tone="error" icon="error" label={MESSAGES[error]} />
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: SPACE.md } });
