import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SettingsPanel } from '@/components/settings/SettingsPanel';
import { OutboxBar } from '@/components/outbox/OutboxBar';
import { useResumeInvite } from '@/components/invites/useResumeInvite';
import { usePartnersTabOptions } from '@/components/partners/usePartnersTabOptions';
import { tabOptions, useTabBarOptions } from '@/components/shell/tab-options';
import { TabHeader } from '@/components/shell/TabHeader';

// Home is not the first tab, but it is where the app opens and where Back leads.
export const unstable_settings = { anchor: 'index' };

export default function TabsLayout(): ReactElement {
  const tabBarOptions = useTabBarOptions();
  const partnersOptions = usePartnersTabOptions();
  useResumeInvite();
  return (
    <View className="flex-1">
      <TabHeader />
      <Tabs
        initialRouteName="index"
        backBehavior="initialRoute"
        screenOptions={tabBarOptions}
        tabBar={(props) => (
          <>
            <OutboxBar />
            <BottomTabBar {...props} />
          </>
        )}
      >
        <Tabs.Screen name="progress" options={tabOptions('Progress', Award)} />
        <Tabs.Screen name="partners" options={partnersOptions} />
        <Tabs.Screen name="index" options={tabOptions('Home', House)} />
        <Tabs.Screen name="calendar" options={tabOptions('Calendar', CalendarDays)} />
        <Tabs.Screen name="rewards" options={tabOptions('Rewards', Gift)} />
      </Tabs>
      <SettingsPanel />
    </View>
  );
}
