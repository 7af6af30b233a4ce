import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { bucketStore } from './bucket-store';
import { StoreOutage } from './store';

const KEYS = { S3_REGION: 'us-east-1', S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'secret' };

async function storeAnswering(...statuses) {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push(await text(request));
    response.writeHead(statuses.shift()).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const store = bucketStore(`http://127.0.0.1:${server.address().port}/photos`, KEYS);
  return { received, put: () => store.put('one.jpg', Buffer.from('photo')) };
}

test('a passing fault of the store is tried again, a lasting one is an outage, and a refusal is final', async () => {
  const passing = await storeAnswering(500, 200);
  await passing.put();
  expect(passing.received).toEqual(['photo', 'photo']);

  await expect((await storeAnswering(503, 503, 503, 200)).put()).rejects.toThrow(StoreOutage);
  await expect((await storeAnswering(403, 200)).put()).rejects.toThrow('403');
});
