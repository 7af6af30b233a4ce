import { once } from 'node:events';
import { chown, readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../../testing/command';
import { listPhotoFiles, readEveryTable } from '../../testing/contents';
import { mailServerForTest } from '../../testing/mail';
import { TWO_SERVERS, serverForTest, storageForTest } from '../../testing/vitest';

async function installation() {
  const [server, mail] = [await serverForTest(), await mailServerForTest()];
  const { DATA_DIR, DATABASE_URL, S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = server.services.settings;
  const storage = { DATA_DIR, DATABASE_URL, S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
  const check = (changes = {}, words = [' Ada@Example.com']) =>
    runCommand({ ...storage, PUBLIC_URL: server.url, SMTP_URL: mail.url, ...changes }, 'check', ...words);
  return { server, mail, check, DATA_DIR };
}

/** Passes plain requests on, and no WebSockets. */
async function plainProxyTo(url) {
  const proxy = createServer((request, response) => {
    fetch(url + request.url).then(
      async (answer) => response.writeHead(answer.status).end(await answer.text()),
      () => response.writeHead(502).end(),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}

test('a sound installation passes, sends one mail and is left as it was', TWO_SERVERS, async () => {
  const { server, mail, check } = await installation();
  const before = await readEveryTable(server);
  const { code, out, err } = await check();
  expect({ code, err, results: out.match(/^\S+/gm) }).toEqual({
    code: 0,
    err: '',
    results: Array(6).fill('ok'),
  });
  expect(mail.inbox).toMatchObject([{ to: ['ada@example.com'] }]);
  expect(await readEveryTable(server)).toEqual(before);
  expect(await listPhotoFiles(server)).toEqual([]);
});

test('one run names every fault, each with its remedy', async () => {
  const { mail, check, DATA_DIR } = await installation();
  await writeFile(join(DATA_DIR, 'photos'), 'A file is in the way');
  mail.recipientReply = { responseCode: 550, message: '5.7.1 Sender not allowed' };
  const anotherInstallation = await serverForTest({ DATABASE_URL: '' });
  const { code, out } = await check({ PUBLIC_URL: anotherInstallation.url, TMPDIR: join(DATA_DIR, 'gone') });
  expect(code).toBe(1);
  expect(out).toMatch(/FAILED +Photo store +ENOTDIR.*\n +Let the server's user write/);
  expect(out).toMatch(/FAILED +Temporary folder +ENOENT.*\n.*TMPDIR/);
  expect(out).toMatch(/FAILED +Public address +Something other than this server.*\n +Point the name/);
  expect(out).toMatch(/skipped +Live events/);
  expect(out).toMatch(/FAILED +Mail .*Sender not allowed\n +Set MAIL_FROM/);
});

test('a proxy that drops sockets is told from one whose server is down', async () => {
  const { server, mail, check } = await installation();
  const PUBLIC_URL = await plainProxyTo(server.url);
  expect((await check({ PUBLIC_URL }, [])).out).toMatch(
    /ok +Public address.*\nFAILED +Live events.*\n.*Upgrade.*\nok +Mail +connected/,
  );
  expect(mail.inbox).toEqual([]);

  await server.halt();
  const { out } = await check({ PUBLIC_URL, SMTP_URL: mail.url.replace('smtp://', 'smtps://ada:hunter2@') });
  expect(out).toMatch(/answered 502.\n +Start the server/);
  expect(out).toMatch(/FAILED +Mail.*\n +Use smtps:\/\/ for port 465/);
  expect(out).not.toContain('hunter2');
});

test('a database of another release is not migrated', async () => {
  const { server, check } = await installation();
  await server.services.db.deleteFrom('migrations').where('name', '=', '010-profile-photos').execute();
  expect((await check()).out).toMatch(/FAILED +Database +Its tables are those of another release/);
});

test('an empty folder fails, and gets no database', async () => {
  const { DATA_DIR } = await storageForTest('');
  const { code, out } = await runCommand({ DATA_DIR: join(DATA_DIR, 'mistyped') }, 'check');
  expect(code).toBe(1);
  expect(out).toMatch(/FAILED +Database.*no database in.*\n +Start the server/);
  expect(out).toMatch(/FAILED +Mail +SMTP_URL is not set/);
  expect(await readdir(DATA_DIR)).toEqual([]);
});

test.runIf(process.getuid?.() === 0)("root leaves no files in another user's folder", async () => {
  const { DATA_DIR } = await storageForTest('');
  await chown(DATA_DIR, 1234, 1234);
  expect(await runCommand({ DATA_DIR }, 'check')).toMatchObject({
    code: 1,
    err: expect.stringContaining("as the server's user"),
  });
  expect(await readdir(DATA_DIR)).toEqual([]);
});
