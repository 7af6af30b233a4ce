import type { LaunchOptions } from '@playwright/test';
import { systemChromium } from '../../scripts/lib/chromium';

export const LAUNCH_OPTIONS = {
  executablePath: systemChromium(),
  args: [
    '--use-fake-device-for-media-stream=fps=10',
    // The headless shell cannot ask for the camera, and has none without this.
    '--use-fake-ui-for-media-stream',
    '--disable-gpu',
    '--disable-software-rasterizer',
    '--disable-quic',
  ],
} satisfies LaunchOptions;
