import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import Users from 'lucide-react-native/icons/users';
import { tabOptions } from '@/components/shell/tab-options';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { usePalette } from '@/lib/theme';
import { useSession } from '@/stores/session';

const MAX_BADGE_COUNT = 99;

export function badgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** The badge counts unread messages and the skip requests that wait for my decision. */
export function usePartnersTabOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const myId = useSession((state) => state.session?.userId);
  const partners = useRouteQuery('listPartners', {}).data?.partners ?? [];
  const pending =
    useRouteQuery('listSkipRequests', { query: { status: 'pending' } }).data?.skipRequests ?? [];
  const waiting =
    partners.reduce((sum, { unread }) => sum + unread, 0) +
    pending.filter(({ partnerId }) => partnerId === myId).length;

  const options = tabOptions('Partners', Users);
  if (waiting === 0) return options;
  return {
    ...options,
    tabBarAccessibilityLabel: `Partners, ${badgeCount(waiting)} waiting`,
    tabBarBadge: badgeCount(waiting),
    tabBarBadgeStyle: { backgroundColor: palette.primary, color: palette.primaryForeground },
  };
}
