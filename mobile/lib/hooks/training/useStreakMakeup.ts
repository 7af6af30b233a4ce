import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { describeMakeup } from '@/lib/wording/streak-makeup';

/** What my streak or a partner's is made of, once the server's answer agrees with the `streak` on the screen. */
export function useStreakMakeup(userId: string, streak: number): string | undefined {
  const { data } = useApiQuery('getStreakMakeup', { params: { userId } }, { enabled: streak > 0 });
  const weeks = Object.values(data ?? {}).reduce((sum, each) => sum + each, 0);
  return data && streak > 0 && weeks === streak ? describeMakeup(streak, data) : undefined;
}
