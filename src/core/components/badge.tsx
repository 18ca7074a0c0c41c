import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/palette';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

/** A state shown as a colour, an icon and a label together. */
export interface Indicator {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly label: string;
}

export function Badge({ tone, icon, label }: Indicator): ReactNode {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={icon} size="sm" colour={foreground} />
      <AppText variant="captionStrong" colour={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

/** An indicator without a background. */
export function IconLabel({
  tone,
  icon,
  label,
  isStrong,
}: Indicator & { readonly isStrong?: boolean }): ReactNode {
  const { foreground } = usePalette().tones[tone];
  return (
    <Row style={styles.iconLabel}>
      <Row style={styles.icon}>
        <Icon name={icon} size="sm" colour={foreground} />
      </Row>
      <AppText
        variant={isStrong ? 'detailStrong' : 'detail'}
        colour={foreground}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  iconLabel: { flexShrink: 1, alignItems: 'flex-start' },
  icon: { paddingTop: SPACE.xxs },
});
