import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useCanDrawText } from '@/lib/theme/fonts';
import { useRouterTheme } from '@/lib/theme/navigation';
import { TapShield } from './single-tap';
import { ToastHost } from './toast-host';

void SplashScreen.preventAutoHideAsync();

interface AppFrameProps {
  /** The splash stays up until this is true and the fonts have loaded. */
  ready?: boolean;
  /** Sits above every screen, and pushes the screens and the toasts down. */
  strip?: ReactNode;
  children: ReactNode;
}

export function AppFrame({ ready = true, strip, children }: AppFrameProps): ReactElement | null {
  const theme = useRouterTheme();
  const [screenTop, setScreenTop] = useState(0);
  const canShow = useCanDrawText() && ready;

  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);

  if (!canShow) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <View className="flex-1 bg-muted">
          <View className="w-full max-w-phone flex-1 self-center overflow-hidden bg-background">
            {strip}
            <View className="flex-1" onLayout={({ nativeEvent }) => setScreenTop(nativeEvent.layout.y)}>
              {children}
            </View>
            <ToastHost screenTop={screenTop} />
          </View>
          <TapShield />
        </View>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
