import { LONG_CODE, MINUTE_MS, type ParsedRouteRequest, SHORT_CODE, type SignedIn } from '@fitness/core';
import { randomCode, sha256 } from '../../platform/hashing';
import { type Refund, trySpending } from '../../platform/rate-limits';
import { type Refusal, invalid } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { type ReadContext, readContext, transact } from '../../platform/transaction';
import { admissionFor } from './admission';
import { chancesAt, mailboxOf } from './code-limits';
import { accountFor, createLogin } from './logins';

/** Two ways to type one sign-in: using either uses up both. */
export interface Codes {
  long: string;
  short: string | undefined;
  cancel(): Promise<unknown>;
}

const hashOf = (email: string, code: string): string => sha256(`${email}:${code}`);

const expired = (): Refusal =>
  invalid('code-expired', 'That code has expired or was used. Ask for a new one.');

export async function issueCodes(
  { db, nowMs }: ReadContext,
  email: string,
  { withShort }: { withShort: boolean },
): Promise<Codes> {
  const long = randomCode(LONG_CODE);
  const short = withShort ? randomCode(SHORT_CODE) : undefined;
  const longHash = hashOf(email, long);
  await db
    .insertInto('signInCodes')
    .values({ email, longHash, shortHash: short ? hashOf(email, short) : null, issuedAtMs: nowMs })
    .execute();
  return {
    long: long.replace(/.{4}\B/g, '$&-'),
    short,
    cancel: () => db.deleteFrom('signInCodes').where('longHash', '=', longHash).execute(),
  };
}

export function readLiveCodes(
  { db, nowMs }: ReadContext,
  email: string,
  kind: 'short' | 'long',
): Promise<{ hash: string | null; longHash: string }[]> {
  const { minutes } = kind === 'short' ? SHORT_CODE : LONG_CODE;
  return db
    .selectFrom('signInCodes')
    .select([`${kind}Hash as hash`, 'longHash'])
    .where('email', '=', email)
    .where(`${kind}Hash`, 'is not', null)
    .where('issuedAtMs', '>', nowMs - minutes * MINUTE_MS)
    .execute();
}

async function spendChances(
  context: ReadContext,
  email: string,
  network: string,
  chances: number,
): Promise<Refund> {
  const refund = await trySpending(context, chancesAt(email, network), chances);
  if (refund) return refund;
  throw invalid(
    'code-expired',
    'Too many six-digit codes were tried. Enter the long code that came with it.',
  );
}

/** Returns the key of the code's row. It runs outside the sign-in's transaction, so that a wrong guess counts. */
async function findCode(context: ReadContext, email: string, code: string, network: string): Promise<string> {
  const isShort = code.length === SHORT_CODE.length;
  const live = await readLiveCodes(context, email, isShort ? 'short' : 'long');
  if (live.length === 0) throw expired();

  // Spent first and given back after, so that guesses made at once are all counted.
  const refund = isShort ? await spendChances(context, email, network, live.length) : undefined;
  const match = live.find(({ hash }) => hash === hashOf(email, code));
  if (!match) throw invalid('wrong-code', 'That code is not right. Check it and try again.');
  await refund?.();
  return match.longHash;
}

export async function signInWithCode(
  services: Services,
  { email, code, ...invitation }: ParsedRouteRequest<'signInWithCode'>['body'],
  network: string,
): Promise<SignedIn> {
  const longHash = await findCode(readContext(services), email, code, network);
  const admit = await admissionFor(services, invitation, mailboxOf(email));
  return transact(services, async (tx) => {
    await tx.db
      .deleteFrom('signInCodes')
      .where('longHash', '=', longHash)
      .returning('email')
      .executeTakeFirstOrThrow(expired);
    return createLogin(tx, await accountFor(tx, email, admit));
  });
}
