import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function useGroups(): ApiQuery<'listGroups'> {
  return useApiQuery('listGroups', {});
}

export function useGroup(id: string): ApiQuery<'getGroup'> {
  return useApiQuery('getGroup', { params: { id } });
}
