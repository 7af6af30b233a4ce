import { DELETED_USER, FORMER_PARTNER, type SkipRequest, skipStatusAt } from '@fitness/core';
import type { SelectQueryBuilder, Selectable } from 'kysely';
import { isoOf } from '../../platform/clock';
import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { ReadContext } from '../../platform/transaction';

export type SkipRow = Selectable<Tables['skipRequests']> & {
  userName: string | null;
  partnerName: string | null;
};

export const noSuchRequest = (): Error => notFound('skip request');

export function selectSkips(db: Db): SelectQueryBuilder<Tables, 'skipRequests', SkipRow> {
  return db
    .selectFrom('skipRequests')
    .selectAll('skipRequests')
    .select((row) => {
      const names = row.selectFrom('users').select('displayName');
      return [
        names.whereRef('users.id', '=', 'skipRequests.userId').as('userName'),
        names.whereRef('users.id', '=', 'skipRequests.partnerId').as('partnerName'),
      ];
    });
}

export function skipRequestOf(row: SkipRow, nowMs: number): SkipRequest {
  // What was said belongs to the pair's chat, and goes when that does.
  const hasChat = row.chatId !== null;
  return {
    id: row.id,
    userId: row.userId,
    userName: row.userName ?? DELETED_USER,
    partnerId: row.partnerId,
    partnerName: hasChat ? (row.partnerName ?? DELETED_USER) : FORMER_PARTNER,
    chatId: row.chatId,
    date: row.date,
    status: skipStatusAt(row.status, row.expiresAtMs, nowMs),
    withdrawnBy: row.withdrawnBy,
    reason: hasChat ? row.reason : null,
    note: hasChat ? row.note : null,
    createdAt: isoOf(row.createdAtMs),
    expiresAt: isoOf(row.expiresAtMs),
  };
}

const selectByIds = prepared((db, ids: Param<string[]>) => selectSkips(db).where('id', 'in', ids));

export async function readSkipRequests({ db, nowMs }: ReadContext, ids: string[]): Promise<SkipRequest[]> {
  const rows = await selectByIds(db, idList(ids));
  return rows.map((row) => skipRequestOf(row, nowMs));
}

/** A request that this user sent, or received from someone who is still their partner. */
export async function readOwnSkipRequest(
  context: ReadContext,
  id: string,
  viewerId: string,
): Promise<SkipRequest> {
  const [request] = await readSkipRequests(context, [id]);
  const isDecider = request?.partnerId === viewerId && request.chatId !== null;
  if (!request || (request.userId !== viewerId && !isDecider)) throw noSuchRequest();
  return request;
}
