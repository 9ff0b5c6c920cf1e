import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ActiveWalkBar } from '@/components/active-walk/active-walk-bar';
import { TabBar } from '@/components/ui/tab-bar';

export function TabNavigator(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <ActiveWalkBar />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="index" options={{ title: 'Home' }} />
      <Tabs.Screen name="plans" options={{ title: 'Plans' }} />
      <Tabs.Screen name="walks" options={{ title: 'Walks' }} />
      <Tabs.Screen name="reports" options={{ title: 'Reports' }} />
    </Tabs>
  );
}
