import { randomInt } from 'node:crypto';
import { MINUTE_MS, type RouteResponse, type SignedIn } from '@fitness/core';
import { sha256 } from '../../platform/hashing';
import { spendAttempt } from '../../platform/rate-limits';
import { invalid } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { readContext, transact } from '../../platform/transaction';
import { accountFor, createLogin } from './logins';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
// A whole gym may share one network address, so its allowance is far above one person's.
const CODES_PER_HOUR = { personAtAddress: 5, person: 10, address: 300 };

const hashOf = (email: string, code: string): string => sha256(`${email}:${code}`);

/** Returns a way to give the person their attempt back. The network address never gets its own back. */
async function spendCodeAllowance(
  services: Services,
  email: string,
  ip: string,
): Promise<() => Promise<unknown>> {
  const message = 'Too many codes were asked for. Use the last one, or try again in an hour.';
  const spend = (key: string, perHour: number): ReturnType<typeof spendAttempt> =>
    spendAttempt(readContext(services), { key: `sign-in:${key}`, perHour, message });
  const refundAtAddress = await spend(`${email}:${ip}`, CODES_PER_HOUR.personAtAddress);
  await spend(ip, CODES_PER_HOUR.address);
  const refundPerson = await spend(email, CODES_PER_HOUR.person);
  return () => Promise.all([refundAtAddress(), refundPerson()]);
}

async function storeCode({ db, clock }: Services, email: string, code: string): Promise<void> {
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
}

export async function sendSignInCode(
  services: Services,
  email: string,
  ip: string,
): Promise<RouteResponse<'requestSignInCode'>> {
  const { mailer } = services;
  const refund = await spendCodeAllowance(services, email, ip);
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  // Mailed before it is stored, so that an outage neither cancels the last code nor locks anyone out.
  try {
    await mailer?.send({
      to: email,
      subject: `${code} is your Fitness Accountability code`,
      text: `Your sign-in code is ${code}. It works for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this message.`,
    });
  } catch (error) {
    await refund();
    throw error;
  }
  await storeCode(services, email, code);

  if (!mailer) process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  return { sentBy: mailer ? 'email' : 'terminal' };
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
    return createLogin(tx, await accountFor(tx, email));
  });
}
