import { createTransport } from 'nodemailer';
import type SMTPConnection from 'nodemailer/lib/smtp-connection';
import { invalid, unavailable } from './refusal';
import type { Settings } from './settings';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

const BAD_MAILBOX_REPLIES = [501, 550, 551, 553];
/** Such as "relaying denied", which is about our account with the mail server and not about the address. */
const POLICY_STATUS = /\b5\.7\.\d/;

function isAddressRejected(error: unknown): boolean {
  const { command, responseCode = 0, response = '' } = error as SMTPConnection.SMTPError;
  return command === 'RCPT TO' && BAD_MAILBOX_REPLIES.includes(responseCode) && !POLICY_STATUS.test(response);
}

/** Null when no mail server is set. */
export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const from = MAIL_FROM ?? `Fitness Accountability <no-reply@${new URL(PUBLIC_URL ?? SMTP_URL).hostname}>`;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        if (isAddressRejected(error))
          throw invalid('address-rejected', 'That address does not accept e-mail. Check it and try again.');
        throw unavailable('The e-mail could not be sent just now. Try again in a moment.', error);
      }
    },
  };
}
