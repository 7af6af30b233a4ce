import which from 'which';
import { ensureDebianPackages, isDebian } from './debian';
import { run } from './run';

// The headless shell draws no window around a page, which saves about a third of the processor time.
const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Undefined when the system has none, which makes Playwright use its own. */
export function systemChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null)
  );
}

export async function ensureChromium(): Promise<void> {
  if (systemChromium()) return;
  if (isDebian()) await ensureDebianPackages(['chromium-headless-shell']);
  else await run`playwright install --with-deps --only-shell chromium`;
}
