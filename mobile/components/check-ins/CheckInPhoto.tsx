import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import type { PhotoSize } from '@/lib/hooks/check-ins/usePhotoSource';
import { cn } from '@/lib/utils';
import { PhotoFill } from './PhotoFill';
import { PhotoViewer } from './PhotoViewer';

const FRAME_CLASS = 'items-center justify-center gap-1 overflow-hidden rounded-md bg-muted';

interface CheckInPhotoProps {
  checkIn: ShownCheckIn;
  size: PhotoSize;
  /** Gives it a width and a height. */
  className: string;
  onLongPress?: () => void;
}

/** Opens full screen when tapped. */
export function CheckInPhoto({ checkIn, size, className, onLongPress }: CheckInPhotoProps): ReactElement {
  const [enlarged, setEnlarged] = useState(false);

  if (!checkIn.photoKey && !checkIn.outbox) {
    return (
      <View className={cn(FRAME_CLASS, className)}>
        <Icon as={ImageOff} tone="muted" size={24} />
        <Text variant="caption" className="px-2 text-center">
          Photo removed
        </Text>
      </View>
    );
  }
  return (
    <>
      <SingleTap
        role="button"
        aria-label={`Open the photo taken at ${checkIn.localTime}`}
        onPress={() => setEnlarged(true)}
        onLongPress={onLongPress}
        className={cn(FRAME_CLASS, 'active:opacity-80', className)}
      >
        <PhotoFill checkIn={checkIn} size={size} />
      </SingleTap>
      {enlarged && <PhotoViewer checkIn={checkIn} onClose={() => setEnlarged(false)} />}
    </>
  );
}
