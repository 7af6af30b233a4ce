import { DAY_MS, type Story } from '@fitness/core';
import type { ReadContext } from '../../platform/transaction';
import { readPhotoCards } from '../../domain/chats/recent-photos';
import { readReactions } from '../../domain/chats/views';

const STORY_LASTS_MS = DAY_MS;

/** The partner who checked in last comes first, and each one's check-ins are oldest first. */
export async function readStories({ db, nowMs }: ReadContext, viewerId: string): Promise<Story[]> {
  const partners = await db
    .selectFrom('partners')
    .innerJoin('users', 'users.id', 'partnerId')
    .select(['partnerId as userId', 'displayName', 'avatarUrl', 'chatId'])
    .where('partners.userId', '=', viewerId)
    .execute();
  const partnerIds = partners.map(({ userId }) => userId);
  const cards = (await readPhotoCards(db, viewerId, partnerIds, nowMs - STORY_LASTS_MS)).flatMap((card) => {
    const author = partners.find(({ chatId }) => chatId === card.chatId);
    return author ? [{ ...card, author }] : [];
  });
  if (cards.length === 0) return [];
  const reactions = await readReactions(
    db,
    cards.map(({ messageId }) => messageId),
  );

  const stories = new Map<string, Story>();
  for (const { author, checkIn, messageId } of cards) {
    const { chatId, ...person } = author;
    const story = stories.get(chatId) ?? { ...person, checkIns: [] };
    const card = {
      id: messageId,
      chatId,
      reactions: reactions.find(({ id }) => id === messageId)?.list ?? [],
    };
    story.checkIns.unshift({ ...checkIn, card });
    stories.set(chatId, story);
  }
  return [...stories.values()];
}
