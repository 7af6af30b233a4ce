import { LONG_CODE, type RouteResponse, SECOND_MS, SHORT_CODE } from '@fitness/core';
import { type Mail, mayHaveArrived } from '../../platform/mail';
import { trySpending } from '../../platform/rate-limits';
import type { Services } from '../../platform/services';
import { type ReadContext, readContext } from '../../platform/transaction';
import { chancesAt, spendMail } from './code-limits';
import { type Codes, issueCodes, readLiveCodes } from './sign-in-codes';

/** Well inside the ten seconds after which the app gives a request up. */
export const MAIL_WAIT_MS = 5 * SECOND_MS;

function mailWith({ short, long }: Codes, to: string): Mail {
  const code = short ?? long;
  return {
    to,
    subject: `${code} is your Fitness Accountability code`,
    paragraphs: [
      `Your sign-in code is ${code}. It works for ${(short ? SHORT_CODE : LONG_CODE).minutes} minutes.`,
      short
        ? `If it is refused, enter this long code, which works for ${LONG_CODE.minutes} minutes:\n${long}`
        : 'It is a long code, because many wrong ones were tried for this address.',
      'If you did not ask for it, ignore this message.',
    ],
  };
}

function printCodes({ short, long }: Codes, email: string): void {
  const fallback = short ? `If it is refused, enter this long code: ${long}\n` : '';
  process.stdout.write(`Sign-in code for ${email}: ${short ?? long}\n${fallback}`);
}

async function canTryAnotherShortCode(
  context: ReadContext,
  email: string,
  network: string,
): Promise<boolean> {
  const live = await readLiveCodes(context, email, 'short');
  const refund = await trySpending(context, chancesAt(email, network), live.length + 1);
  await refund?.();
  return refund !== undefined;
}

/** Whether the mail server has yet to say yes or no, and may never. */
function isUnconfirmed(sending: Promise<void>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, MAIL_WAIT_MS, true);
    sending
      .finally(() => clearTimeout(timer))
      .then(
        () => resolve(false),
        (error: Error) => (mayHaveArrived(error) ? resolve(true) : reject(error)),
      );
  });
}

export async function sendSignInCode(
  services: Services,
  email: string,
  network: string,
): Promise<RouteResponse<'requestSignInCode'>> {
  const { mailer, settings, log } = services;
  // A public server's output is kept, and read by more people than may sign in as anyone.
  if (!mailer && settings.PUBLIC_URL) return { sentBy: 'operator' };

  const context = readContext(services);
  const refund = await spendMail(context, email, network);
  const withShort = await canTryAnotherShortCode(context, email, network);
  // Stored first, since a mail can arrive before its server has answered.
  const codes = await issueCodes(context, email, { withShort });
  if (!mailer) {
    printCodes(codes, email);
    return { sentBy: 'terminal' };
  }

  const sending = mailer.send(mailWith(codes, email)).catch(async (error: Error) => {
    if (!mayHaveArrived(error)) await Promise.all([codes.cancel(), refund()]);
    throw error;
  });
  if (!(await isUnconfirmed(sending))) return { sentBy: 'email' };
  sending.catch((err: unknown) => log.error({ err }, 'A sign-in code may not have been mailed'));
  return { sentBy: 'email', delayed: true };
}
