import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined when the system has none, which makes Playwright use its own. */
export function systemChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null)
  );
}
