import type { FlashListProps, FlashListRef, ViewToken } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { ShownMessage } from '@/lib/chat/messages';
import { latestSeqOf } from '@/lib/chat/unread';
import type { ReadMark } from './useReadMark';

/** As a share of the list's height. */
const NEAR_END = 0.1;
const FOLLOW_LATEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};
/** A post is on screen when half of it shows or, if it is very tall, when it fills half of the list. */
const ON_SCREEN = [{ itemVisiblePercentThreshold: 50 }, { viewAreaCoveragePercentThreshold: 50 }];

interface ChatScroll {
  listProps: Partial<FlashListProps<ShownMessage>>;
  isScrolledUp: boolean;
  goToEnd(): void;
}

/** Opens a chat at its first unread post and follows new ones, but never so far that an unread one is passed. */
export function useChatScroll(
  list: RefObject<FlashListRef<ShownMessage> | null>,
  messages: ShownMessage[],
  hasOlder: boolean,
  { isInFront, unread, show }: ReadMark,
): ChatScroll {
  const latestSeq = latestSeqOf(messages);
  const justWrittenId = messages.findLast(({ createdAt }) => !createdAt)?.id;
  const unreadIndex = messages.findIndex((message) => message === unread[0]);
  // With a whole page unread, where it began is not loaded, and the latest posts are the better place.
  const stopIndex = unreadIndex >= (hasOlder ? 1 : 0) ? unreadIndex : undefined;
  const [initialScrollIndex] = useState(stopIndex);
  const [isLaidOut, setLaidOut] = useState(false);
  const [isScrolledUp, setScrolledUp] = useState(false);

  function goToEnd(): void {
    show(latestSeq);
    list.current?.scrollToEnd({ animated: false });
  }

  // The list follows new messages only from near its end, and my own may be written from far above.
  const followMine = useEffectEvent(() => isLaidOut && goToEnd());
  useEffect(() => {
    if (justWrittenId) followMine();
  }, [justWrittenId]);

  // The list goes to its end in the next frame. This comes after it, in the same frame.
  const stopAtUnread = useEffectEvent(() => {
    if (!isLaidOut || isScrolledUp || stopIndex === undefined) return;
    requestAnimationFrame(() => void list.current?.scrollToIndex({ index: stopIndex, animated: false }));
  });
  useEffect(() => stopAtUnread(), [latestSeq]);

  // The list reports only when other rows come into view.
  useEffect(() => {
    if (isLaidOut && isInFront) list.current?.recomputeViewableItems();
  }, [list, isLaidOut, isInFront, latestSeq]);

  function onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ShownMessage>[] }): void {
    // A row may have gone in the moment before it is reported.
    show(latestSeqOf(viewableItems.flatMap(({ item }) => item ?? [])));
  }

  return {
    isScrolledUp,
    goToEnd,
    listProps: {
      initialScrollIndex,
      maintainVisibleContentPosition: FOLLOW_LATEST,
      viewabilityConfigCallbackPairs: ON_SCREEN.map((viewabilityConfig) => ({
        viewabilityConfig,
        onViewableItemsChanged,
      })),
      onLoad: () => setLaidOut(true),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        setScrolledUp(contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + NEAR_END));
      },
    },
  };
}
