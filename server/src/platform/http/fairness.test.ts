import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fitness/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { makePhoto, stallUpload } from '../../testing';
import { pair } from '../../testing/partners';
import { hearEverything, listen } from '../../testing/sockets';
import { serverForTest } from '../../testing/vitest';

test('a burst down one socket keeps its order, and others are heard before it ends', async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const chatId = await pair(ada, ben);
  const [hers, his] = [await listen(server, ada), await listen(server, ben)];
  const seqOfNext = async ({ socket }) =>
    (await socket.emitWithAck('message:send', { id: randomUUID(), chatId, body: 'Hi' })).message.seq;

  const interruption = new Promise((resolve) =>
    his.socket.once('message:new', () => resolve(seqOfNext(his))),
  );
  const burst = await Promise.all(Array.from({ length: 150 }, () => seqOfNext(hers)));
  expect(burst).toEqual(burst.toSorted((a, b) => a - b));
  expect(await interruption).toBeLessThan(burst.at(-1));
});

test("one account's stalled uploads are bounded, hold up nobody else, and free their turns when dropped", async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const photo = Buffer.concat([await makePhoto()], 20_000);
  const stalled = Array.from({ length: 209 }, () => stallUpload(server.url, ada.token, photo));
  const drop = () => stalled.forEach((upload) => upload.destroy());
  onTestFinished(drop);

  const answers = stalled.map((upload) => new Promise((resolve) => upload.once('response', resolve)));
  expect((await Promise.race(answers)).statusCode).toBe(429);
  await ben.uploadPhoto(photo);
  await ada.call('getHome');

  drop();
  const status = async () => (await ada.send('uploadPhoto', { file: photo })).status;
  await expect.poll(status, { timeout: 30_000 }).toBe(200);
});

test("a socket past an account's limit closes its oldest, and nobody else's", async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const sockets = [(await listen(server, ben)).socket];
  for (let open = 0; open <= LIMITS.sockets; open += 1) sockets.push((await listen(server, ada)).socket);
  await hearEverything(server, sockets.at(-1));
  const closed = sockets.filter(({ id }) => !server.services.io.sockets.sockets.has(id));
  expect(closed.map((socket) => sockets.indexOf(socket))).toEqual([1]);
});

test.each(['40', '4 '])(
  'a connection that keeps sending the handshake "%s" is closed after ten',
  async (packet) => {
    const server = await serverForTest();
    const polling = `${server.url}/socket.io/?EIO=4&transport=polling`;
    const { sid } = JSON.parse((await (await fetch(polling)).text()).slice(1));
    const lookups = vi.spyOn(server.services.db, 'executeQuery');
    await fetch(`${polling}&sid=${sid}`, { method: 'POST', body: Array(1000).fill(packet).join('\x1e') });
    expect(lookups).toHaveBeenCalledTimes(10);
  },
);
