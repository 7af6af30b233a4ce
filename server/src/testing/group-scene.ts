import type { MovableClock } from './clock';
import { type TestGroup, formGroup, usersIn } from './groups';
import type { Person } from './person';
import type { TestServer } from './server';
import { MONDAY_NOON, serverForTest } from './vitest';

interface Scene {
  server: TestServer<MovableClock>;
  clock: MovableClock;
  group: TestGroup;
}

/** A server for the running test, with a group of these people. The first one owns it. */
export async function groupIn<Name extends string>(
  zones: Record<Name, string>,
  startAt = MONDAY_NOON,
): Promise<Scene & Record<Name, Person>> {
  const server = await serverForTest();
  server.clock.set(startAt);
  const people = await usersIn(server, zones);
  const group = await formGroup(...(Object.values(people) as [Person, ...Person[]]));
  return { server, clock: server.clock, group, ...people };
}
