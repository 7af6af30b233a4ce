import { appPaths, counted, nudgeStateOf, sessionsToHold, standingOf } from '@fitness/core';
import { conflict } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { notify } from '../../domain/notifications/inbox';
import { findPairing } from '../../domain/partners/pairings';
import { lockBoth } from './commands';

export async function nudgePartner(tx: Tx, userId: string, partnerId: string): Promise<void> {
  const [user, { displayName, ledger, moment }] = await lockBoth(tx, userId, partnerId);
  if (!(await findPairing(tx.db, userId, partnerId)))
    throw conflict('not-a-partner', 'You can only nudge someone who is your partner.');

  const last = await tx.db
    .selectFrom('nudges')
    .select('date')
    .where((row) => row.and({ userId, partnerId }))
    .executeTakeFirst();
  const state = nudgeStateOf(ledger.facts, moment, last?.date ?? null);
  if (state === 'sent') throw conflict('already-nudged', `You have already nudged ${displayName} today.`);
  if (state === 'not-needed') throw conflict('nudge-not-needed', `${displayName} needs no nudge today.`);

  const date = moment.today;
  await tx.db
    .insertInto('nudges')
    .values({ userId, partnerId, date })
    .onConflict((row) => row.columns(['userId', 'partnerId']).doUpdateSet({ date }))
    .execute();
  const needed = sessionsToHold(standingOf(ledger, moment).week);
  await notify(tx, [partnerId], {
    kind: 'nudge',
    topic: 'nudges',
    key: `nudge:${userId}:${date}`,
    aboutUserId: userId,
    title: `${user.displayName} nudged you`,
    body: `${needed > 0 ? `${counted(needed, 'session')} to go this week. ` : ''}Time to train today?`,
    path: appPaths.home,
  });
}
