import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function useContactMatching(): ApiQuery<'getContactMatching'> {
  return useApiQuery('getContactMatching', {});
}
