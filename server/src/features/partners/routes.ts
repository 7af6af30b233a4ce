import { type RouteResponse, nudgeStateOf, sharedStandingOf } from '@fitness/core';
import type { Handlers } from '../../platform/http/handlers';
import { type ReadContext, readContext, transact } from '../../platform/transaction';
import { byLatestMessage, readClosedChatIds, readPreviews } from '../../domain/chats/queries';
import { USER_COLUMNS, personOf, userOf } from '../../domain/training/users';
import { endPartnership } from './commands';
import { nudgePartner } from './nudges';

async function readPartners(
  { db, nowMs }: ReadContext,
  userId: string,
): Promise<RouteResponse<'listPartners'>> {
  const rows = await db
    .selectFrom('partners')
    .innerJoin('users', 'users.id', 'partners.partnerId')
    .leftJoin('nudges', (join) =>
      join.onRef('nudges.userId', '=', 'partners.userId').onRef('nudges.partnerId', '=', 'users.id'),
    )
    .select([...USER_COLUMNS, 'chatId', 'nudges.date as nudgedOn'])
    .where('partners.userId', '=', userId)
    .orderBy('partners.createdAtMs', 'desc')
    .orderBy('users.id')
    .execute();

  const previewOf = await readPreviews(db, userId);
  const partners = rows
    .map((row) => {
      const partner = userOf(row, nowMs);
      return {
        ...personOf(partner),
        ...sharedStandingOf(partner.ledger, partner.moment),
        ...previewOf(row.chatId),
        nudge: nudgeStateOf(partner.ledger.facts, partner.moment, row.nudgedOn),
      };
    })
    .sort(byLatestMessage);
  return { partners, closedChats: (await readClosedChatIds(db, userId)).map(previewOf) };
}

export const partnerHandlers = {
  listPartners: ({ userId }, services) => readPartners(readContext(services), userId),

  endPartnership: ({ userId, params }, services) =>
    transact(services, (tx) => endPartnership(tx, userId, params.userId)),

  nudgePartner: ({ userId, params }, services) =>
    transact(services, (tx) => nudgePartner(tx, userId, params.userId)),
} satisfies Partial<Handlers>;
