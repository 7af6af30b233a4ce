import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, RefreshControl, ScrollView, View } from 'react-native';
import { Reordered } from '@/components/ui/motion';
import type { Entry } from '@/lib/hooks/leaderboard/useEntries';
import { usePullToRefresh } from '@/lib/hooks/sync/usePullToRefresh';
import { usePalette } from '@/lib/theme';
import { cn } from '@/lib/utils';

/** As many as a tall phone shows. They are drawn first, and the rest in the background. */
const FIRST_ROWS = 7;
const SCROLL_REPORT_MS = 32;
/** My row's notes load after the table, and push the next row down. */
const ROOM_FOR_NOTES = 48;

interface PinningScrollViewProps {
  /** Where the row to keep in view lies in the content. */
  top: number;
  height: number;
  /** A point in the content that is scrolled into view once, as soon as it is known. */
  openingPoint: number | undefined;
  pinned: ReactNode;
  children: ReactNode;
}

/** Holds the scroll position itself, so that scrolling does not render the rows again. */
function PinningScrollView({
  top,
  height,
  openingPoint,
  pinned,
  children,
}: PinningScrollViewProps): ReactElement {
  const [scrolled, setScrolled] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const pull = usePullToRefresh();
  const palette = usePalette();
  const isAbove = top < scrolled;
  // Rounded, or the last row would stay pinned at the very end of the list.
  const isBelow = Math.floor(top + height) > Math.ceil(scrolled + viewportHeight);
  const list = useRef<ScrollView>(null);
  const hasOpened = useRef(false);

  useEffect(() => {
    if (hasOpened.current || openingPoint === undefined || viewportHeight === Infinity) return;
    hasOpened.current = true;
    list.current?.scrollTo({ y: Math.max(0, openingPoint - viewportHeight), animated: false });
  }, [openingPoint, viewportHeight]);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <ScrollView
        ref={list}
        scrollEventThrottle={SCROLL_REPORT_MS}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y)}
        refreshControl={
          <RefreshControl {...pull} tintColor={palette.primaryText} colors={[palette.primary]} />
        }
        contentContainerClassName="pb-4"
      >
        {children}
      </ScrollView>
      {pinned && (isAbove || isBelow) && (
        <View
          testID="pinned-row"
          className={cn(
            'absolute inset-x-0 border-primary-text',
            isAbove ? 'top-0 border-b' : 'bottom-0 border-t',
          )}
        >
          {pinned}
        </View>
      )}
    </View>
  );
}

interface RankedListProps {
  entries: Entry[];
  /** Starts far enough down to show my row and the one on either side. */
  opensOnRivals: boolean;
  header: ReactNode;
  footer: ReactNode;
  renderRow: (entry: Entry, isPinned: boolean) => ReactNode;
}

/** Rows slide to their new places, and mine sticks to whichever edge it would leave by. */
export function RankedList({
  entries,
  opensOnRivals,
  header,
  footer,
  renderRow,
}: RankedListProps): ReactElement {
  // Positions are added up from heights, since browsers report a layout only when its size changes.
  const [heights, setHeights] = useState<Record<string, number>>({});
  const measure = (key: string, { nativeEvent }: LayoutChangeEvent): void =>
    setHeights((known) => ({ ...known, [key]: nativeEvent.layout.height }));
  const heightOf = (key = ''): number => heights[key] ?? 0;
  const myPosition = entries.findIndex(({ isMine }) => isMine);
  const mine = entries[myPosition];
  const topOf = (position: number): number =>
    entries.slice(0, position).reduce((sum, { key }) => sum + heightOf(key), heightOf('header'));
  const top = topOf(myPosition);
  const isMeasured = ['header', ...entries.map(({ key }) => key)].every((key) => heightOf(key) > 0);
  const belowRival = top + heightOf(mine?.key) + heightOf(entries[myPosition + 1]?.key) + ROOM_FOR_NOTES;
  const rowCount = useDeferredValue(Infinity, FIRST_ROWS);
  // Kept, so that measuring the rows does not render them again.
  const rows = useMemo(() => entries.map((entry) => renderRow(entry, false)), [entries, renderRow]);

  return (
    <PinningScrollView
      top={top}
      height={heightOf(mine?.key)}
      openingPoint={opensOnRivals && mine && isMeasured ? belowRival : undefined}
      pinned={mine && renderRow(mine, true)}
    >
      <View onLayout={(event) => measure('header', event)}>{header}</View>
      <View testID="table">
        {entries.slice(0, rowCount).map(({ key }, position) => (
          <Reordered
            key={key}
            position={position}
            top={topOf(position)}
            onLayout={(event) => measure(key, event)}
          >
            {rows[position]}
          </Reordered>
        ))}
      </View>
      {footer}
    </PinningScrollView>
  );
}
