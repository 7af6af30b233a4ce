import { join } from 'node:path';
import { DEMO_EMAIL, HOUR_MS } from '@fitness/core';
import { serve } from '../server/src/cli/serve';
import { systemClock } from '../server/src/platform/clock';
import { reasonOf } from '../server/src/platform/log';
import { readSettings } from '../server/src/platform/settings';
import { findZoneName } from '../server/src/platform/zones';
import { findFreshDemo, makeDemo } from './demo/folder';
import { playToday } from './demo/seed';
import { BUILT_WEB_DIR } from './lib/paths';
import { say } from './lib/run';

// The demo lets anyone sign in as anyone, so it never opens the real data that a shell's settings name.
const root = process.env.DATA_DIR ? join(process.env.DATA_DIR, 'demo') : 'data-demo';
delete process.env.TEST_DATABASE_URL;

const homeZone = findZoneName(Intl.DateTimeFormat().resolvedOptions().timeZone ?? '') ?? 'UTC';

async function playWhatIsDue(url: string): Promise<void> {
  // The visitor may have removed or deleted one of the crew, which is no reason to stop serving.
  await playToday({ url, clock: systemClock }, homeZone).catch((error: unknown) =>
    say(`The demo's crew could not finish its day: ${reasonOf(error)}`),
  );
}

try {
  let folder = await findFreshDemo(root, Date.now());
  if (!folder) {
    say('Making a demo crew with three months of history. This takes a few seconds.');
    folder = await makeDemo(root, Date.now(), homeZone);
  }
  say(`The demo's data is in ${folder}. Sign in as ${DEMO_EMAIL} to meet the crew.`);

  const url = await serve(
    readSettings({
      WEB_DIR: BUILT_WEB_DIR,
      ...process.env,
      DATA_DIR: folder,
      DATABASE_URL: '',
      S3_URL: '',
      SMTP_URL: '',
      DEMO_SIGN_IN: '1',
    }),
  );
  await playWhatIsDue(url);
  setInterval(() => void playWhatIsDue(url), HOUR_MS).unref();
} catch (error) {
  process.stderr.write(`${reasonOf(error)}\n`);
  process.exitCode = 1;
}
