import { useIsFocused } from 'expo-router';
import { type MaterialTopTabNavigationOptions, TopTabs } from 'expo-router/js-top-tabs';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/lib/theme';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { badgeCount } from '@/lib/wording/measures';
import { keepToastsBelowTabs } from '@/stores/toasts';
import { Text } from './text';

interface UnderlinedTabsProps {
  /** Leaves only the open tab, with no bar and no swiping. */
  locked?: boolean;
  /** Titles by the names of their route files. */
  tabs: Record<string, string>;
  /** How much is new in each tab, by the same names. It shows while another tab is open. */
  unread?: Record<string, number | undefined>;
}

function TabTitle({
  title,
  focused,
  unread = 0,
}: {
  title: string;
  focused: boolean;
  unread?: number;
}): ReactElement {
  return (
    <View className="flex-row items-center">
      <Text
        variant="label"
        tone={focused ? 'primary' : 'muted'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        className="font-semibold"
      >
        {title}
      </Text>
      {unread > 0 && !focused && (
        // Out of the flow, so that the title does not move when it appears.
        <View className="absolute left-full ml-1.5 w-10 items-start">
          <View className="min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5">
            <Text variant="caption" tone="onPrimary" maxFontSizeMultiplier={1} className="font-semibold">
              {badgeCount(unread)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

/** A layout's tabs, beneath its header. */
export function UnderlinedTabs({ locked = false, tabs, unread }: UnderlinedTabsProps): ReactElement {
  const palette = usePalette();
  const isBarShown = useIsFocused() && !locked;
  useEffect(() => (isBarShown ? keepToastsBelowTabs() : undefined), [isBarShown]);

  const options: MaterialTopTabNavigationOptions = {
    swipeEnabled: !locked,
    lazy: true,
    tabBarPressColor: palette.primarySoft,
    tabBarPressOpacity: 0.6,
    tabBarIndicatorStyle: { backgroundColor: palette.primaryText, height: 2 },
    tabBarStyle: {
      backgroundColor: palette.background,
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
      boxShadow: 'none',
      elevation: 0,
      shadowOpacity: 0,
    },
  };

  return (
    <TopTabs backBehavior="none" tabBar={locked ? () => null : undefined} screenOptions={options}>
      {Object.entries(tabs).map(([name, title]) => (
        <TopTabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: unread?.[name] ? `${title}, ${badgeCount(unread[name])} new` : title,
            tabBarLabel: ({ focused }: { focused: boolean }) => (
              <TabTitle title={title} focused={focused} unread={unread?.[name]} />
            ),
          }}
        />
      ))}
    </TopTabs>
  );
}
