import type { MaterialTopTabNavigationOptions } from 'expo-router/js-top-tabs';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/lib/theme';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';

/** The `screenOptions` of underlined tabs beneath a header. */
export function useTopTabOptions(): MaterialTopTabNavigationOptions {
  const palette = usePalette();
  return {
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
}
