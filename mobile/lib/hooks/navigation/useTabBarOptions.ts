import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/lib/theme';

const TAB_BAR_HEIGHT = 56;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.primaryText,
    tabBarInactiveTintColor: palette.mutedForeground,
    // Five labels share one row of fixed height. iOS does the same, and enlarges one on a long press.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
  };
}
