import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, connect as dial } from 'node:net';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { Client, GYM, Person, administer } from '../server/src/testing';
import { mailServerForTest } from '../server/src/testing/mail';
import { pair } from '../server/src/testing/partners';
import { listen } from '../server/src/testing/sockets';
import { storageForTest } from '../server/src/testing/vitest';
import { POSTGRES_URL, processForTest, untilAnswered } from './support';

const TRY_AGAIN = { status: 503, code: 'unavailable', message: expect.stringContaining('Try again') };
const PATIENTLY = { timeout: 30_000 };

const say = (person, chatId, id = randomUUID()) =>
  person.call('sendMessage', { body: { id, chatId, body: 'Hi' } });

test.runIf(process.platform === 'linux')(
  'a full disk refuses writes until there is room, and the log names no secret',
  async () => {
    const server = await processForTest({ ...(await storageForTest('')), LOG_LEVEL: 'debug' });
    const [ada, ben] = [await Person.signIn(server), await Person.signIn(server)];
    const { token } = await ada.call('createInvite', { body: {} });
    const body = await ada.draftCheckIn();
    const writes = [
      () => ada.uploadPhoto(),
      () => ada.call('createCheckIn', { body }),
      () => ben.call('acceptInvite', { params: { token } }),
    ];
    // The system then fails every write to a file, as it does when the disk is full.
    const limitFileSize = (bytes) => execa`prlimit --pid ${server.pid} --fsize=${bytes}:unlimited`;

    await limitFileSize(0);
    for (const write of writes) await expect(write()).rejects.toMatchObject(TRY_AGAIN);
    expect((await ada.call('getHome')).week.sessions).toBe(0);

    await limitFileSize('unlimited');
    for (const write of writes) await write();
    expect((await ada.call('getHome')).week.sessions).toBe(1);

    const log = server.printed.join('');
    expect(log).toContain('/invites/:token/accept');
    for (const secret of [ada.token, ben.token, token, ada.email, `${GYM.lat},`, `${GYM.lng},`])
      expect(log).not.toContain(secret);
  },
);

test.runIf(POSTGRES_URL)(
  'two processes outlive three restarts of PostgreSQL, and events cross again',
  async () => {
    const storage = await storageForTest(POSTGRES_URL);
    const database = new URL(storage.DATABASE_URL).pathname.slice(1);
    const [first, second] = await Promise.all([processForTest(storage), processForTest(storage)]);
    const [ada, ben] = [await Person.signIn(first), await Person.signIn(second)];
    const chatId = await pair(ada, ben);

    for (let restart = 0; restart < 3; restart += 1) {
      const stale = await listen(second, ben);
      // What a restart does to its clients, without disturbing the other tests' databases.
      await administer(POSTGRES_URL, `alter database ${database} allow_connections false`);
      await administer(
        POSTGRES_URL,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database}'`,
      );
      const id = randomUUID();
      await expect(say(ada, chatId, id)).rejects.toMatchObject(TRY_AGAIN);
      await expect(ben.call('getHome')).rejects.toMatchObject(TRY_AGAIN);

      await administer(POSTGRES_URL, `alter database ${database} allow_connections true`);
      // An app that may have missed events is made to connect again, and so to catch up.
      await expect.poll(() => stale.socket.connected, PATIENTLY).toBe(false);
      const { heard } = await listen(second, ben);
      await say(ada, chatId, id);
      await expect
        .poll(() => heard, PATIENTLY)
        .toContainEqual(['message:new', expect.objectContaining({ id })]);
    }
    expect((await ben.call('listMessages', { params: { chatId }, query: {} })).messages).toHaveLength(3);
  },
);

test('a dead mail server fails a sign-in code until it is back', async () => {
  const mail = await mailServerForTest();
  const server = await processForTest({ ...(await storageForTest('')), SMTP_URL: mail.url });
  const askForCode = () =>
    new Client(server).call('requestSignInCode', { body: { email: 'ada@example.com' } });

  mail.failing = true;
  await expect(askForCode()).rejects.toMatchObject(TRY_AGAIN);
  mail.failing = false;
  await askForCode();
  expect(mail.inbox).toHaveLength(1);
});

/** Passes connections on to an address, and drops them all while `isDown` is set. */
async function relayTo(address) {
  const url = new URL(address);
  const [open, port] = [new Set(), Number(url.port)];
  const relay = {
    isDown: false,
    cut: () => open.forEach((socket) => socket.destroy()),
    /** The connections so far stay open, and nothing more crosses them. */
    silence: () => open.forEach((socket) => socket.unpipe()),
  };
  const listener = createServer((socket) => {
    if (relay.isDown) return socket.destroy();
    const onward = dial(port, url.hostname);
    for (const end of [socket, onward]) open.add(end.on('error', relay.cut));
    socket.pipe(onward).pipe(socket);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (relay.cut(), listener.close()));
  url.port = listener.address().port;
  return Object.assign(relay, { url: url.href });
}

test.runIf(POSTGRES_URL && process.env.TEST_S3_URL)(
  'a dead photo store fails only photos, until it is back',
  async () => {
    const storage = await storageForTest(POSTGRES_URL);
    const store = await relayTo(storage.S3_URL);
    const ada = await Person.signIn(await processForTest({ ...storage, S3_URL: store.url }));
    const photoKey = await ada.uploadPhoto();
    const download = () => ada.call('getPhoto', { params: { photoKey }, query: {} });

    store.isDown = true;
    store.cut();
    await expect(ada.uploadPhoto()).rejects.toMatchObject(TRY_AGAIN);
    await expect(download()).rejects.toMatchObject(TRY_AGAIN);
    expect(await ada.checkIn({ photoKey })).toMatchObject({ counted: true });

    store.isDown = false;
    await ada.uploadPhoto();
    expect((await download()).length).toBeGreaterThan(0);
  },
);

test.runIf(POSTGRES_URL && process.env.TEST_S3_URL)(
  'a database and a photo store that go silent are given up on, and connected to again',
  async () => {
    const storage = await storageForTest(POSTGRES_URL);
    const [database, store] = [await relayTo(storage.DATABASE_URL), await relayTo(storage.S3_URL)];
    // A timeout that only a weak reference keeps would not outlast this.
    const collecting = ['--expose-gc', '--import', 'data:text/javascript,setInterval(gc,1000)'];
    const [first, second] = await Promise.all([
      processForTest({ ...storage, DATABASE_URL: database.url }),
      processForTest({ ...storage, S3_URL: store.url }, collecting),
    ]);
    const [ada, ben] = [await Person.signIn(first), await Person.signIn(second)];
    const photoKey = await ben.uploadPhoto();
    const requests = [
      () => ada.call('getHome'),
      () => ben.call('getPhoto', { params: { photoKey }, query: {} }),
    ];

    database.silence();
    store.silence();
    await Promise.all(requests.map((request) => expect(request()).rejects.toMatchObject(TRY_AGAIN)));
    database.cut();
    store.cut();
    await Promise.all(requests.map(untilAnswered));
  },
  60_000,
);
