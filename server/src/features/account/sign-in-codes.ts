import { randomInt } from 'node:crypto';
import { MINUTE_MS, type RouteResponse, type SignedIn } from '@fitness/core';
import { sha256 } from '../../platform/hashing';
import { spendAttempt } from '../../platform/rate-limits';
import { invalid } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { reading, transact } from '../../platform/transaction';
import { accountFor, startSession } from './sessions';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
// A whole gym may share one network address, so its allowance is far above one person's.
const CODES_PER_HOUR = { personAtAddress: 5, person: 10, address: 300 };

const hashOf = (email: string, code: string): string => sha256(`${email}:${code}`);

async function spendCodeAllowance(services: Services, email: string, ip: string): Promise<void> {
  const message = 'Too many codes were asked for. Use the last one, or try again in an hour.';
  const spend = (key: string, perHour: number): Promise<void> =>
    spendAttempt(reading(services), { key: `sign-in:${key}`, perHour, message });
  await spend(`${email}:${ip}`, CODES_PER_HOUR.personAtAddress);
  await spend(ip, CODES_PER_HOUR.address);
  await spend(email, CODES_PER_HOUR.person);
}

export async function sendSignInCode(
  services: Services,
  email: string,
  ip: string,
): Promise<RouteResponse<'requestSignInCode'>> {
  const { db, clock, mailer } = services;
  await spendCodeAllowance(services, email, ip);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    codeHash: hashOf(email, code),
    tries: 0,
    expiresAtMs: clock.nowMs() + CODE_MINUTES * MINUTE_MS,
  };
  await db
    .insertInto('signInCodes')
    .values({ email, ...stored })
    .onConflict((row) => row.column('email').doUpdateSet(stored))
    .execute();

  if (!mailer) {
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
    return { sentBy: 'terminal' };
  }
  await mailer.send({
    to: email,
    subject: `${code} is your Fitness Accountability code`,
    text: `Your sign-in code is ${code}. It works for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this message.`,
  });
  return { sentBy: 'email' };
}

export async function signInWithCode(services: Services, email: string, code: string): Promise<SignedIn> {
  const expired = invalid('code-expired', 'That code has expired or was tried too often. Ask for a new one.');
  // The try is committed on its own, so that a wrong guess counts.
  const { codeHash } = await services.db
    .updateTable('signInCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAtMs', '>', services.clock.nowMs())
    .returning('codeHash')
    .executeTakeFirstOrThrow(() => expired);
  if (codeHash !== hashOf(email, code))
    throw invalid('wrong-code', 'That code is not right. Check it and try again.');

  return transact(services, async (tx) => {
    await tx.db
      .deleteFrom('signInCodes')
      .where((row) => row.and({ email, codeHash }))
      .returning('email')
      .executeTakeFirstOrThrow(() => expired);
    return startSession(tx, await accountFor(tx, email));
  });
}
