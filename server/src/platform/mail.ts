import { type AppPath, SECOND_MS } from '@fitness/core';
import { type SendMailOptions, type Transporter, createTransport } from 'nodemailer';
import type SMTPConnection from 'nodemailer/lib/smtp-connection';
import { invalid, unavailable } from './refusal';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  /** Takes a POST that stops such mail. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
const REPLY_TIMEOUT_MS = 60 * SECOND_MS;

const BAD_MAILBOX_REPLIES = [501, 550, 551, 553];
/** Such as "relaying denied", which is about our account with the mail server and not about the address. */
const POLICY_STATUS = /\b5\.7\.\d/;

function isAddressRejected(error: unknown): boolean {
  const { command, responseCode = 0, response = '' } = error as SMTPConnection.SMTPError;
  return command === 'RCPT TO' && BAD_MAILBOX_REPLIES.includes(responseCode) && !POLICY_STATUS.test(response);
}

class Unconfirmed extends Error {}

/** The mail server was handed the whole mail, and then said neither yes nor no. */
export const mayHaveArrived = (failure: Error): boolean => failure.cause instanceof Unconfirmed;

function headersOf({ unsubscribeUrl }: Mail): SendMailOptions['headers'] {
  return {
    'Auto-Submitted': 'auto-generated',
    ...(unsubscribeUrl && {
      // Some mail programs miss it if it is folded or encoded.
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    }),
  };
}

/** The whole address of a page, unless the server knows none that a mail's reader could open. */
export function linkTo(
  { PUBLIC_URL, DEMO_SIGN_IN, PORT }: Settings,
  path: AppPath | `/api/${string}`,
): string | undefined {
  if (PUBLIC_URL) return PUBLIC_URL + path;
  return DEMO_SIGN_IN ? `http://localhost:${PORT}${path}` : undefined;
}

export function transportTo(url: string): Transporter {
  return createTransport({
    url,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: REPLY_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });
}

/** Null when no mail server is set. */
export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const from = MAIL_FROM ?? `Fitness Accountability <no-reply@${new URL(PUBLIC_URL ?? SMTP_URL).hostname}>`;
  return {
    async send(mail) {
      const transport = transportTo(SMTP_URL);
      let isHandedOver = false;
      transport.use('stream', ({ message }, done) => {
        message.processFunc((content) => content.once('end', () => (isHandedOver = true)));
        done();
      });
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: mail.to },
          headers: headersOf(mail),
          subject: mail.subject,
          text: mail.paragraphs.join('\n\n'),
        });
      } catch (error) {
        if (isAddressRejected(error))
          throw invalid('address-rejected', 'That address does not accept e-mail. Check it and try again.');
        const { message, responseCode } = error as SMTPConnection.SMTPError;
        const cause = isHandedOver && !responseCode ? new Unconfirmed(message) : error;
        throw unavailable('The e-mail could not be sent just now. Try again in a moment.', cause);
      }
    },
  };
}
