import { useApiQuery } from '@/lib/hooks/api/useApiQuery';

/** Undefined until both lists are known. */
export function useHasChats(): boolean | undefined {
  const pairs = useApiQuery('listPartners', {}).data;
  const groups = useApiQuery('listGroups', {}).data?.groups;
  return pairs && groups && pairs.partners.length + pairs.closedChats.length + groups.length > 0;
}
