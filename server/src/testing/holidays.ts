import { randomUUID } from 'node:crypto';
import type { Person } from './person';

/** Returns the params that name the new holiday. */
export async function bookHoliday(person: Person, start: string, end = start): Promise<{ id: string }> {
  const id = randomUUID();
  await person.call('bookHoliday', { body: { id, start, end } });
  return { id };
}
