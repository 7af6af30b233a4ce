import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { LIMITS } from '@fitness/core';
import { execa } from 'execa';
import getPort from 'get-port';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { ROOT_DIR } from '../scripts/lib/paths';
import { makePhoto } from '../server/src/testing';
import { runCommand } from '../server/src/testing/command';
import { mailServerForTest } from '../server/src/testing/mail';
import { serverForTest } from '../server/src/testing/vitest';

const PATIENCE = { timeout: 60_000 };

/** Caddy signs its own certificate, listens on one loopback port, and changes nothing on the machine. */
const LOOPBACK_OPTIONS = `{
  admin off
  local_certs
  skip_install_trust
  auto_https disable_redirects
  default_bind 127.0.0.1`;

/** Runs the shipped Caddyfile with its two addresses replaced. */
async function startCaddy(folder, publicUrl, serverUrl) {
  const shipped = await readFile(join(ROOT_DIR, 'deploy/Caddyfile'), 'utf8');
  const caddyfile = shipped
    .replace(/^{$/m, LOOPBACK_OPTIONS)
    .replace('train.example.com', new URL(publicUrl).host)
    .replace('127.0.0.1:3000', new URL(serverUrl).host);
  // Without them, Caddy would ask a public authority for a certificate.
  expect(caddyfile).toContain(LOOPBACK_OPTIONS);
  await writeFile(join(folder, 'Caddyfile'), caddyfile);

  const env = { PATH: process.env.PATH, HOME: folder, XDG_DATA_HOME: folder };
  const caddy = execa({ cwd: folder, env, extendEnv: false, reject: false })`caddy run`;
  onTestFinished(async () => {
    caddy.kill('SIGKILL');
    await caddy;
  });
  let log = '';
  caddy.stderr.on('data', (line) => (log += line));
  await vi.waitFor(() => expect(log).toContain('certificate obtained successfully'), PATIENCE);
  return { rootFile: join(folder, 'caddy/pki/authorities/local/root.crt'), readLog: () => log };
}

/** Unlike `fetch`, it can trust one authority and choose the address that it calls from. */
function httpsClient(origin, ca) {
  return async (path, body, { token = '', localAddress = '127.0.0.1', headers = {} } = {}) => {
    const encoded = body instanceof FormData ? new Response(body) : Response.json(body);
    const sent = request(`${origin}/api/v1${path}`, {
      method: 'POST',
      ca,
      localAddress,
      headers: { ...Object.fromEntries(encoded.headers), authorization: `Bearer ${token}`, ...headers },
    });
    const [response] = await once(sent.end(Buffer.from(await encoded.arrayBuffer())), 'response');
    return { status: response.statusCode, ...JSON.parse((await text(response)) || '{}') };
  };
}

test.runIf(which.sync('caddy', { nothrow: true }))('a crew starts behind the shipped Caddyfile', async () => {
  const mail = await mailServerForTest();
  const PUBLIC_URL = `https://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const settings = {
    PUBLIC_URL,
    SMTP_URL: mail.url,
    SIGN_UP: 'invited',
    DEMO_SIGN_IN: '0',
    DATABASE_URL: '',
  };
  const server = await serverForTest(settings);
  const { DATA_DIR } = server.services.settings;
  const check = (changes) => runCommand({ ...settings, DATA_DIR, ...changes }, 'check', 'ada@example.com');
  expect((await check()).out).toMatch(/ECONNREFUSED.*\n +Start the proxy/);

  const { rootFile, readLog } = await startCaddy(DATA_DIR, PUBLIC_URL, server.url);
  const trusting = { NODE_EXTRA_CA_CERTS: rootFile };
  expect((await check()).out).toContain('no trusted certificate');
  expect(await check(trusting)).toMatchObject({ code: 0, out: expect.not.stringContaining('FAILED') });

  // The organiser signs up and makes a group, and a friend signs up with its code.
  const ca = await readFile(rootFile, 'utf8');
  const post = httpsClient(PUBLIC_URL, ca);
  const signUp = async (email, groupCode) => {
    await post('/auth/code', { email });
    const [code] = /\b\d{6}\b/.exec(mail.inbox.at(-1).text);
    return post('/auth/verify', { email, code, groupCode });
  };
  const ada = await signUp('ada@example.com');
  const { code, chatId } = await post('/groups', { id: randomUUID(), name: 'Early Birds' }, ada);
  const ben = await signUp('ben@example.com', code);
  expect(await post('/groups/join', { code }, ben)).toMatchObject({ chatId });

  const [hers, his] = [ada, ben].map(({ token }) =>
    io(PUBLIC_URL, { auth: { token }, ca, transports: ['websocket'], forceNew: true, reconnection: false }),
  );
  onTestFinished(() => [hers, his].forEach((socket) => socket.close()));
  await once(his, 'connect');
  hers.emit('message:send', { id: randomUUID(), chatId, body: 'Welcome' });
  expect(await once(his, 'message:new')).toMatchObject([{ body: 'Welcome' }]);

  const form = new FormData();
  form.set('photo', new Blob([Buffer.concat([await makePhoto()], LIMITS.photoBytes)]), 'largest.jpg');
  expect(await post('/checkins/photo', form, ben)).toMatchObject({ photoKey: expect.any(String) });

  // One network may ask for five codes for an address, whatever it claims to be. Another has its own five.
  const askFrom = async (localAddress, claimed) => {
    const headers = { 'x-forwarded-for': `127.0.1.${claimed}` };
    return (await post('/auth/code', { email: 'cat@example.com' }, { localAddress, headers })).status;
  };
  for (const claimed of [1, 2, 3, 4, 5]) expect(await askFrom('127.0.0.2', claimed)).toBe(200);
  expect(await askFrom('127.0.0.2', 6)).toBe(429);
  expect(await askFrom('127.0.0.3', 6)).toBe(200);

  await server.restart({ TRUST_PROXY: '127.0.0.9' });
  expect((await check(trusting)).out).toMatch(/only the proxy's address.*\n.*TRUST_PROXY/);

  await server.halt();
  expect(await post('/invites/private-token/accept', {}, ben)).toEqual({ status: 502 });
  await vi.waitFor(() => expect(readLog()).toContain('"status":502'), PATIENCE);
  expect(readLog()).not.toContain('private-token');
});
