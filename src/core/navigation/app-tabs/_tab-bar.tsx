import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getElement } from '../../collections/collections';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { strings } from '../../i18n/strings';
import { RADIUS, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { TAB_NAMES } from '../routes';

interface TabBarProps extends BottomTabBarProps {
  readonly onHeightChange: (height: number) => void;
}

export function TabBar({
  state,
  navigation,
  insets,
  onHeightChange,
}: TabBarProps): ReactNode {
  const palette = usePalette();

  function selectTab(index: number): void {
    const route = getElement(state.routes, index);
    // On `tabPress`, the focused tab's stack returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.divider,
          paddingBottom: Math.max(insets.bottom, SPACE.sm),
        },
      ]}
    >
      {TAB_NAMES.map((tab, index) => {
        const isSelected = index === state.index;
        const label = strings.common.tabs[tab];
        return (
          <Touchable
            key={tab}
            role="tab"
            label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? palette.primary.background
                    : palette.card,
                },
              ]}
            >
              <Icon
                name={tab}
                colour={
                  isSelected
                    ? palette.primary.foreground
                    : palette.secondaryText
                }
              />
            </View>
            <AppText
              variant="tab"
              isSecondary={!isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingTop: SPACE.sm },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xxs },
  indicator: {
    width: 54,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
