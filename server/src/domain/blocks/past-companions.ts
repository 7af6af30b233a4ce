import { sql } from 'kysely';
import type { Tx } from '../../platform/transaction';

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
