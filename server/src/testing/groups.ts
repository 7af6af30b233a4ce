import { randomUUID } from 'node:crypto';
import type { Leaderboard, RouteResponse } from '@fitness/core';
import type { MovableClock } from './clock';
import { type Host, Person } from './person';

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

/** Each row as "rank name check-ins", with a dash for no rank. */
export async function standingsOf(viewer: Person, group: TestGroup, week?: string): Promise<string[]> {
  const { rows } = await leaderboardOf(viewer, group, week);
  return rows.map(({ rank, displayName, checkIns }) => `${rank ?? '-'} ${displayName} ${checkIns}`);
}

export async function inviteTo(member: Person, { id }: TestGroup): Promise<{ token: string }> {
  return { token: (await member.call('createInvite', { body: { groupId: id } })).token };
}

/** People with the usual routine, by name, each in the zone given. */
export async function usersIn<Name extends string>(
  server: Host,
  zones: Record<Name, string>,
): Promise<Record<Name, Person>> {
  const people = Object.entries<string>(zones).map(async ([displayName, timezone]) => {
    const person = await Person.signIn(server, { displayName, timezone });
    await person.saveRoutine();
    return [displayName, person];
  });
  return Object.fromEntries(await Promise.all(people)) as Record<Name, Person>;
}

/** Moves the clock to each instant in turn, and checks in. */
export async function trainAt(clock: MovableClock, person: Person, ...instants: string[]): Promise<void> {
  for (const instant of instants) {
    clock.set(instant);
    await person.checkIn();
  }
}
