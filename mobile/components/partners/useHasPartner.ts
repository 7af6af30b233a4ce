import { useRouteQuery } from '@/lib/hooks/useRoute';

/** Undefined until the list of partners is known. */
export function useHasPartner(): boolean | undefined {
  const { data } = useRouteQuery('listPartners', {});
  return data && data.partners.length > 0;
}
