import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@fitness/core';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Tables } from '../../platform/database/tables';
import { type Job, schedule } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';

// Apple asks that its token be revoked when an account is deleted. A sign-in's code is exchanged for that
// token, which is kept for no other purpose.

type Grant = Tables['appleGrants'];

export const APPLE_ISSUER = 'https://appleid.apple.com';

const TIMEOUT_MS = 10_000;
const CLIENT_SECRET_MS = 5 * MINUTE_MS;
// A code lasts five minutes.
const RETRY_MS = MINUTE_MS;

/** Undefined when Apple says that the code or token is no longer good. */
async function askApple(
  { settings, clock }: Services,
  url: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<string | undefined> {
  if (!settings.APPLE_PRIVATE_KEY) return undefined;
  const secret = await new SignJWT({ iss: settings.APPLE_TEAM_ID, aud: APPLE_ISSUER, sub: clientId })
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuedAt(new Date(clock.nowMs()))
    .setExpirationTime(new Date(clock.nowMs() + CLIENT_SECRET_MS))
    .sign(settings.APPLE_PRIVATE_KEY);
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer = await response.text();
  if (response.ok) return answer;
  if (answer.includes('"invalid_grant"')) return undefined;
  throw new Error(`Apple answered ${response.status} at ${url}: ${answer.slice(0, 200)}`);
}

async function exchangeCode(services: Services, { id, clientId, secret }: Grant): Promise<void> {
  const { db, settings } = services;
  const fields = { grant_type: 'authorization_code', code: secret };
  const answer = await askApple(services, settings.APPLE_TOKEN_URL, clientId, fields);
  if (!answer) {
    await db
      .deleteFrom('appleGrants')
      .where((row) => row.and({ id, kind: 'code' }))
      .execute();
    return;
  }
  const { refresh_token: token } = z.object({ refresh_token: z.string() }).parse(JSON.parse(answer));
  await db.updateTable('appleGrants').set({ kind: 'token', secret: token }).where('id', '=', id).execute();
}

async function revokeToken(services: Services, { id, clientId, secret }: Grant): Promise<void> {
  const fields = { token: secret, token_type_hint: 'refresh_token' };
  await askApple(services, services.settings.APPLE_REVOKE_URL, clientId, fields);
  await services.db.deleteFrom('appleGrants').where('id', '=', id).execute();
}

/** Apple is called after the commit, so that it holds up no other job. This comes back until nothing is left to do. */
export const appleGrantJob: Job = {
  kind: 'apple-grant',
  async run(tx, id) {
    const grant = await tx.db.selectFrom('appleGrants').selectAll().where('id', '=', id).executeTakeFirst();
    if (!grant || (grant.kind === 'token' && grant.userId)) return;
    tx.afterCommit((services) => (grant.kind === 'code' ? exchangeCode : revokeToken)(services, grant));
    return tx.nowMs + RETRY_MS;
  },
};

export async function keepAppleCode(tx: Tx, userId: string, clientId: string, code: string): Promise<void> {
  const id = randomUUID();
  await tx.db
    .insertInto('appleGrants')
    .values({ id, userId, clientId, kind: 'code', secret: code })
    .execute();
  await schedule(tx.db, appleGrantJob.kind, [id], tx.nowMs);
}

/** Parts the grants from their user, which is what has the job revoke them. */
export async function revokeAppleGrants({ db, nowMs }: Tx, userId: string): Promise<void> {
  const grants = await db
    .updateTable('appleGrants')
    .set({ userId: null })
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  await schedule(
    db,
    appleGrantJob.kind,
    grants.map(({ id }) => id),
    nowMs,
  );
}
