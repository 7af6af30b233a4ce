import { readFileSync } from 'node:fs';
import which from 'which';
import { ensureDebianPackages, isDebian } from './debian';

// `.ci/run` reads the list too, to install them while npm is still at work.
const PACKAGE_LIST = new URL('webkit-packages.txt', import.meta.url);

export const WEBKIT_LEFT_OUT =
  'WebKit was left out. It needs WebKitWebDriver and Xvfb, which `npm test` installs only on Debian.';

export function hasWebKit(): boolean {
  return ['WebKitWebDriver', 'Xvfb'].every((name) => which.sync(name, { nothrow: true }));
}

export async function ensureWebKit(): Promise<void> {
  if (isDebian()) await ensureDebianPackages(readFileSync(PACKAGE_LIST, 'utf8').match(/^\w\S*/gm) ?? []);
}
