import { DAY_MS, type Story, addDays, utcDateOf } from '@fitness/core';
import type { ReadContext } from '../../platform/transaction';
import { isVisibleTo } from '../../domain/chats/visibility';
import { SHARED_CHECK_IN_COLUMNS, checkInOf } from '../../domain/check-ins/views';

const STORY_LASTS_MS = DAY_MS;

/** The partner who checked in last comes first, and each one's check-ins are oldest first. */
export async function readStories({ db, nowMs }: ReadContext, userId: string): Promise<Story[]> {
  const sinceMs = nowMs - STORY_LASTS_MS;
  const rows = await db
    .selectFrom('partners')
    .innerJoin('users', 'users.id', 'partnerId')
    .innerJoin('checkIns', 'checkIns.userId', 'partnerId')
    .select([
      'displayName',
      'avatarUrl',
      ...SHARED_CHECK_IN_COLUMNS.map((column) => `checkIns.${column}` as const),
    ])
    .where('partners.userId', '=', userId)
    // Lets the index on dates do the work. No zone is more than a day behind UTC.
    .where('date', '>=', addDays(utcDateOf(sinceMs), -1))
    .where('capturedAtMs', '>', sinceMs)
    .where('photoKey', 'is not', null)
    .where(isVisibleTo(userId))
    .orderBy('capturedAtMs', 'desc')
    .orderBy('checkIns.id')
    .execute();

  const stories = new Map<string, Story>();
  for (const row of rows) {
    const { userId: authorId, displayName, avatarUrl } = row;
    const story = stories.get(authorId) ?? { userId: authorId, displayName, avatarUrl, checkIns: [] };
    story.checkIns.unshift(checkInOf(row));
    stories.set(authorId, story);
  }
  return [...stories.values()];
}
