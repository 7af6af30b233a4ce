import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function useMedals(): ApiQuery<'listMedals'> {
  return useApiQuery('listMedals', {});
}

export function useChallenge(): ApiQuery<'getChallenge'> {
  return useApiQuery('getChallenge', {});
}
