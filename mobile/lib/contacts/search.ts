import { CONTACT_SALT, LIMITS, type Person } from '@fitness/core';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { callApi } from '@/lib/api/client';
import { type OwnNumber, e164Of } from './numbers';

interface FoundContact extends Person {
  /** Their name in the address book. It never leaves the phone. */
  savedAs: string;
}

export interface ContactSearch {
  found: FoundContact[];
  searched: number;
  /** Numbers past the server's limit. */
  leftOut: number;
  /** On iOS the user may share only some contacts. */
  isLimited: boolean;
}

function hashOf(e164: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, e164 + CONTACT_SALT);
}

async function readNamesByNumber({ region }: OwnNumber): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const contact of await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES])) {
    for (const { number } of contact.phones ?? []) {
      const e164 = number && e164Of(number, region);
      if (e164 && !names.has(e164)) names.set(e164, contact.fullName || number);
    }
  }
  return names;
}

/** Asks for access, and sends nothing without it. */
export async function searchContacts(own: OwnNumber): Promise<ContactSearch | 'denied'> {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return 'denied';

  const names = await readNamesByNumber(own);
  const entries = [...names].slice(0, LIMITS.contactHashes);
  const body = {
    phoneHash: await hashOf(own.e164),
    contactHashes: await Promise.all(entries.map(([e164]) => hashOf(e164))),
  };
  const { matches } = await callApi('matchContacts', { body });
  return {
    found: matches.map(({ contactIndex, ...person }) => ({
      ...person,
      savedAs: entries[contactIndex]?.[1] ?? '',
    })),
    searched: entries.length,
    leftOut: names.size - entries.length,
    isLimited: accessPrivileges === 'limited',
  };
}
