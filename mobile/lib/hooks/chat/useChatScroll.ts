import type { FlashListProps, FlashListRef, ViewToken } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ShownMessage } from '@/lib/chat/messages';
import { latestSeqOf } from '@/lib/chat/unread';
import type { ReadMark } from './useReadMark';

const NEAR_END_POINTS = 24;
/** FlashList can follow new rows by itself, but not stop at an unread one. */
const FROM_THE_END = { startRenderingFromBottom: true };
/** A message is on screen when half of it shows or, if it is very tall, when it fills half of the list. */
const ON_SCREEN = [{ itemVisiblePercentThreshold: 50 }, { viewAreaCoveragePercentThreshold: 50 }];

interface ChatScroll {
  listProps: Partial<FlashListProps<ShownMessage>>;
  isScrolledUp: boolean;
  goToEnd(): void;
}

/** Opens a chat at its first unread message and follows new ones, but never so far that an unread one is passed. */
export function useChatScroll(
  list: RefObject<FlashListRef<ShownMessage> | null>,
  messages: ShownMessage[],
  hasOlder: boolean,
  { canBeSeen, unread, show }: ReadMark,
): ChatScroll {
  const latestSeq = latestSeqOf(messages);
  const justWrittenId = messages.findLast(({ createdAt }) => !createdAt)?.id;
  const unreadIndex = messages.findIndex((message) => message === unread[0]);
  // With a whole page unread, where it began is not loaded, and the latest messages are the better place.
  const stopIndex = unreadIndex >= (hasOlder ? 1 : 0) ? unreadIndex : undefined;
  const [initialScrollIndex] = useState(stopIndex);
  const [isLaidOut, setLaidOut] = useState(false);
  const [isScrolledUp, setScrolledUp] = useState(false);
  const lastOffset = useRef(0);
  const stopOffset = useRef(Infinity);

  function follow(): void {
    const view = list.current;
    if (!view || !isLaidOut || isScrolledUp) return;
    const end = view.getChildContainerDimensions().height - view.getWindowSize().height;
    const stop = stopIndex === undefined ? undefined : view.getLayout(stopIndex);
    if (end <= 0) {
      // A chat too short to scroll sends no event to correct the offset that FlashList guessed on opening.
      void view.scrollToIndex({ index: 0, animated: false });
    } else if (stop && stop.y < end - NEAR_END_POINTS) {
      // One card that is taller than a small phone's list must not stop it following.
      setScrolledUp(stopIndex !== messages.length - 1);
      stopOffset.current = stop.y;
      view.scrollToOffset({ offset: stop.y, animated: false });
    } else {
      view.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  function goToEnd(): void {
    show(latestSeq);
    setScrolledUp(false);
    list.current?.scrollToEnd({ animated: false });
  }

  const onLaidOut = useEffectEvent(follow);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- where it stops is measured from the drawn list
  useEffect(() => onLaidOut(), [isLaidOut]);

  const onWritten = useEffectEvent(() => isLaidOut && goToEnd());
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the new row must be drawn before it is scrolled to
    if (justWrittenId) onWritten();
  }, [justWrittenId]);

  // The list reports only when other rows come into view.
  useEffect(() => {
    if (isLaidOut && canBeSeen) list.current?.recomputeViewableItems();
  }, [list, isLaidOut, canBeSeen, latestSeq]);

  function onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ShownMessage>[] }): void {
    // A row may have gone in the moment before it is reported.
    show(latestSeqOf(viewableItems.flatMap(({ item }) => item ?? [])));
  }

  return {
    isScrolledUp,
    goToEnd,
    listProps: {
      initialScrollIndex,
      maintainVisibleContentPosition: FROM_THE_END,
      viewabilityConfigCallbackPairs: ON_SCREEN.map((viewabilityConfig) => ({
        viewabilityConfig,
        onViewableItemsChanged,
      })),
      onLoad: () => setLaidOut(true),
      onLayout: follow,
      onContentSizeChange: follow,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
        const isOwnStop = Math.abs(contentOffset.y - stopOffset.current) <= 1;
        // A new row also leaves something below, so only the user's move upwards counts as leaving the end.
        if (below <= NEAR_END_POINTS) setScrolledUp(false);
        else if (contentOffset.y < lastOffset.current && !isOwnStop) setScrolledUp(true);
        lastOffset.current = contentOffset.y;
      },
    },
  };
}
