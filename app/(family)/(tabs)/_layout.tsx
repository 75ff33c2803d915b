import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/ui/tab-bar';

const TabsLayout = () => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tabs.Screen name="index" />
    <Tabs.Screen name="archive" />
    <Tabs.Screen name="settings" />
  </Tabs>
);

export default TabsLayout;
