import { useGroups } from '@/lib/hooks/groups/queries';
import { useHasPartner } from './queries';

/** A partner, or a member of a group, whom the skip screen offers to ask to become one. */
export function useHasSomeoneToAsk(): boolean {
  const groups = useGroups().data?.groups ?? [];
  return useHasPartner() || groups.some(({ members }) => members.length > 1);
}
