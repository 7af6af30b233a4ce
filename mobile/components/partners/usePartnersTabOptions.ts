import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import Users from 'lucide-react-native/icons/users';
import { tabOptions } from '@/components/shell/tab-options';
import { usePendingSkips } from '@/components/skips/useSkipRequests';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { usePalette } from '@/lib/theme';

const MAX_BADGE_COUNT = 99;
// The default position covers half of the icon.
const BADGE_END_OFFSET = -10;

export function badgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** The badge counts unread messages and the skip and partner requests that wait for my decision. */
export function usePartnersTabOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const partners = useRouteQuery('listPartners', {}).data?.partners ?? [];
  const groups = useRouteQuery('listGroups', {}).data?.groups ?? [];
  const { received } = usePendingSkips();
  const askers = useRouteQuery('listPartnerRequests', {}).data?.received ?? [];
  // A new skip request is an unread message too, and must not count twice.
  const waiting = partners.reduce(
    (sum, { userId, unread }) =>
      sum + Math.max(unread, received.filter((request) => request.userId === userId).length),
    groups.reduce((sum, { unread }) => sum + unread, askers.length),
  );

  const options = tabOptions('Partners', Users);
  if (waiting === 0) return options;
  return {
    ...options,
    tabBarAccessibilityLabel: `Partners, ${badgeCount(waiting)} waiting`,
    tabBarBadge: badgeCount(waiting),
    tabBarBadgeStyle: {
      backgroundColor: palette.primary,
      color: palette.primaryForeground,
      end: BADGE_END_OFFSET,
    },
  };
}
