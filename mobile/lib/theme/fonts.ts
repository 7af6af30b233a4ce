import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold_Italic } from '@expo-google-fonts/inter/800ExtraBold_Italic';
import { useFonts } from 'expo-font';
import type { DefaultTheme } from 'expo-router';

/** The keys are the family names behind the `font-*` classes in tailwind.config.js. */
const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold_Italic,
};

export const NAVIGATOR_FONTS: typeof DefaultTheme.fonts = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: 'normal' },
  bold: { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' },
  heavy: { fontFamily: 'Inter_700Bold', fontWeight: 'normal' },
};

/** If the fonts fail, the system's will do. */
export function useCanDrawText(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
