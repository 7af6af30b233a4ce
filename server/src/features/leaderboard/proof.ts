import type { CheckIn, Proof } from '@fitness/core';
import { idList } from '../../platform/database/lists';
import type { ReadContext } from '../../platform/transaction';
import { readViewer } from '../../domain/chats/members';
import { shownTo } from '../../domain/chats/queries';
import { selectMessages } from '../../domain/chats/views';

/** Gives each check-in its card in one chat, by which it can be questioned. */
export async function withCards(
  context: ReadContext,
  chatId: string,
  viewerId: string,
  checkIns: CheckIn[],
): Promise<Proof[]> {
  const viewer = await readViewer(context.db, chatId, viewerId);
  // The chat is picked out afterwards, or the database might read all its messages.
  const rows = await selectMessages(context.db)
    .where('subjectId', 'in', idList(checkIns.map(({ id }) => id)))
    .execute();
  const cards = await shownTo(
    context,
    viewer,
    rows.filter((row) => row.chatId === chatId),
  );
  return checkIns.map((checkIn) => {
    const card = cards.find((each) => each.checkIn?.id === checkIn.id);
    return { ...checkIn, card: card ? { id: card.id, chatId, questionedBy: card.questionedBy } : null };
  });
}
