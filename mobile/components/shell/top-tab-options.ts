import type { MaterialTopTabNavigationOptions } from 'expo-router/js-top-tabs';
import { usePalette } from '@/lib/theme';

/** The `screenOptions` of underlined tabs beneath a header. */
export function useTopTabOptions(): MaterialTopTabNavigationOptions {
  const palette = usePalette();
  return {
    lazy: true,
    tabBarActiveTintColor: palette.primaryText,
    tabBarInactiveTintColor: palette.mutedForeground,
    tabBarPressColor: palette.primarySoft,
    tabBarPressOpacity: 0.6,
    tabBarLabelStyle: { fontFamily: 'Inter_600SemiBold', fontSize: 14 },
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
}
