import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function useRewardOffers(): ApiQuery<'listOffers'> {
  return useApiQuery('listOffers', {});
}
