import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { LIMITS, utcDateOf } from '@fitness/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Person, makePhoto } from '../server/src/testing';
import { askToSkip, pair } from '../server/src/testing/partners';
import { listen } from '../server/src/testing/sockets';
import { storageForTest } from '../server/src/testing/vitest';
import { processForTest } from './support';

const HEAP_MB = 96;
const PEAK_MB = 300;

const tooLong = (limit) => 'x'.repeat(limit + 1);
const refusal = (status, words) => ({ status, message: expect.stringContaining(words) });

/** 400 megapixels in a few hundred kilobytes: over a gigabyte, if it were decoded. */
function hugePicture() {
  const raw = { width: 20_000, height: 20_000, channels: 1 };
  const pixels = Buffer.alloc(raw.width * raw.height);
  return sharp(pixels, { raw, limitInputPixels: false }).toColourspace('b-w').png().toBuffer();
}

test('input past each limit is refused under a memory cap, and the server goes on', async () => {
  const server = await processForTest(await storageForTest(''), [`--max-old-space-size=${HEAP_MB}`]);
  const [ada, ben] = [await Person.signIn(server), await Person.signIn(server)];
  await ada.saveRoutine();
  const chatId = await pair(ada, ben);
  const text = (body) => ({ id: randomUUID(), chatId, body });
  const hash = 'a'.repeat(64);
  const [heavyPhoto, picture] = [
    Buffer.concat([await makePhoto()], 4 * LIMITS.photoBytes),
    await hugePicture(),
  ];

  const cases = [
    [() => ada.uploadPhoto(heavyPhoto), refusal(413, '10 MB')],
    [() => ada.uploadPhoto(picture), refusal(413, '52 megapixels')],
    [() => ada.call('sendMessage', { body: text(tooLong(LIMITS.jsonBytes)) }), refusal(413, '1 MB')],
    [() => ada.call('sendMessage', { body: text(tooLong(LIMITS.messageCharacters)) }), refusal(400, '2,000')],
    [() => askToSkip(ada, ben, utcDateOf(Date.now()), tooLong(LIMITS.reasonCharacters)), refusal(400, '280')],
    [
      () => ada.call('updateMe', { body: { displayName: tooLong(LIMITS.nameCharacters) } }),
      refusal(400, '40'),
    ],
    [
      () =>
        ada.call('matchContacts', {
          body: { phoneHash: hash, contactHashes: Array(LIMITS.contactHashes + 1).fill(hash) },
        }),
      refusal(400, '10,000'),
    ],
    [() => ada.savePlace(), refusal(409, '50')],
    [async () => pair(ada, await Person.signIn(server)), refusal(409, '50')],
  ];
  for (let saved = 0; saved < LIMITS.places; saved += 1) await ada.savePlace();
  for (let paired = 1; paired < LIMITS.partners; paired += 1) await pair(ada, await Person.signIn(server));
  for (const [send, expected] of cases) {
    await Promise.all([1, 2, 3].map(() => expect(send()).rejects.toMatchObject(expected)));
  }

  const { socket } = await listen(server, ada);
  const answer = await socket.emitWithAck('message:send', text(tooLong(LIMITS.messageCharacters)));
  expect(answer.error.message).toContain('2,000');
  await expect(socket.emitWithAck('message:send', text(tooLong(LIMITS.photoBytes)))).rejects.toThrow(
    'disconnected',
  );

  expect(await ada.checkIn()).toMatchObject({ counted: true });
  if (process.platform === 'linux') {
    const [, peakKb] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${server.pid}/status`, 'utf8'));
    expect(peakKb / 1024).toBeLessThan(PEAK_MB);
  }
});
