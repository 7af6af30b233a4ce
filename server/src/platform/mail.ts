import { createTransport } from 'nodemailer';
import { unavailable } from './refusal';
import type { Settings } from './settings';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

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
        throw unavailable('The e-mail could not be sent just now. Try again in a moment.', error);
      }
    },
  };
}
