import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from './platform/clock';
import { Client, Person } from './testing';
import { EXECUTABLE } from './testing/command';
import { serverForTest, storageForTest } from './testing/vitest';

function launch(environment) {
  const child = spawn(process.execPath, [EXECUTABLE], {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
  const exited = once(child, 'exit').then(([code]) => code);
  const complaints = text(child.stderr);
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const stop = (signal) => child.kill(signal) && exited;
  onTestFinished(() => stop('SIGKILL'));

  async function printed(pattern) {
    const { value, done } = await lines.next();
    if (done) throw new Error(await complaints);
    return pattern.exec(value)?.[0] ?? printed(pattern);
  }
  const listening = async () => ({ url: await printed(/http:\S+/), clock: systemClock });
  return { exited, complaints, stop, printed, listening };
}

test('two processes start at once on an empty database, and count one check-in a day between them', async () => {
  const environment = { ...(await storageForTest()), DEMO_SIGN_IN: '1' };
  const processes = [launch(environment), launch(environment)];
  const hosts = await Promise.all(processes.map(({ listening }) => listening()));
  const devices = await Promise.all(hosts.map((host) => Person.signIn(host, { email: 'ada@example.com' })));

  const capturedAt = new Date().toISOString();
  const answers = await Promise.all([...devices, ...devices].map((device) => device.checkIn({ capturedAt })));
  expect(answers.filter(({ counted }) => counted)).toHaveLength(1);
  expect(await Promise.all(processes.map(({ stop }) => stop('SIGTERM')))).toEqual([0, 0]);
});

test('with no mail server the code is printed, and the login survives a crash', async () => {
  const environment = await storageForTest();
  const first = launch(environment);
  const stranger = new Client(await first.listening());
  const email = 'ada@example.com';
  expect(await stranger.call('requestSignInCode', { body: { email } })).toEqual({ sentBy: 'terminal' });
  const code = await first.printed(/\d{6}$/);
  const { token, user } = await stranger.call('signInWithCode', { body: { email, code } });

  await first.stop('SIGKILL');
  expect(await new Client(await launch(environment).listening(), token).call('getMe')).toEqual(user);
});

test('a bad setting ends the process with one line', async () => {
  const { exited, complaints } = launch({ ...(await storageForTest()), PORT: 'eighty' });
  expect(await complaints).toBe('PORT must be a whole number from 0 to 65535.\n');
  expect(await exited).toBe(1);
});

test('a database from a newer release is refused', async () => {
  const server = await serverForTest();
  await server.services.db.insertInto('migrations').values({ name: '999-later' }).execute();
  await expect(server.restart()).rejects.toThrow('newer release');
});
