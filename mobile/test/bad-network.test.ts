import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@fitness/core';
import { expectEveryWriteArrived, planEveryWrite } from './every-write';
import { Phone, eventually } from './phone';
import { Relay, seededRandom } from './relay';
import { FORMATS, launchAsAda, manifestOf } from './samples/sample';
import { serverForFile } from './server';

/** NETWORK_SEEDS=50 tries more. */
const SEEDS = Array.from({ length: Number(process.env.NETWORK_SEEDS ?? 1) }, (_, index) => index + 1);
const FAULT_SHARE = 0.4;
const RESTART_SHARE = 0.1;
const SPEED_UP = 50;
const SHORTEST_TIMEOUT_MS = 10 * SECOND_MS;

const format = FORMATS.at(-1)!;
const server = serverForFile();
let phone: Phone;
let relay: Relay;

// The app must retry by itself, so its waits are shortened. Its timeouts are not.
beforeAll(() => {
  const { setTimeout, setInterval } = globalThis;
  Object.assign(globalThis, {
    setTimeout: (run: () => void, ms = 0) =>
      setTimeout(run, ms >= SECOND_MS / 2 && ms < SHORTEST_TIMEOUT_MS ? ms / SPEED_UP : ms),
    setInterval: (run: () => void, ms: number) => setInterval(run, ms / SPEED_UP),
  });
});
afterEach(() => {
  phone.quit();
  relay.stop();
});

async function start(seed: number) {
  const dataDir = await server.openSample(format);
  relay = new Relay(server.url, seededRandom(`relay ${seed}`));
  await relay.start();
  phone = new Phone(relay);
  await launchAsAda(phone, format);
  return dataDir;
}

const unsent = () => phone.writes.filter(phone.app.isUnsent);

test.each(SEEDS)(
  'every kind of write arrives once and in order over a bad network, seed %i',
  async (seed) => {
    await start(seed);
    const random = seededRandom(`user ${seed}`);
    const steps = await planEveryWrite(phone);
    relay.faultShare = FAULT_SHARE;
    for (const step of steps) {
      await step();
      await sleep(random() * 60);
      if (random() >= RESTART_SHARE) continue;
      relay.cutAll();
      await phone.launch();
    }

    await eventually(() => expect(unsent()).toEqual([]), 60 * SECOND_MS);
    expect(phone.writes.filter(phone.app.needsAttention)).toEqual([]);
    expect(phone.writes).toHaveLength(steps.length);
    await expectEveryWriteArrived(server, phone.login!.userId, manifestOf(format).nowMs);
    expect(relay.faults).toEqual(
      expect.arrayContaining(['http cut', 'http lost reply', 'http 503', expect.stringMatching(/^socket/)]),
    );
  },
  120_000,
);

test('every kind of write is harmless when its first reply is lost', async () => {
  await start(0);
  const steps = await planEveryWrite(phone);
  for (const policy of Object.values<{ deliver(...args: unknown[]): Promise<unknown> }>(
    require('@/lib/outbox/kinds').WRITE_POLICIES,
  )) {
    const { deliver } = policy;
    const seen = new Set<string>();
    policy.deliver = async (request, delivery) => {
      const answer = await deliver(request, delivery);
      const name = JSON.stringify(request, (key, value) => (key === 'photoKey' ? undefined : value));
      const losesReply = !seen.has(name);
      seen.add(name);
      if (losesReply) throw new Error('The network connection was lost');
      return answer;
    };
  }
  for (const step of steps) await step();
  await eventually(() => expect(unsent()).toEqual([]));
  expect(phone.writes.filter(phone.app.needsAttention)).toEqual([]);
  await expectEveryWriteArrived(server, phone.login!.userId, manifestOf(format).nowMs);
});

test("a 503 is shown in the server's words, and the write goes by itself once the fault is mended", async () => {
  const photos = join(await start(0), 'photos');
  renameSync(photos, `${photos}-away`);
  writeFileSync(photos, 'Not a folder');
  await phone.checkIn();
  await eventually(() => expect(phone.writes[0]?.problem).toMatch(/could not store the photo just now/));
  expect(require('@/lib/wording/outbox').headlineOf(phone.writes[0])).toBe('Check-in not sent yet');

  rmSync(photos);
  renameSync(`${photos}-away`, photos);
  await eventually(() => expect(phone.writes).toMatchObject([{ status: 'sent' }]));
  expect(await phone.checkInsOnServer()).toHaveLength(1);
});
