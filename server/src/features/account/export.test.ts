import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { say } from '../../testing/messages';
import { pair } from '../../testing/partners';
import { serverForTest } from '../../testing/vitest';
import { unzip } from '../../testing/zip';
import { exportAccount } from './export';

const PHOTO_BYTES = 300_000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

test('a slow download holds only the few photos that it is sending', async () => {
  const server = await serverForTest();
  const ada = await server.signIn();
  for (let made = 0; made < 12; made += 1) await ada.checkIn();
  const read = [];
  server.services.photos.get = async () => {
    const bytes = Buffer.alloc(PHOTO_BYTES);
    read.push(new WeakRef(bytes));
    return bytes;
  };

  const download = await exportAccount(server.services, ada.id);
  const chunks = download[Symbol.asyncIterator]();
  for (let receivedBytes = 0; receivedBytes < 9 * PHOTO_BYTES;) {
    receivedBytes += (await chunks.next()).value.length;
    await ada.call('getMe');
  }
  collectGarbage();
  expect(read.filter((photo) => photo.deref()).length).toBeLessThan(5);
  download.destroy();
});

test('messages of several pages and chats are all in the download, once each', async () => {
  const server = await serverForTest();
  const ada = await server.signIn();
  const sent = [];
  for (const count of [105, 2]) {
    const partner = await server.signIn();
    const chatId = await pair(ada, partner);
    await say(partner, chatId, 'Not hers');
    for (let said = 0; said < count; said += 1) sent.push((await say(ada, chatId, `"${said}"`)).id);
  }
  const { messages } = JSON.parse((await unzip(await ada.call('exportMe')))['data.json']);
  expect(messages.map(({ id }) => id).sort()).toEqual(sent.sort());
});
