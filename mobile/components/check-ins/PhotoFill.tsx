import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { type PhotoSize, usePhotoSource } from '@/lib/hooks/check-ins/usePhotoSource';
import { isOnline, useConnection } from '@/stores/connection';

/** Decorative: fills its parent. The icon stays underneath, so it shows until the photo has loaded. */
export function PhotoFill({ checkIn, size }: { checkIn: ShownCheckIn; size: PhotoSize }): ReactElement {
  const source = usePhotoSource(checkIn, size);
  const [failed, setFailed] = useState(false);
  const online = useConnection(isOnline);
  return (
    <View className="absolute inset-0 items-center justify-center bg-muted">
      <Icon as={ImageIcon} tone="muted" size={24} />
      {/* The key makes a photo that failed load again once the connection is back. */}
      <Image
        key={String(failed && online)}
        onError={() => setFailed(true)}
        source={source}
        accessibilityLabel=""
        recyclingKey={checkIn.id}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
