import type { Person } from '@fitness/core';
import { useBlocked } from '@/lib/hooks/safety/queries';
import { useMyId } from '@/stores/login';
import { useGroups } from './queries';

/** The other members of my groups whom I have not blocked, each once. */
export function useFellowMembers(): (Person & { groupName: string })[] {
  const myId = useMyId();
  const groups = useGroups().data?.groups ?? [];
  const blocked = useBlocked().data?.blocked ?? [];
  const fellows = groups
    .flatMap(({ name, members }) => members.map((member) => ({ ...member, groupName: name })))
    .filter(({ userId }) => userId !== myId && !blocked.some((person) => person.userId === userId));
  return [...new Map(fellows.map((fellow) => [fellow.userId, fellow])).values()];
}
