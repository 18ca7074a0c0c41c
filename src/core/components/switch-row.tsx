import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { LIGHT_PALETTE, WHITE } from '../theme/palette';
import { usePalette } from '../theme/use-palette';
import { ListRow } from './list-row';

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading: ReactNode;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the control. The native switch only shows its value. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={WHITE}
            trackColor={{
              true: LIGHT_PALETTE.tones.info.foreground,
              false: palette.secondaryText,
            }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
