import type { LaunchOptions } from '@playwright/test';
import { systemChromium } from '../../scripts/lib/chromium';

// Each window would otherwise load two hidden pages for its address bar, at about the cost of the app. The flag
// replaces Playwright's own, so it repeats those of its features that matter here.
const UNUSED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: systemChromium(),
  // The full browser: Playwright's smaller headless shell has no camera.
  channel: 'chromium',
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${UNUSED_FEATURES.join()}`,
  ],
};
