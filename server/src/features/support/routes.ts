import type { Db, Tables } from '../../platform/database/tables';
import type { Handlers } from '../../platform/http/handlers';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { hasMet } from '../blocks/queries';
import { isVisibleToMember } from '../chats/queries';

type Ticket = Pick<Tables['tickets'], 'id' | 'userId' | 'aboutUserId' | 'text'>;

async function fileTicket({ db, clock }: Services, ticket: Ticket, diagnostics: object): Promise<void> {
  await db
    .insertInto('tickets')
    .values({ ...ticket, diagnostics: JSON.stringify(diagnostics), createdAtMs: clock.nowMs() })
    .onConflict((row) => row.doNothing())
    .execute();
}

/** Copied into the ticket, since the chat may be gone by the time that the operator reads it. */
function readReportedMessage(db: Db, reporterId: string, senderId: string, id: string): Promise<object> {
  return db
    .selectFrom('messages')
    .innerJoin('chatMembers', (join) => join.on(isVisibleToMember))
    .select(['id as messageId', 'type', 'body', 'subjectId'])
    .where((row) => row.and({ id, senderId, userId: reporterId }))
    .executeTakeFirstOrThrow(() => notFound('message'));
}

export const supportHandlers = {
  sendTicket: ({ userId, body: { id, text, diagnostics } }, services) =>
    fileTicket(services, { id, userId, aboutUserId: null, text }, diagnostics),

  async reportUser({ userId, body: { id, userId: aboutUserId, messageId, text } }, services) {
    if (!(await hasMet(services.db, userId, aboutUserId))) throw notFound('person');
    const message = messageId ? await readReportedMessage(services.db, userId, aboutUserId, messageId) : {};
    await fileTicket(services, { id, userId, aboutUserId, text }, message);
  },
} satisfies Partial<Handlers>;
