import which from 'which';
import { ensureDebianPackages, isDebian } from './debian';

// The mock camera's video plays through these GStreamer plugins.
const PACKAGES = ['webkit2gtk-driver', 'xvfb', 'gstreamer1.0-plugins-good', 'gstreamer1.0-plugins-bad'];

export const WEBKIT_LEFT_OUT =
  'WebKit was left out. It needs WebKitWebDriver and Xvfb, which `npm test` installs only on Debian.';

export function hasWebKit(): boolean {
  return ['WebKitWebDriver', 'Xvfb'].every((name) => which.sync(name, { nothrow: true }));
}

export async function ensureWebKit(): Promise<void> {
  if (isDebian()) await ensureDebianPackages(PACKAGES);
}
