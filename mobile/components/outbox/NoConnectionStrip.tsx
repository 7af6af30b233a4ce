import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/lib/theme';
import { isOnline, useConnection } from '@/stores/connection';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Sits above every screen. */
export function NoConnectionStrip(): ReactElement | null {
  const connection = useConnection();
  const { top } = useSafeAreaInsets();
  const palette = usePalette();
  // Screens avoid the keyboard as if they began at the window's top, so the strip gives way to it.
  const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  if (isOnline(connection) || isTyping) return null;

  return (
    // The negative margin takes back the room that the screen below keeps for the status bar.
    <View className="z-10 bg-warning" style={{ paddingTop: top, marginBottom: -top }}>
      <View accessible role="status" className="flex-row items-center justify-center gap-2 px-4 py-1.5">
        <Icon as={WifiOff} size={16} color={palette.warningForeground} />
        <Text variant="label" className="shrink text-warning-foreground">
          {connection.hasNetwork
            ? 'No answer from the server. Still trying.'
            : 'Offline. Changes will be sent later.'}
        </Text>
      </View>
    </View>
  );
}
