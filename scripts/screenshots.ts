import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEMO_EMAIL, appPaths } from '@fitness/core';
import { type Browser, type Locator, type Page, chromium } from '@playwright/test';
import sharp from 'sharp';
import { webFolder } from '../bench/web-app';
import { LAUNCH_OPTIONS } from '../e2e/support/browser';
import { takePhoto } from '../e2e/support/check-in';
import { TickingClock } from '../e2e/support/clock';
import { launchPhone, moveTo } from '../e2e/support/phone';
import { button } from '../e2e/support/screen';
import { TestServer, northOfGym } from '../server/src/testing';
import { CAST } from './demo/cast';
import { Chance, inTurn } from './demo/chance';
import { makeDemo } from './demo/folder';
import { drawPhoto } from './demo/photos';
import { ensureChromium } from './lib/chromium';
import { ensureDebianPackages, isDebian } from './lib/debian';
import { ROOT_DIR } from './lib/paths';
import { runScript, say } from './lib/run';

const IMAGES_DIR = join(ROOT_DIR, 'docs', 'images');
/** A Wednesday: the table has scores, and the waiting skip is for this week. Every run meets the same crew. */
const TAKEN_AT = '2027-01-06T17:45:00Z';
const ZONE = 'Europe/London';
const STEP_TIMEOUT_MS = 45_000;
const STILL_FOR_MS = 700;
const MAX_FRAMES = 15;

interface Shot {
  name: string;
  path: string;
  colorScheme: 'light' | 'dark';
  /** Brings the screen about, and returns a part of it that shows only once its data is in. */
  reach(phone: Page): Locator | Promise<Locator>;
}

function shotsOf(partnerChatId: string, groupChatId: string): Shot[] {
  return [
    {
      name: 'home',
      path: appPaths.home,
      colorScheme: 'light',
      reach: (phone) => phone.getByTestId('streak'),
    },
    {
      name: 'check-in',
      path: appPaths.home,
      colorScheme: 'dark',
      async reach(phone) {
        await button(phone, 'Check in').waitFor();
        // Chromium never repeats a fix, and the one from the launch may be stale by now.
        await moveTo(phone, northOfGym(40));
        await takePhoto(phone);
        return phone.getByText('Will count for');
      },
    },
    {
      name: 'skip-request',
      path: appPaths.chat(partnerChatId),
      colorScheme: 'light',
      reach: (phone) => phone.getByText('Approval makes'),
    },
    {
      name: 'leaderboard',
      path: appPaths.currentLeaderboard(groupChatId),
      colorScheme: 'dark',
      reach: (phone) => phone.getByTestId('table').getByRole('button'),
    },
  ];
}

/** Runs in the page. A lazy image that is out of sight would never load. */
function areImagesLoaded(): boolean {
  const images = Array.from(document.images);
  for (const image of images) image.loading = 'eager';
  return images.every((image) => image.complete);
}

/** The screen once its photos have loaded and nothing moves. */
async function stillPicture(phone: Page): Promise<Buffer> {
  let previous = await phone.screenshot();
  for (let frames = 1; frames < MAX_FRAMES; frames++) {
    await phone.waitForTimeout(STILL_FOR_MS);
    await phone.waitForFunction(areImagesLoaded);
    const frame = await phone.screenshot();
    if (frame.equals(previous)) return frame;
    previous = frame;
  }
  throw new Error(`${phone.url()} never came to rest.`);
}

async function photograph(browser: Browser, server: TestServer): Promise<void> {
  const person = await server.signIn({ email: DEMO_EMAIL });
  await person.savePlace();
  const { skipRequests } = await person.call('listSkipRequests', { query: { status: 'pending' } });
  const waiting = skipRequests.find(({ partnerId }) => partnerId === person.id);
  if (!waiting?.chatId) throw new Error('No skip request is waiting for the demo’s visitor.');
  // A chat opens at its first unread post, and the request is its last.
  const params = { chatId: waiting.chatId };
  const { changeSeq } = await person.call('listMessages', { params, query: { limit: 1 } });
  await person.call('markChatRead', { params, body: { seq: changeSeq } });
  const { groups } = await person.call('listGroups');

  await mkdir(IMAGES_DIR, { recursive: true });
  for (const { name, path, colorScheme, reach } of shotsOf(waiting.chatId, inTurn(groups, 0).chatId)) {
    const phone = await launchPhone(browser, server.url, {
      person,
      path,
      colorScheme,
      timezone: ZONE,
      context: { deviceScaleFactor: 1.5, reducedMotion: 'reduce' },
      prepare: (page) => page.setDefaultTimeout(STEP_TIMEOUT_MS),
    });
    // Home stays mounted, hidden, under the other screens.
    await (await reach(phone)).filter({ visible: true }).first().waitFor();
    const file = join(IMAGES_DIR, `${name}.webp`);
    await sharp(await stillPicture(phone))
      .webp({ quality: 90 })
      .toFile(file);
    say(`Wrote ${file}`);
    await phone.context().close();
  }
}

/** Chromium, whose camera sees one of the demo's drawn photos. */
async function launchWithCamera(folder: string): Promise<Browser> {
  const footage = join(folder, 'camera.mjpeg');
  await writeFile(footage, await drawPhoto(inTurn(CAST, 0), new Chance(1), 0));
  const args = [...LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${footage}`];
  return chromium.launch({ ...LAUNCH_OPTIONS, args });
}

delete process.env.TEST_DATABASE_URL;

await runScript(async () => {
  await ensureChromium();
  // A server has no emoji font, and would draw the reactions as boxes.
  if (isDebian()) await ensureDebianPackages(['fonts-noto-color-emoji']);
  const WEB_DIR = await webFolder();
  const folder = await mkdtemp(join(tmpdir(), 'fitness-screenshots-'));
  try {
    const DATA_DIR = await makeDemo(folder, Date.parse(TAKEN_AT), ZONE);
    const server = await TestServer.start(new TickingClock(TAKEN_AT), { DATA_DIR, WEB_DIR });
    try {
      const browser = await launchWithCamera(folder);
      await photograph(browser, server).finally(() => browser.close());
    } finally {
      await server.dispose();
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
});
