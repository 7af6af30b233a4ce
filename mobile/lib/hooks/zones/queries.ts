import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function useZones(): ApiQuery<'listTimezones'> {
  return useApiQuery('listTimezones', {});
}
