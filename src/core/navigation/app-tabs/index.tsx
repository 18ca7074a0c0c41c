import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '../../feedback/toast-host';
import { TAB_NAMES } from '../routes';
import { TabBar } from './_tab-bar';

export function AppTabs(): ReactNode {
  const [tabBarHeight, setTabBarHeight] = useState(0);
  return (
    <View style={styles.container}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <TabBar {...props} onHeightChange={setTabBarHeight} />
        )}
      >
        {TAB_NAMES.map((tab) => (
          <Tabs.Screen key={tab} name={`(${tab})`} />
        ))}
      </Tabs>
      <ToastHost bottomOffset={tabBarHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
