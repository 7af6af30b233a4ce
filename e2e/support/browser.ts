import type { LaunchOptions } from '@playwright/test';
import { systemChromium } from '../../scripts/lib/chromium';

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: systemChromium(),
  // The full browser: Playwright's smaller headless shell has no camera.
  channel: 'chromium',
  args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
};
