import { useIsFocused } from 'expo-router';
import { type MaterialTopTabNavigationOptions, TopTabs } from 'expo-router/js-top-tabs';
import { type ReactElement, useEffect } from 'react';
import { usePalette } from '@/lib/theme';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { keepToastsBelowTabs } from '@/stores/toasts';
import { Text } from './text';

interface UnderlinedTabsProps {
  /** Leaves only the open tab, with no bar and no swiping. */
  locked?: boolean;
  /** Titles by the names of their route files. */
  tabs: Record<string, string>;
}

/** A layout's tabs, beneath its header. */
export function UnderlinedTabs({ locked = false, tabs }: UnderlinedTabsProps): ReactElement {
  const palette = usePalette();
  const isBarShown = useIsFocused() && !locked;
  useEffect(() => (isBarShown ? keepToastsBelowTabs() : undefined), [isBarShown]);

  const options: MaterialTopTabNavigationOptions = {
    swipeEnabled: !locked,
    lazy: true,
    tabBarPressColor: palette.primarySoft,
    tabBarPressOpacity: 0.6,
    tabBarLabel: ({ focused, children }) => (
      <Text
        variant="label"
        tone={focused ? 'primary' : 'muted'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        className="font-semibold"
      >
        {children}
      </Text>
    ),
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
        <TopTabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </TopTabs>
  );
}
