import { randomUUID } from 'node:crypto';
import type { InboxItem, SkipRequest } from '@fitness/core';
import type { Person } from './person';

/** Returns the id of the new partners' chat. */
export async function pair(inviter: Person, invited: Person): Promise<string> {
  const { token } = await inviter.call('createInvite', { body: {} });
  return (await invited.call('acceptInvite', { params: { token } })).chatId;
}

export function nudge(sender: Person, { id: userId }: Person): Promise<void> {
  return sender.call('nudgePartner', { params: { userId } });
}

export function askToSkip(
  asker: Person,
  partner: Person,
  date: string,
  reason?: string,
): Promise<SkipRequest> {
  return asker.call('requestSkip', { body: { id: randomUUID(), partnerId: partner.id, date, reason } });
}

export function decide(
  partner: Person,
  { id }: SkipRequest,
  decision: 'approved' | 'declined' = 'approved',
): Promise<SkipRequest> {
  return partner.call('decideSkip', { params: { id }, body: { decision } });
}

export async function stateOf(person: Person, { id }: SkipRequest): Promise<SkipRequest['status']> {
  return (await person.call('getSkipRequest', { params: { id } })).skipRequest.status;
}

/** Newest first. */
export async function alerts(person: Person, kind: InboxItem['kind']): Promise<InboxItem[]> {
  const { notifications } = await person.call('listNotifications', { query: {} });
  return notifications.filter((item) => item.kind === kind);
}
