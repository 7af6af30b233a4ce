import { randomUUID } from 'node:crypto';
import type { Leaderboard, RouteResponse } from '@fitness/core';
import type { Person } from './person';

export type TestGroup = RouteResponse<'createGroup'>;

export function join(person: Person, { code }: Pick<TestGroup, 'code'>): Promise<RouteResponse<'joinGroup'>> {
  return person.call('joinGroup', { body: { code } });
}

/** The others join in the order given. */
export async function formGroup(owner: Person, ...others: Person[]): Promise<TestGroup> {
  const group = await owner.call('createGroup', { body: { id: randomUUID(), name: 'Dawn Patrol' } });
  for (const person of others) await join(person, group);
  return group;
}

export function remove(caller: Person, { id }: TestGroup, member: Person): Promise<void> {
  return caller.call('removeGroupMember', { params: { id, userId: member.id } });
}

export function leave(member: Person, group: TestGroup): Promise<void> {
  return remove(member, group, member);
}

export function leaderboardOf(viewer: Person, { id }: TestGroup, week?: string): Promise<Leaderboard> {
  return viewer.call('getLeaderboard', { params: { id }, query: { week } });
}
