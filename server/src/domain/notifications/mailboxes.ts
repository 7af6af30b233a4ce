import { MAIL_AFTER_MS } from '@fitness/core';
import type { Selectable } from 'kysely';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';

export type Mailbox = Selectable<Tables['mailboxes']>;

/** Makes the user's mailbox if there is none, and locks it. */
export function changeMailbox(db: Db, userId: string, changes: Partial<Mailbox> = {}): Promise<Mailbox> {
  return db
    .insertInto('mailboxes')
    .values({ ...changes, userId })
    .onConflict((row) => row.column('userId').doUpdateSet({ ...changes, userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findMailbox(db: Db, userId: string): Promise<Mailbox | undefined> {
  return db.selectFrom('mailboxes').selectAll().where('userId', '=', userId).executeTakeFirst();
}

const insertQueued = prepared((db, rows: Param<Tables['mailQueue'][]>) =>
  db
    .insertInto('mailQueue')
    .values(rows)
    .onConflict((existing) => existing.doNothing()),
);

/** Whether each is still true, unseen and wanted is decided when it falls due. */
export async function queueMail(
  { db, nowMs }: Tx,
  items: Omit<Tables['mailQueue'], 'dueAtMs'>[],
  afterMs = MAIL_AFTER_MS,
): Promise<void> {
  if (items.length === 0) return;
  await insertQueued(
    db,
    items.map((item) => ({ ...item, dueAtMs: nowMs + afterMs })),
  );
}
