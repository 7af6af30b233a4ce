import { randomUUID } from 'node:crypto';
import type { SkipRequest } from '@fitness/core';
import type { Person } from './person';

/** Returns the id of the new partners' chat. */
export async function pair(inviter: Person, invited: Person): Promise<string> {
  const { token } = await inviter.call('createInvite', { body: {} });
  return (await invited.call('acceptInvite', { params: { token } })).chatId;
}

export function askToSkip(
  asker: Person,
  partner: Person,
  date: string,
  reason?: string,
): Promise<SkipRequest> {
  return asker.call('requestSkip', { body: { id: randomUUID(), partnerId: partner.id, date, reason } });
}
