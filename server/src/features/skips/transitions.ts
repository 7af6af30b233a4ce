import { type SkipRequest, appPaths, formatDate } from '@fitness/core';
import { type Param, prepared } from '../../platform/database/prepared';
import { emitAfterCommit } from '../../platform/realtime';
import type { Tx } from '../../platform/transaction';
import { republishCards } from '../../domain/chats/posting';
import { type Alert, notify, settleAlert } from '../../domain/notifications/inbox';

type Change = Pick<SkipRequest, 'status'> & Partial<Pick<SkipRequest, 'note' | 'withdrawnBy'>>;

const PROMPTS_TO_DECIDE = ['skip-requested', 'skip-reminder'] as const;

const alertKey = (kind: Alert['kind'], id: string): string => `${kind}:${id}`;

const storeState = prepared(
  (db, { id, status, note, withdrawnBy }: Param<Pick<SkipRequest, 'id' | keyof Change>>) =>
    db.updateTable('skipRequests').set({ status, note, withdrawnBy }).where('id', '=', id),
);

/** Records a request's new state, and shows it on both phones. The requester must be locked. */
export async function moveRequest(tx: Tx, request: SkipRequest, change: Change): Promise<SkipRequest> {
  const moved = { ...request, ...change };
  const partners = moved.chatId && moved.partnerId ? [moved.partnerId] : [];
  const body = `${dayOf(moved)}: ${moved.status}.`;
  const prompts = partners.flatMap((userId) =>
    PROMPTS_TO_DECIDE.map((kind) => ({ userId, key: alertKey(kind, moved.id), body })),
  );
  await Promise.all([storeState(tx.db, moved), ...prompts.map((prompt) => settleAlert(tx.db, prompt))]);
  await republishCards(tx, 'skip', request.id);
  emitAfterCommit(tx, [moved.userId, ...partners], 'skip:decided', moved);
  return moved;
}

export const dayOf = ({ date }: SkipRequest): string => formatDate(date, 'EEEE d MMMM');

/** Alerts one side of a request, about the other. */
export function alertAbout(
  tx: Tx,
  { id, userId, partnerId }: SkipRequest,
  to: 'requester' | 'partner',
  alert: Pick<Alert, 'kind' | 'title' | 'body'>,
): Promise<void> {
  const [recipientId, aboutUserId] = to === 'requester' ? [userId, partnerId] : [partnerId, userId];
  return notify(tx, recipientId ? [recipientId] : [], {
    ...alert,
    topic: 'skips',
    key: alertKey(alert.kind, id),
    aboutUserId,
    path: appPaths.skipRequest(id),
  });
}
