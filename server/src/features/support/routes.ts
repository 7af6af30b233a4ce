import { spendDailyAllowance } from '../../platform/daily-limits';
import type { Db, Tables } from '../../platform/database/tables';
import type { Handlers } from '../../platform/http/handlers';
import { idTaken } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/transaction';
import { hasMet } from '../../domain/companions/past';
import { noSuchPerson } from '../partners/commands';
import { copyEvidence } from './evidence';

type Ticket = Pick<Tables['tickets'], 'id' | 'userId' | 'aboutUserId' | 'text' | 'photo'>;

async function isFiled(db: Db, own: Pick<Ticket, 'id' | 'userId'>): Promise<boolean> {
  const filed = db
    .selectFrom('tickets')
    .select('id')
    .where('id', '=', own.id)
    .where('userId', '=', own.userId);
  return (await filed.executeTakeFirst()) !== undefined;
}

function fileTicket(services: Services, ticket: Ticket, diagnostics: object): Promise<void> {
  return transact(services, async (tx) => {
    const stored = await tx.db
      .insertInto('tickets')
      .values({ ...ticket, diagnostics: JSON.stringify(diagnostics), createdAtMs: tx.nowMs })
      .onConflict((row) => row.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (stored) return spendDailyAllowance(tx, ticket.userId, 'tickets');
    // Its sender may repeat a ticket, which changes nothing.
    if (!(await isFiled(tx.db, ticket))) throw idTaken();
  });
}

export const supportHandlers = {
  sendTicket: ({ userId, body: { id, text, diagnostics } }, services) =>
    fileTicket(services, { id, userId, aboutUserId: null, text, photo: null }, diagnostics),

  async reportUser({ userId, body: { id, userId: aboutUserId, messageId, text } }, services) {
    // A repeat must succeed, though the request that brought the two together may have been withdrawn.
    if (await isFiled(services.db, { id, userId })) return;
    if (!(await hasMet(services.db, userId, aboutUserId))) throw noSuchPerson();
    const { copy, photo } = await copyEvidence(services, userId, aboutUserId, messageId);
    await fileTicket(services, { id, userId, aboutUserId, text, photo }, copy);
  },
} satisfies Partial<Handlers>;
