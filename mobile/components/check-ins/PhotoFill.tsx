import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { RetriedImage } from '@/components/ui/retried-image';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { type PhotoSize, usePhotoSource } from '@/lib/hooks/check-ins/usePhotoSource';

/** Decorative: fills its parent. The icon stays underneath, so it shows until the photo has loaded. */
export function PhotoFill({ checkIn, size }: { checkIn: ShownCheckIn; size: PhotoSize }): ReactElement {
  const source = usePhotoSource(checkIn, size);
  return (
    <View className="absolute inset-0 items-center justify-center bg-muted">
      <Icon as={ImageIcon} tone="muted" size={24} />
      <RetriedImage source={source} recyclingKey={checkIn.id} />
    </View>
  );
}
