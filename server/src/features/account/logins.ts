import { randomUUID } from 'node:crypto';
import { DEFAULT_DISPLAY_NAME, EMPTY_LEDGER, type Me, type SignedIn } from '@fitness/core';
import { type Param, firstOrThrow, prepared } from '../../platform/database/prepared';
import { randomToken, sha256 } from '../../platform/hashing';
import type { Authenticate } from '../../platform/http/handlers';
import { signedOut } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

export const ME_COLUMNS = ['id', 'email', 'displayName', 'avatarUrl', 'timezone'] as const;

const TOKEN_BYTES = 32;
// A dot never occurs in a random token.
const DEMO_TOKEN_PREFIX = 'demo.';

export function demoTokenFor(email: string): string {
  return DEMO_TOKEN_PREFIX + sha256(email);
}

/** The account with this proven address, made now if there is none. With no address, always a new one. */
export async function accountFor({ db, nowMs }: Tx, email: string | null): Promise<Me> {
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      displayName: DEFAULT_DISPLAY_NAME,
      timezone: 'UTC',
      ledger: JSON.stringify(EMPTY_LEDGER),
      createdAtMs: nowMs,
    })
    .onConflict((row) => row.column('email').doUpdateSet({ email }))
    .returning(ME_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function createLogin(
  { db, nowMs }: Tx,
  user: Me,
  token = randomToken(TOKEN_BYTES),
): Promise<SignedIn> {
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId: user.id, createdAtMs: nowMs })
    .onConflict((row) => row.doNothing())
    .execute();
  return { token, user };
}

const findLogin = prepared((db, tokenHash: Param<string>) =>
  db.selectFrom('sessions').select(['userId', 'tokenHash']).where('tokenHash', '=', tokenHash),
);

export const authenticate: Authenticate = async ({ db, settings }, token) => {
  // Anyone can work out a demo token, so none outlives the setting that issued it.
  if (token.startsWith(DEMO_TOKEN_PREFIX) && !settings.DEMO_SIGN_IN) throw signedOut();
  return firstOrThrow(await findLogin(db, sha256(token)), signedOut);
};
