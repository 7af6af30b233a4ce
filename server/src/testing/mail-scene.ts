import type { RouteRequest } from '@fitness/core';
import type { MovableClock } from './clock';
import { type MailServer, type Tls, mailServerForTest } from './mail';
import { pair } from './partners';
import type { Person } from './person';
import type { TestServer } from './server';
import { runJobsAt, serverForTest } from './vitest';

interface MailScene {
  server: TestServer<MovableClock>;
  mail: MailServer;
  ada: Person;
  ben: Person;
  chatId: string;
  /** Runs the jobs at each time in January 2027, such as `04T12:02`. Returns the new mails as "Reader: subject". */
  mailedBy(...times: string[]): Promise<string[]>;
}

/** Two partners on a server with mail. Only Ada has a routine. */
export async function mailScene(tls?: Tls): Promise<MailScene> {
  const mail = await mailServerForTest(tls);
  const server = await serverForTest({ SMTP_URL: mail.url, LOG_LEVEL: 'silent' });
  const [ada, ben] = [
    await server.signIn({ displayName: 'Ada' }),
    await server.signIn({ displayName: 'Ben' }),
  ];
  await ada.saveRoutine();
  const chatId = await pair(ada, ben);
  const names = { [ada.email]: 'Ada', [ben.email]: 'Ben' };

  async function mailedBy(...times: string[]): Promise<string[]> {
    const before = mail.inbox.length;
    for (const time of times) {
      await runJobsAt(server, `2027-01-${time}Z`);
      await server.mailSent();
    }
    return mail.inbox
      .slice(before)
      .map(({ to, subject }) => `${names[to.join()]}: ${subject}`)
      .sort();
  }
  return { server, mail, ada, ben, chatId, mailedBy };
}

export function switchTopic(
  person: Person,
  topic: RouteRequest<'switchTopic'>['params']['topic'],
  enabled: boolean,
): Promise<void> {
  return person.call('switchTopic', { params: { topic }, body: { enabled } });
}
