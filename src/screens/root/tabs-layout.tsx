import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '../../components/navigation/tab-bar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
