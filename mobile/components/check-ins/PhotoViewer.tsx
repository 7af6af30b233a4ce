import { formatDate } from '@fitness/core';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import type { ShownCheckIn } from '@/lib/hooks/useCheckInsOn';
import { usePhotoSource } from '@/lib/hooks/usePhotoSource';

interface PhotoViewerProps {
  checkIn: ShownCheckIn;
  onClose: () => void;
}

export function PhotoViewer({ checkIn, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const thumbnail = usePhotoSource(checkIn, 'thumbnail');
  const full = usePhotoSource(checkIn, 'full');
  return (
    <Overlay open onClose={onClose} label="Check-in photo" className="bg-scrim">
      <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
        <View className="flex-1">
          <Text tone="onPrimary" numberOfLines={2} className="font-semibold">
            {checkIn.placeName}
          </Text>
          <Text variant="muted" tone="onPrimary">
            {formatDate(checkIn.date)}, {checkIn.localTime}
          </Text>
        </View>
        <IconButton icon={X} label="Close" tone="onPrimary" size={24} onPress={onClose} />
      </View>
      <View className="flex-1" style={{ marginBottom: insets.bottom }}>
        {/* The thumbnail is cached, so it shows at once, and offline. */}
        <Image
          source={thumbnail}
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <Image
          source={full}
          accessibilityLabel={`Photo at ${checkIn.placeName}`}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Overlay>
  );
}
