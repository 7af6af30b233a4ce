import { useRouteQuery } from '@/lib/hooks/useRoute';

/** False until the list of partners is known. */
export function useIsSolo(): boolean {
  return useRouteQuery('listPartners', {}).data?.partners.length === 0;
}
