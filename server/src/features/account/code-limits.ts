import { DAY_MS } from '@fitness/core';
import { type Budget, type Refund, spendAttempt } from '../../platform/rate-limits';
import type { ReadContext } from '../../platform/transaction';

// A whole gym may share one network, so its allowance is far above one person's.
export const MAILS_PER_HOUR = { addressFromNetwork: 5, address: 10, network: 300 };

/** A try at a short code costs one chance for each short code that it could match. */
export const CHANCES_PER_DAY = { addressFromNetwork: 10, address: 25 };

/** When either is spent, only long codes work. So they bound guessing, and lock nobody out. */
export function chancesAt(email: string, network: string): Budget[] {
  return [
    { key: `guess:${email}:${network}`, limit: CHANCES_PER_DAY.addressFromNetwork, windowMs: DAY_MS },
    { key: `guess:${email}`, limit: CHANCES_PER_DAY.address, windowMs: DAY_MS },
  ];
}

/** The plain spelling of an address: no "+tag", and at Gmail no dots. For limits only, never to find an account. */
export function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

/** Returns a way to give the address its mail back. The network does not get its own back. */
export async function spendMail(context: ReadContext, email: string, network: string): Promise<Refund> {
  const account = await context.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  const mailbox = mailboxOf(email);
  // An address with an allowance of its own runs out only by being sent codes, which its owner can use.
  const [address, advice] =
    account || email === mailbox
      ? [email, 'Use the long code in the latest e-mail']
      : [`aliases:${mailbox}`, `Use one that you have, sign up as ${mailbox}`];
  const message = `Too many codes were asked for. ${advice}, or try again in an hour.`;

  // First, so that a network with nothing left stores no row for each address that it asks for.
  const refundNetwork = await spendAttempt(context, {
    key: `sign-in:${network}`,
    perHour: MAILS_PER_HOUR.network,
    message: 'Too many codes were asked for from this network. Use another one, or try again in an hour.',
  });
  const refundFromNetwork = await spendAttempt(context, {
    key: `sign-in:${address}:${network}`,
    perHour: MAILS_PER_HOUR.addressFromNetwork,
    message,
  }).catch(async (error: unknown) => {
    // One impatient person must not use up a gym's allowance.
    await refundNetwork();
    throw error;
  });
  const refund = await spendAttempt(context, {
    key: `sign-in:${address}`,
    perHour: MAILS_PER_HOUR.address,
    message,
  });
  return () => Promise.all([refundFromNetwork(), refund()]);
}
