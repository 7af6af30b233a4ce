import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useGroups } from '@/lib/hooks/groups/queries';
import { usePendingSkips } from '@/lib/hooks/skips/useSkipRequests';
import { usePalette } from '@/lib/theme';
import { badgeCount } from '@/lib/wording/measures';
import { usePartnerRequests, usePartners } from './queries';

// By default it covers half of the icon, and a longer number covers more.
const BESIDE_ICON = { start: 25, end: 'auto', fontSize: 11 } as const;
const BADGE_PADDING = 11;
const DIGIT_WIDTH = 7;

/** The tab’s badge counts unread messages and the skip and partner requests that wait for my decision. */
export function usePartnersBadge(): BottomTabNavigationOptions {
  const palette = usePalette();
  const partners = usePartners().data?.partners ?? [];
  const groups = useGroups().data?.groups ?? [];
  const { received } = usePendingSkips();
  const askers = usePartnerRequests().data?.received ?? [];
  // A new skip request is an unread message too, and must not count twice.
  const waiting = partners.reduce(
    (sum, { userId, unread }) =>
      sum + Math.max(unread, received.filter((request) => request.userId === userId).length),
    groups.reduce((sum, { unread }) => sum + unread, askers.length),
  );

  if (waiting === 0) return {};
  const count = badgeCount(waiting);
  return {
    tabBarAccessibilityLabel: `Partners, ${count} waiting`,
    tabBarBadge: count,
    tabBarBadgeStyle: {
      backgroundColor: palette.primary,
      color: palette.primaryForeground,
      ...BESIDE_ICON,
      // Left to itself it is no wider than the icon, and cuts its number short.
      minWidth: BADGE_PADDING + DIGIT_WIDTH * count.length,
    },
  };
}
