import {
  AT_RISK_ALERT_TIME,
  type DateString,
  MAILS_PER_DAY,
  MAIL_AFTER_MS,
  MINUTE_MS,
  SECOND_MS,
  addDays,
} from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { randomToken } from '../../platform/hashing';
import type { ReadContext, Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { listeningTo } from '../../domain/notifications/inbox';
import { type Mailbox, changeMailbox } from '../../domain/notifications/mailboxes';
import { USER_COLUMNS, type User, userOf } from '../../domain/training/users';
import { type News, newsOf } from './news';

/** What one pass of the jobs queued is spread over some seconds, and belongs in one mail. */
const TOGETHER_MS = 15 * SECOND_MS;
/** Longer than any sending takes. If the process dies meanwhile, the mail falls due again after this. */
const CLAIM_MS = 15 * MINUTE_MS;
const RETRY_MS = 5 * MINUTE_MS;
const TOKEN_BYTES = 18;

type Allowance = 'skipMails' | 'otherMails';
type Tally = Record<Allowance, number> & { countedOn: DateString };

/** A mail that this process has taken on. It already counts towards its reader's cap. */
export interface Claim {
  userId: string;
  to: string;
  news: News[];
  unsubscribeToken: string;
  allowance: Allowance;
  countedOn: DateString;
}

const keysOf = (items: { key: string }[]): string[] => items.map(({ key }) => key);

export async function dequeue(db: Db, userId: string, items: { key: string }[]): Promise<void> {
  await db.deleteFrom('mailQueue').where('userId', '=', userId).where('key', 'in', keysOf(items)).execute();
}

async function putOff(db: Db, userId: string, news: News[], dueAtMs: number): Promise<void> {
  await db
    .updateTable('mailQueue')
    .set({ dueAtMs })
    .where('userId', '=', userId)
    .where('key', 'in', keysOf(news))
    .execute();
}

/** What is due and worth telling, with skips first since they wait for an answer. The rest leaves the queue. */
async function siftDue(tx: Tx, reader: User, mailbox: Mailbox, hasAddress: boolean): Promise<News[]> {
  const due = await tx.db
    .selectFrom('mailQueue')
    .selectAll()
    .where('userId', '=', reader.id)
    .where('dueAtMs', '<=', tx.nowMs + TOGETHER_MS)
    .orderBy('dueAtMs')
    .orderBy('topic')
    .execute();
  const takesMail = hasAddress && (await listeningTo(tx.db, 'mail', [reader.id], null)).length > 0;
  const news: News[] = [];
  for (const item of due) {
    const toTell = takesMail && (await newsOf(tx, item, reader, mailbox));
    if (toTell) news.push(toTell);
    else await dequeue(tx.db, reader.id, [item]);
  }
  return news.sort((first, second) => Number(second.topic === 'skips') - Number(first.topic === 'skips'));
}

/** Travelling west starts no new day. */
function tallyOn({ countedOn, skipMails, otherMails }: Mailbox, today: DateString): Tally {
  if (countedOn && countedOn >= today) return { countedOn, skipMails, otherMails };
  return { countedOn: today, skipMails: 0, otherMails: 0 };
}

/** Takes all that is due for one user, under their mailbox's lock. Afterwards none of it is due. */
export async function claimMail(tx: Tx, userId: string): Promise<Claim | undefined> {
  const { db, nowMs } = tx;
  const row = await db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!row) return undefined;
  const reader = userOf(row, nowMs);
  const mailbox = await changeMailbox(db, userId);
  const news = await siftDue(tx, reader, mailbox, row.email !== null);
  if (!row.email || news.length === 0) return undefined;

  const tally = tallyOn(mailbox, reader.moment.today);
  const allowance = news
    .map(({ topic }): Allowance => (topic === 'skips' ? 'skipMails' : 'otherMails'))
    .find((each) => tally[each] < MAILS_PER_DAY);
  if (!allowance) {
    // If it is still true in the morning, it goes with that day's at-risk mail.
    const morningMs = instantIn(reader.timezone, addDays(tally.countedOn, 1), AT_RISK_ALERT_TIME);
    return void (await putOff(db, userId, news, morningMs + MAIL_AFTER_MS));
  }

  const unsubscribeToken = mailbox.unsubscribeToken ?? randomToken(TOKEN_BYTES);
  await changeMailbox(db, userId, { ...tally, [allowance]: tally[allowance] + 1, unsubscribeToken });
  await putOff(db, userId, news, nowMs + CLAIM_MS);
  return { userId, to: row.email, news, unsubscribeToken, allowance, countedOn: tally.countedOn };
}

/** A mail that may have arrived stays counted, so that not even copies of it can pass the cap. */
export async function retryLater({ db, nowMs }: Tx, claim: Claim, mayHaveArrived: boolean): Promise<void> {
  const { userId, news, allowance, countedOn } = claim;
  if (!mayHaveArrived) {
    await db
      .updateTable('mailboxes')
      .set(allowance, (mailbox) => mailbox(allowance, '-', 1))
      .where((mailbox) => mailbox.and({ userId, countedOn }))
      .execute();
  }
  await putOff(db, userId, news, nowMs + RETRY_MS);
}

export async function putOffDue({ db, nowMs }: ReadContext, userId: string): Promise<void> {
  await db
    .updateTable('mailQueue')
    .set({ dueAtMs: nowMs + RETRY_MS })
    .where('userId', '=', userId)
    .where('dueAtMs', '<=', nowMs)
    .execute();
}
