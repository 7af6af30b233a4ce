import type { DateString } from '@fitness/core';
import type { Person, TestServer } from '../../server/src/testing';
import type { TickingClock } from './clock';

type Server = TestServer<TickingClock>;

/** The day on which a test's clock starts. */
export const FIRST_MONDAY = '2027-01-04';

/** Trains on Monday, Wednesday and Friday, anywhere. */
export async function signUpWithoutPlace(server: Server, displayName: string): Promise<Person> {
  const person = await server.signIn({ displayName });
  await person.saveRoutine();
  return person;
}

/** Trains on the same days, at one saved place. */
export async function signUpWithRoutine(server: Server, displayName = 'Maya Okafor'): Promise<Person> {
  const person = await signUpWithoutPlace(server, displayName);
  await person.savePlace();
  return person;
}

/** Moves the server's clock to 18:30 UTC on a date. */
export function goToDay(server: Server, date: DateString): void {
  server.clock.set(`${date}T18:30:00Z`);
}

export async function trainOn(server: Server, person: Person, dates: DateString[]): Promise<void> {
  for (const date of dates) {
    goToDay(server, date);
    await person.checkIn();
  }
}
