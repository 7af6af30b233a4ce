import { type Story, appPaths } from '@fitness/core';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '@/components/check-ins/PhotoViewer';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { usePartners } from '@/lib/hooks/partners/queries';
import { markSeen } from '@/stores/seen-stories';
import { StoryReactions } from './StoryReactions';

interface StoryViewerProps {
  stories: Story[];
  checkInId: string;
  /** Null closes it. */
  onShow: (checkInId: string | null) => void;
}

/** Steps through everyone's check-ins in the strip's order. */
export function StoryViewer({ stories, checkInId, onShow }: StoryViewerProps): ReactElement | null {
  const partners = usePartners().data?.partners;
  useEffect(() => markSeen(checkInId), [checkInId]);

  const slides = stories.flatMap(({ checkIns, displayName }) =>
    checkIns.map((checkIn) => ({ checkIn, displayName })),
  );
  const index = slides.findIndex(({ checkIn }) => checkIn.id === checkInId);
  const slide = slides[index];
  if (!slide) return null;

  const { checkIn, displayName } = slide;
  const chatId = partners?.find(({ userId }) => userId === checkIn.userId)?.chatId;
  const stepBy = (step: 1 | -1) => {
    const neighbour = slides[index + step];
    return { disabled: !neighbour, onPress: () => onShow(neighbour?.checkIn.id ?? null) };
  };

  return (
    <PhotoViewer checkIn={checkIn} author={displayName} onClose={() => onShow(null)}>
      <View className="gap-3 p-4">
        <StoryReactions card={checkIn.card} />
        <View className="flex-row items-center gap-1">
          {chatId && (
            <Button
              label="Open chat"
              icon={MessageCircle}
              className="shrink"
              onPress={() => {
                onShow(null);
                router.push(appPaths.chat(chatId));
              }}
            />
          )}
          {slides.length > 1 && (
            <>
              <IconButton
                repeatable
                icon={ChevronLeft}
                label="Previous"
                tone="onPrimary"
                size={28}
                className="ml-auto"
                {...stepBy(-1)}
              />
              <Text variant="label" tone="onPrimary" aria-live="polite">
                {index + 1} of {slides.length}
              </Text>
              <IconButton
                repeatable
                icon={ChevronRight}
                label="Next"
                tone="onPrimary"
                size={28}
                {...stepBy(1)}
              />
            </>
          )}
        </View>
      </View>
    </PhotoViewer>
  );
}
