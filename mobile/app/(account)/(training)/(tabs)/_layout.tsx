import { BottomTabBar, type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OutboxBar } from '@/components/outbox/OutboxBar';
import { SettingsPanel } from '@/components/settings/SettingsPanel';
import { TabHeader } from '@/components/shell/TabHeader';
import { Icon } from '@/components/ui/icon';
import { useResumeInvite } from '@/lib/hooks/invites/useResumeInvite';
import { useTabBarOptions } from '@/lib/hooks/navigation/useTabBarOptions';
import { usePartnersBadge } from '@/lib/hooks/partners/usePartnersBadge';

// Home is not the first tab, but it is where the app opens and where Back leads.
export const unstable_settings = { anchor: 'index' };

function tabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon as={icon} size={24} tone={focused ? 'primary' : 'muted'} strokeWidth={focused ? 2.5 : 1.75} />
    ),
  };
}

export default function TabsLayout(): ReactElement {
  const tabBarOptions = useTabBarOptions();
  const partnersBadge = usePartnersBadge();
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
        <Tabs.Screen name="partners" options={{ ...tabOptions('Partners', Users), ...partnersBadge }} />
        <Tabs.Screen name="index" options={tabOptions('Home', House)} />
        <Tabs.Screen name="calendar" options={tabOptions('Calendar', CalendarDays)} />
        <Tabs.Screen name="rewards" options={tabOptions('Rewards', Gift)} />
      </Tabs>
      <SettingsPanel />
    </View>
  );
}
