import { hash } from 'node:crypto';
import { CONTACT_SALT, type ContactMatch } from '@fitness/core';
import type { Person } from './person';

/** What the app sends for a number in E.164 form. */
export const hashOfNumber = (number: string): string => hash('sha256', number + CONTACT_SALT);

export async function findContacts(
  person: Person,
  ownNumber: string,
  ...contacts: string[]
): Promise<ContactMatch[]> {
  const body = { phoneHash: hashOfNumber(ownNumber), contactHashes: contacts.map(hashOfNumber) };
  return (await person.call('matchContacts', { body })).matches;
}
