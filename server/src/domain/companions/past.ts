import type { RouteResponse } from '@fitness/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import { hasBlocked } from '../blocks/queries';
import { selectCompanionIds } from './current';

/** Call while the user is still in the chat. They and its other members can then still report or block each other. */
export async function recordParting({ db, nowMs }: Tx, chatId: string, userId: string): Promise<void> {
  await sql`
    insert into "pastCompanions" ("userId", "otherId", "displayName", "partedAtMs")
    select "one"."userId", "other"."userId", "displayName", cast(${nowMs} as bigint)
    from "chatMembers" as "one"
    join "chatMembers" as "other" on "other"."chatId" = "one"."chatId" and "other"."userId" != "one"."userId"
    join "users" on "users"."id" = "other"."userId"
    where "one"."chatId" = ${chatId} and ${userId} in ("one"."userId", "other"."userId")
    on conflict ("userId", "otherId") do update
    set "displayName" = "excluded"."displayName", "partedAtMs" = "excluded"."partedAtMs"
  `.execute(db);
}

/** Leaves out those whom the user has blocked, or shares a chat with again. */
export function readPastCompanions(
  db: Db,
  userId: string,
): Promise<RouteResponse<'listPastCompanions'>['people']> {
  return db
    .selectFrom('pastCompanions')
    .select(['otherId as userId', 'displayName'])
    .where('pastCompanions.userId', '=', userId)
    .where('otherId', 'not in', selectCompanionIds(db, userId))
    .where((row) => row.not(hasBlocked(userId, row.ref('otherId'))))
    .orderBy('partedAtMs', 'desc')
    .orderBy('displayName')
    .execute();
}

/** Whether one user has had dealings with another: only such a person can be reported or blocked. */
export async function hasMet(db: Db, userId: string, otherId: string): Promise<boolean> {
  const { rows } = await sql`
    select 1 from "users" where "id" = ${otherId} and "id" != ${userId} and (
      exists (select 1 from "chatMembers" as "mine" where "mine"."userId" = ${userId} and (
        exists (select 1 from "chatMembers" where "chatId" = "mine"."chatId" and "userId" = ${otherId}) or
        exists (select 1 from "messages" where "chatId" = "mine"."chatId" and "senderId" = ${otherId})
      ))
      or exists (select 1 from "partnerRequests" where "fromId" = ${otherId} and "toId" = ${userId})
      or exists (select 1 from "pastCompanions" where "userId" = ${userId} and "otherId" = ${otherId})
      or ${hasBlocked(userId, otherId)}
    )
  `.execute(db);
  return rows.length > 0;
}
