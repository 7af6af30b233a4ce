import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/vitest';

test('stopping answers a request that is under way, and waits neither for its connection nor for a spare one', async () => {
  const server = await serverForTest();
  const { port } = new URL(server.url);
  const [spare, busy] = [connect(port, '127.0.0.1'), connect(port, '127.0.0.1')];
  const body = JSON.stringify({ email: 'ada@example.com' });
  busy.write(
    'POST /api/v1/auth/demo HTTP/1.1\r\nhost: test\r\ncontent-type: application/json\r\n' +
      `expect: 100-continue\r\ncontent-length: ${body.length}\r\n\r\n`,
  );
  await once(busy, 'readable');

  const halted = server.halt();
  await text(spare);
  busy.write(body);
  expect(await text(busy)).toContain('200 OK');
  await halted;
});
