import { DarkTheme, DefaultTheme } from 'expo-router';
import { NAVIGATOR_FONTS } from './fonts';
import { usePalette } from './palette';
import { useIsDark } from './scheme';

/** Gives the navigators' own surfaces and labels the app's colours and font. */
export function useRouterTheme(): typeof DefaultTheme {
  const palette = usePalette();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      primary: palette.primaryText,
      background: palette.background,
      card: palette.background,
      text: palette.foreground,
      border: palette.border,
      notification: palette.destructive,
    },
    fonts: NAVIGATOR_FONTS,
  };
}
