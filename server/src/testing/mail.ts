import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { unescape } from 'node:querystring';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export type Tls = 'implicit' | 'starttls';

export interface MailServer {
  url: string;
  /** `message` is as it was sent, and the others are decoded from it. */
  inbox: { to: string[]; message: string; subject: string; text: string }[];
  connections: number;
  /** While set, every connection is turned away. */
  failing: boolean;
  /** While set, every recipient gets this reply. */
  recipientReply?: { responseCode: number; message: string };
  /** While set, each mail is kept and its connection is cut with no reply. */
  dropsAfterData?: boolean;
  /** Greets nobody until the returned function is called. */
  hang(): () => void;
  stop(): Promise<void>;
}

const unquoted = (quoted: string): string => unescape(quoted.replaceAll('=\r\n', '').replaceAll('=', '%'));

function subjectOf(message: string): string {
  const subject = /^Subject: (.*)/m.exec(message)?.[1] ?? '';
  return subject.replace(/=\?UTF-8\?Q\?(.*?)\?=/g, (_, word: string) => unquoted(word.replaceAll('_', ' ')));
}

function bodyOf(message: string): string {
  const body = message.slice(message.indexOf('\r\n\r\n'));
  return message.includes('quoted-printable') ? unquoted(body) : body;
}

/** A real SMTP server on a loopback port, which lasts for the running test. Its certificate is self-signed. */
export async function mailServerForTest(tls?: Tls): Promise<MailServer> {
  let awake = Promise.resolve();
  const sockets = new Map<number | undefined, Socket>();
  const smtp = new SMTPServer({
    secure: tls === 'implicit',
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, done) {
      mail.connections++;
      void awake.then(() => done(mail.failing ? new Error('Out of service') : undefined));
    },
    onMailFrom: (_address, { secure }, done) =>
      done(tls && !secure ? new Error('TLS is required') : undefined),
    onRcptTo: (_address, _session, done) =>
      done(mail.recipientReply && Object.assign(new Error(), mail.recipientReply)),
    async onData(stream, { envelope, remotePort }, done) {
      const message = await text(stream);
      mail.inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message,
        subject: subjectOf(message),
        text: bodyOf(message),
      });
      if (mail.dropsAfterData) sockets.get(remotePort)?.destroy();
      else done();
    },
  });
  smtp.server.on('connection', (socket) => sockets.set(socket.remotePort, socket));
  // A client that distrusts the certificate hangs up in the middle of the handshake.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mail: MailServer = {
    url: `${tls === 'implicit' ? 'smtps' : 'smtp'}://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox: [],
    connections: 0,
    failing: false,
    hang() {
      let wake: () => void;
      awake = new Promise((resolve) => (wake = resolve));
      return () => wake();
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  onTestFinished(mail.stop);
  return mail;
}
