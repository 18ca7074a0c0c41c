import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/palette';
import { SPACE } from '../theme/tokens';
import { AppText } from './app-text';
import { ButtonGroup, type ButtonProps } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Column } from './layout';

export interface EmptyStateProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly body: string;
  readonly buttons?: readonly ButtonProps[];
}

/** An empty, error or not-found state: an icon, a sentence and the next action. */
export function EmptyState({
  icon,
  tone,
  title,
  body,
  buttons = [],
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size="xl" />
      <Column gap="xs" style={styles.textColumn}>
        <AppText role="heading" variant="cardTitle" style={styles.text}>
          {title}
        </AppText>
        <AppText isSecondary style={styles.text}>
          {body}
        </AppText>
      </Column>
      {buttons.length > 0 && <ButtonGroup buttons={buttons} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.xl },
  textColumn: { alignSelf: 'stretch' },
  text: { textAlign: 'center' },
});
