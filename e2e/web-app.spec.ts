import { expect, test } from './support';

test('the script is sent compressed and cached for good, and the service worker is always rechecked', async ({
  server,
}) => {
  const page = await (await fetch(server.url)).text();
  const [script] = /\/_expo\/[^"]+\.js/.exec(page) ?? [];
  const headersOf = async (path) =>
    (await fetch(server.url + path, { method: 'HEAD', headers: { 'accept-encoding': 'br' } })).headers;

  expect((await headersOf(script)).get('content-encoding')).toBe('br');
  expect((await headersOf(script)).get('cache-control')).toContain('immutable');
  expect((await headersOf('/service-worker.js')).get('cache-control')).toBe('no-cache');
});
