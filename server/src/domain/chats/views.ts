import { type Excerpt, type Message, standardEmoji } from '@fitness/core';
import type { SelectQueryBuilder } from 'kysely';
import { isoOf } from '../../platform/clock';
import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { ReadContext } from '../../platform/transaction';
import { readQuestions } from '../check-ins/questions';
import { readCheckIns } from '../check-ins/views';
import { readWinners } from '../leaderboard/final-rows';
import { readSkipRequests } from '../skips/views';
import { type Viewer, hides, hidesCheckInsOf } from './members';

const EXCERPT_CHARACTERS = 120;

export type MessageRow = Tables['messages'] & { senderName: string | null };

export function selectMessages(db: Db): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .selectAll('messages')
    .select((row) =>
      row
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'messages.senderId')
        .as('senderName'),
    );
}

export function excerptOf({ id, seq, type, senderId, senderName, body, createdAtMs }: MessageRow): Excerpt {
  const opening = body && [...body].slice(0, EXCERPT_CHARACTERS).join('');
  return { id, seq, type, senderId, senderName, body: opening, createdAt: isoOf(createdAtMs) };
}

/** What a message refers to. Whoever has just written it already knows this. */
export type Attachments = Partial<
  Pick<Message, 'replyTo' | 'reactions' | 'checkIn' | 'questionedBy' | 'skipRequest' | 'winner'>
>;

export function messageOf(row: MessageRow, attachments: Attachments): Message {
  return {
    id: row.id,
    chatId: row.chatId,
    seq: row.seq,
    changeSeq: row.changeSeq,
    type: row.type,
    senderId: row.senderId,
    senderName: row.senderName,
    body: row.body,
    createdAt: isoOf(row.createdAtMs),
    replyToId: row.replyToId,
    replyTo: attachments.replyTo ?? null,
    reactions: attachments.reactions ?? [],
    checkIn: attachments.checkIn ?? null,
    questionedBy: attachments.questionedBy ?? [],
    skipRequest: attachments.skipRequest ?? null,
    winner: attachments.winner ?? null,
  };
}

/** Looks things up by id, with no query when there is nothing to look up. */
async function lookUp<Found extends { id: string }>(
  wanted: (string | null)[],
  read: (ids: string[]) => Promise<Found[]>,
): Promise<(id: string | null) => Found | undefined> {
  const ids = wanted.filter((id) => id !== null);
  const found = new Map<string | null, Found>(
    (ids.length > 0 ? await read(ids) : []).map((each) => [each.id, each]),
  );
  return (id) => found.get(id);
}

const selectReactions = prepared((db, messageIds: Param<string[]>) =>
  db
    .selectFrom('reactions')
    .select(['messageId', 'userId', 'emoji'])
    .where('messageId', 'in', messageIds)
    .orderBy('changeSeq'),
);

export const selectMessagesById = prepared((db, ids: Param<string[]>) =>
  selectMessages(db).where('id', 'in', ids),
);

/** Stored rows may spell one person's emoji in several ways. */
function distinctReactions(rows: Message['reactions']): Message['reactions'] {
  const reactions = rows.map(({ emoji, userId }) => ({ emoji: standardEmoji(emoji), userId }));
  return [...new Map(reactions.map((each) => [each.userId + each.emoji, each])).values()];
}

export async function readReactions(
  db: Db,
  messageIds: string[],
): Promise<{ id: string; list: Message['reactions'] }[]> {
  const rows = await selectReactions(db, idList(messageIds));
  return messageIds.map((id) => ({
    id,
    list: distinctReactions(rows.filter(({ messageId }) => messageId === id)),
  }));
}

export async function withAttachments(context: ReadContext, rows: MessageRow[]): Promise<Message[]> {
  const { db } = context;
  const subjectsOf = (type: Message['type']): (string | null)[] =>
    rows.filter((row) => row.type === type).map((row) => row.subjectId);
  // A message that never changed has no reactions or questions.
  const changed = rows.filter((row) => row.changeSeq !== row.seq);
  const changedIds = changed.map((row) => row.id);
  const changedCardIds = changed.filter((row) => row.type === 'checkin').map((row) => row.id);

  const [checkIn, skipRequest, winner, reactions, questions, quoted] = await Promise.all([
    lookUp(subjectsOf('checkin'), (ids) => readCheckIns(db, ids)),
    lookUp(subjectsOf('skip'), (ids) => readSkipRequests(context, ids)),
    lookUp(subjectsOf('winner'), (ids) => readWinners(db, ids)),
    lookUp(changedIds, (ids) => readReactions(db, ids)),
    lookUp(changedCardIds, (ids) => readQuestions(db, ids)),
    lookUp(
      rows.map((row) => row.replyToId),
      async (ids) => (await selectMessagesById(db, idList(ids))).map(excerptOf),
    ),
  ]);
  return rows.map((row) =>
    messageOf(row, {
      replyTo: quoted(row.replyToId),
      reactions: reactions(row.id)?.list,
      questionedBy: questions(row.id)?.askerIds,
      checkIn: row.type === 'checkin' ? checkIn(row.subjectId) : null,
      skipRequest: row.type === 'skip' ? skipRequest(row.subjectId) : null,
      winner: row.type === 'winner' ? winner(row.subjectId) : null,
    }),
  );
}

export function maySee(
  viewer: Viewer,
  { seq, type, senderId }: Pick<Excerpt, 'seq' | 'type' | 'senderId'>,
): boolean {
  const isHidden = type === 'checkin' ? hidesCheckInsOf(viewer, senderId) : hides(viewer, senderId);
  return seq > viewer.joinedSeq && !isHidden;
}

export const noSuchMessage = (): Error => notFound('message');

export async function readVisibleMessage(db: Db, viewer: Viewer, id: string): Promise<MessageRow> {
  const row = await selectMessages(db).where('id', '=', id).executeTakeFirst();
  if (row?.chatId !== viewer.chatId || !maySee(viewer, row)) throw noSuchMessage();
  return row;
}

/** Without a quote, reactions or questions that the viewer may not see. The same object, if there are none. */
export function seenBy(viewer: Viewer, message: Message): Message {
  const replyTo = message.replyTo && maySee(viewer, message.replyTo) ? message.replyTo : null;
  const reactions = message.reactions.filter(({ userId }) => !hides(viewer, userId));
  const questionedBy = message.questionedBy.filter((userId) => !hides(viewer, userId));
  const isWhole =
    replyTo === message.replyTo &&
    reactions.length === message.reactions.length &&
    questionedBy.length === message.questionedBy.length;
  return isWhole ? message : { ...message, replyTo, reactions, questionedBy };
}
