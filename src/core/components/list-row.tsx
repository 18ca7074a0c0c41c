import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '../i18n/formatting';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { AppText } from './app-text';
import { Badge, type Indicator } from './badge';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Partial<Omit<TouchableProps, 'style'>> {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  readonly badge?: Indicator;
  /** Replaces the icon at the end of a pressable row. */
  readonly trailing?: ReactNode;
  readonly trailingIcon?: IconName;
}

/** A row that a screen reader reads as one sentence. `children` go below the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  badge,
  trailing,
  trailingIcon = 'forward',
  children,
  label = joinLabel(title, subtitle, badge?.label),
  ...touchableProps
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const content = (
    <Row gap="md" style={styles.row}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <Column fills gap="xxs">
        <Row wraps spreads gap="xs">
          <AppText variant="bodyStrong">{title}</AppText>
          {badge && <Badge {...badge} />}
        </Row>
        {!!subtitle && (
          <AppText variant="caption" isSecondary>
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing ??
        (touchableProps.onPress && (
          <Icon name={trailingIcon} colour={palette.secondaryText} />
        ))}
    </Row>
  );

  if (!touchableProps.onPress)
    return (
      <View accessible aria-label={label}>
        {content}
      </View>
    );
  return (
    <Touchable {...touchableProps} label={label}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  // Centred beside the first two lines of text, however tall the row is.
  leading: { alignSelf: 'stretch', maxHeight: 44, justifyContent: 'center' },
});
