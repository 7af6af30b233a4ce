import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { usePhotoSource } from '@/lib/hooks/check-ins/usePhotoSource';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { checkInDateAndTime, usualDetails, visitLabel } from '@/lib/wording/check-ins';
import { useMyId } from '@/stores/login';
import { CheckInBadges } from './CheckInBadges';
import { CheckInMenu } from './CheckInMenu';
import { RemovePhotoButton } from './RemovePhotoButton';

interface PhotoViewerProps {
  checkIn: ShownCheckIn;
  author?: string;
  onClose: () => void;
  /** Goes beneath the photo. */
  children?: ReactNode;
}

export function PhotoViewer({ checkIn, author, onClose, children }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const thumbnail = usePhotoSource(checkIn, 'thumbnail');
  const full = usePhotoSource(checkIn, 'full');
  const isMine = useMyId() === checkIn.userId;
  const details =
    checkIn.outbox === 'unsent'
      ? ''
      : [visitLabel(checkIn), ...usualDetails(checkIn)].filter(Boolean).join(' · ');
  return (
    <Overlay open onClose={onClose} label="Check-in photo" className="bg-scrim">
      <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
        <View className="flex-1">
          {author ? (
            <Text
              variant="heading"
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              tone="onPrimary"
              numberOfLines={2}
            >
              {author}
            </Text>
          ) : null}
          <Text
            tone="onPrimary"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            numberOfLines={2}
            className="font-semibold"
          >
            {checkIn.placeName}
          </Text>
          <Text variant="muted" tone="onPrimary">
            {checkInDateAndTime(checkIn)}
          </Text>
        </View>
        {isMine && !checkIn.outbox && <RemovePhotoButton checkInId={checkIn.id} />}
        <CheckInMenu checkIn={checkIn} tone="onPrimary" />
        <IconButton icon={X} label="Close" tone="onPrimary" size={24} onPress={onClose} />
      </View>
      <View key={checkIn.id} className="flex-1 items-center justify-center">
        {/* Narrow, so that the photo covers it. */}
        <Text
          aria-hidden
          variant="muted"
          tone="onPrimary"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          className="w-32 text-center"
        >
          {full ? 'The photo has not loaded yet.' : 'No photo'}
        </Text>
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
      <View style={{ marginBottom: insets.bottom }}>
        <View className={children ? 'gap-2 px-4 pt-3' : 'gap-2 p-4'}>
          {checkIn.caption ? (
            <ScrollView tabIndex={0} className="max-h-28">
              <LinkedText tone="onPrimary">{checkIn.caption}</LinkedText>
            </ScrollView>
          ) : null}
          {details ? (
            <Text variant="muted" tone="onPrimary" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {details}
            </Text>
          ) : null}
          <CheckInBadges checkIn={checkIn} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}
