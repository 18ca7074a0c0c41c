import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../theme/tokens';
import { AppText } from './app-text';
import { Column } from './layout';

export function SectionTitle({
  children,
}: {
  readonly children: string;
}): ReactNode {
  return (
    <AppText
      role="heading"
      variant="sectionTitle"
      isSecondary
      style={[styles.inset, styles.title]}
    >
      {children}
    </AppText>
  );
}

export function Footnote({
  children,
}: {
  readonly children: string;
}): ReactNode {
  return (
    <AppText variant="caption" isSecondary style={styles.inset}>
      {children}
    </AppText>
  );
}

interface SectionProps {
  readonly title: string;
  readonly footnote?: string;
  readonly children: ReactNode;
}

export function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <SectionTitle>{title}</SectionTitle>
      {children}
      {!!footnote && <Footnote>{footnote}</Footnote>}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.xs },
  title: { paddingTop: SPACE.sm },
});
