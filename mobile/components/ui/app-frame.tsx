import { PortalHost } from '@rn-primitives/portal';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from '@/lib/theme/fonts';
import { useRouterTheme } from '@/lib/theme/navigation';
import { ToastHost } from './toast-host';

void SplashScreen.preventAutoHideAsync();

interface AppFrameProps {
  /** The splash stays up until this is true and the fonts have loaded. */
  ready?: boolean;
  children: ReactNode;
}

export function AppFrame({ ready = true, children }: AppFrameProps): ReactElement | null {
  const theme = useRouterTheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const canShow = ready && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);

  if (!canShow) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="auto" />
          <View className="flex-1 bg-muted">
            <View className="w-full max-w-phone flex-1 self-center overflow-hidden bg-background">
              {children}
              <PortalHost />
              <ToastHost />
            </View>
          </View>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
