import { callApi } from '@/lib/api/client';
import { isSignedOut } from '@/lib/api/errors';
import { readUnrevoked, writeUnrevoked } from './vault';

let lastChange: Promise<unknown> = Promise.resolve();

function changeUnrevoked(change: (tokens: string[]) => string[]): Promise<unknown> {
  lastChange = lastChange
    .then(async () => writeUnrevoked(change(await readUnrevoked())))
    .catch(() => undefined);
  return lastChange;
}

async function tryRevoking(token: string): Promise<void> {
  const isDead = await callApi('signOut', {}, { token }).then(() => true, isSignedOut);
  if (isDead) await changeUnrevoked((tokens) => tokens.filter((kept) => kept !== token));
}

/** The token stays on the device, for this purpose alone, until the server has been told. */
export async function revoke(token: string): Promise<void> {
  await Promise.all([changeUnrevoked((tokens) => [...tokens, token]), tryRevoking(token)]);
}

/** Tells the server of the sign-outs that it missed. It never throws. */
export async function finishSignOuts(): Promise<void> {
  await lastChange;
  const tokens = await readUnrevoked().catch(() => []);
  await Promise.all(tokens.map(tryRevoking));
}
