import { randomUUID } from 'node:crypto';
import type { Person, TestServer } from '../../server/src/testing';
import { pair } from '../../server/src/testing/partners';
import type { Habits } from './cast';
import { inTurn } from './chance';

export interface Role extends Habits {
  email: string;
  displayName: string;
  timezone: string;
}

export interface Member extends Role {
  person: Person;
}

export interface Chat {
  chatId: string;
  members: Member[];
}

export interface DemoGroup extends Chat {
  partnerships: Chat[];
}

export interface GroupPlan {
  name: string;
  roles: Role[];
  /** Pairs of indexes into `roles`. Everyone needs a partner, to ask for skips. */
  partners: [number, number][];
}

async function signUp(server: TestServer, role: Role): Promise<Member> {
  const { email, displayName, timezone, trainingDays } = role;
  const person = await server.signIn({ email, displayName, timezone });
  await person.saveRoutine({
    trainingDays,
    sessionsPerWeek: trainingDays.length,
    reminderTime: role.trainsAt,
  });
  await person.savePlace({ name: role.place });
  return { ...role, person };
}

/** Signs everyone up, pairs them and puts them in one group, which the first of them owns. */
export async function startGroup(
  server: TestServer,
  { name, roles, partners }: GroupPlan,
): Promise<DemoGroup> {
  const members: Member[] = [];
  for (const role of roles) members.push(await signUp(server, role));

  const partnerships: Chat[] = [];
  for (const [first, second] of partners) {
    const [inviter, invited] = [inTurn(members, first), inTurn(members, second)];
    partnerships.push({ chatId: await pair(inviter.person, invited.person), members: [inviter, invited] });
  }

  const owner = inTurn(members, 0).person;
  const { code, chatId } = await owner.call('createGroup', { body: { id: randomUUID(), name } });
  for (const { person } of members.slice(1)) await person.call('joinGroup', { body: { code } });
  return { chatId, members, partnerships };
}

export function othersIn({ members }: Chat, member: Member): Member[] {
  return members.filter((other) => other !== member);
}

export function partnersOf({ partnerships }: DemoGroup, member: Member): Member[] {
  return partnerships
    .filter(({ members }) => members.includes(member))
    .flatMap((chat) => othersIn(chat, member));
}
