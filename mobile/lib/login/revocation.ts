import { callApi } from '@/lib/api/client';
import { isSignedOut } from '@/lib/api/errors';
import { takingTurns } from '@/lib/turns';
import { readUnrevoked, writeUnrevoked } from './vault';

const inTurn = takingTurns();

function changeUnrevoked(change: (tokens: string[]) => string[]): Promise<unknown> {
  return inTurn(async () => writeUnrevoked(change(await readUnrevoked()))).catch(() => undefined);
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
  const tokens = await inTurn(readUnrevoked).catch(() => []);
  await Promise.all(tokens.map(tryRevoking));
}
