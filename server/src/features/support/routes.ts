import type { Db, Tables } from '../../platform/database/tables';
import type { Handlers } from '../../platform/http/handlers';
import { idTaken, notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { hasMet } from '../../domain/blocks/queries';
import { noSuchPerson } from '../partners/commands';

type Ticket = Pick<Tables['tickets'], 'id' | 'userId' | 'aboutUserId' | 'text'>;

async function fileTicket({ db, clock }: Services, ticket: Ticket, diagnostics: object): Promise<void> {
  await db
    .insertInto('tickets')
    .values({ ...ticket, diagnostics: JSON.stringify(diagnostics), createdAtMs: clock.nowMs() })
    // Its sender may repeat a ticket, which changes nothing.
    .onConflict((row) =>
      row.column('id').doUpdateSet({ id: ticket.id }).where('tickets.userId', '=', ticket.userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
}

/**
 * Copied into the ticket, since the chat may be gone by the time that the operator reads it.
 * A message that a block now hides can still be reported.
 */
function readReportedMessage(db: Db, reporterId: string, senderId: string, id: string): Promise<object> {
  return db
    .selectFrom('messages')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'messages.chatId')
    .select(['id as messageId', 'type', 'body', 'subjectId'])
    .where((row) => row.and({ id, senderId, userId: reporterId }))
    .whereRef('seq', '>', 'joinedSeq')
    .executeTakeFirstOrThrow(() => notFound('message'));
}

export const supportHandlers = {
  sendTicket: ({ userId, body: { id, text, diagnostics } }, services) =>
    fileTicket(services, { id, userId, aboutUserId: null, text }, diagnostics),

  async reportUser({ userId, body: { id, userId: aboutUserId, messageId, text } }, services) {
    // A repeat must succeed, though a block may since have ended the chat that held the message.
    const filed = services.db
      .selectFrom('tickets')
      .select('id')
      .where((row) => row.and({ id, userId }));
    if (await filed.executeTakeFirst()) return;
    if (!(await hasMet(services.db, userId, aboutUserId))) throw noSuchPerson();
    const message = messageId ? await readReportedMessage(services.db, userId, aboutUserId, messageId) : {};
    await fileTicket(services, { id, userId, aboutUserId, text }, message);
  },
} satisfies Partial<Handlers>;
