import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function useBlocked(): ApiQuery<'listBlocked'> {
  return useApiQuery('listBlocked', {});
}

export function usePastCompanions(): ApiQuery<'listPastCompanions'> {
  return useApiQuery('listPastCompanions', {});
}

export function useIsBlocked(userId: string): boolean {
  return useBlocked().data?.blocked.some((person) => person.userId === userId) ?? false;
}
