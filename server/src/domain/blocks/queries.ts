import { type Expression, type RawBuilder, sql } from 'kysely';

type UserId = string | Expression<string | null>;

export function hasBlocked(userId: UserId, blockedId: UserId): RawBuilder<boolean> {
  return sql`exists (select 1 from "blocks" where "blocks"."userId" = ${userId} and "blocks"."blockedId" = ${blockedId})`;
}

export function isBlockedEitherWay(userId: UserId, otherId: UserId): RawBuilder<boolean> {
  return sql`(${hasBlocked(userId, otherId)} or ${hasBlocked(otherId, userId)})`;
}

/** The ids that a user has blocked, joined by commas, so that a list of members needs no second query. */
export function blockedIdsOf(userId: UserId): RawBuilder<string | null> {
  return sql`(select string_agg("blockedId", ',') from "blocks" where "blocks"."userId" = ${userId})`;
}

/** The same for those who have blocked the user. */
export function blockerIdsOf(userId: UserId): RawBuilder<string | null> {
  return sql`(select string_agg("blocks"."userId", ',') from "blocks" where "blocks"."blockedId" = ${userId})`;
}

type BlockList = 'blockedIds' | 'blockerIds';

/** Turns a row's `blockedIdsOf` and `blockerIdsOf` into lists. */
export function withBlockLists<Row extends Record<BlockList, string | null>>(
  row: Row,
): Omit<Row, BlockList> & Record<BlockList, string[]> {
  return {
    ...row,
    blockedIds: row.blockedIds?.split(',') ?? [],
    blockerIds: row.blockerIds?.split(',') ?? [],
  };
}
