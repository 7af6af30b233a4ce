import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface MailServer {
  url: string;
  inbox: { to: string[]; message: string }[];
  /** While set, every connection is turned away. */
  failing: boolean;
  /** While set, every recipient gets this reply. */
  recipientReply?: { responseCode: number; message: string };
  stop(): Promise<void>;
}

/** A real SMTP server on a loopback port, which lasts for the running test. */
export async function mailServerForTest(): Promise<MailServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(mail.failing ? new Error('Out of service') : undefined),
    onRcptTo: (_address, _session, done) =>
      done(mail.recipientReply && Object.assign(new Error(), mail.recipientReply)),
    async onData(stream, { envelope }, done) {
      mail.inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mail: MailServer = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox: [],
    failing: false,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  onTestFinished(mail.stop);
  return mail;
}
