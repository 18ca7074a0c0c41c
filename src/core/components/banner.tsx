import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '../i18n/formatting';
import type { Tone } from '../theme/palette';
import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';

export interface BannerProps {
  /** `alert` is solid red. */
  readonly tone: Tone | 'alert';
  readonly icon: IconName;
  readonly title: string;
  readonly body?: string;
  /** Short text at the end of the title line. */
  readonly aside?: string;
  readonly onPress?: () => void;
}

export function Banner({
  tone,
  icon,
  title,
  body,
  aside,
  onPress,
}: BannerProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } =
    tone === 'alert' ? palette.alert : palette.tones[tone];
  const label = joinLabel(title, aside, body);
  const content = (
    <Row gap="md" style={[styles.banner, { backgroundColor: background }]}>
      <View style={styles.icon}>
        <Icon name={icon} colour={foreground} />
      </View>
      <Column fills gap="xxs">
        <Row wraps spreads gap="xxs">
          <AppText variant="detailStrong" colour={foreground}>
            {title}
          </AppText>
          {!!aside && (
            <AppText variant="detail" colour={foreground}>
              {aside}
            </AppText>
          )}
        </Row>
        {!!body && (
          <AppText variant="detail" colour={foreground}>
            {body}
          </AppText>
        )}
      </Column>
      {onPress && <Icon name="forward" colour={foreground} />}
    </Row>
  );

  if (onPress)
    return (
      <Touchable label={label} onPress={onPress}>
        {content}
      </Touchable>
    );
  return (
    <View
      accessible
      role={tone === 'alert' ? 'alert' : undefined}
      aria-label={label}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: RADIUS.button },
  icon: { alignSelf: 'flex-start' },
});
