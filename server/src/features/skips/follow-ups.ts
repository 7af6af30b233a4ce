import { SKIP_REMINDER_BEFORE_MS, type SkipRequest } from '@fitness/core';
import { type Job, schedule } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';
import { readSkipRequests, selectSkips, skipRequestOf } from '../../domain/skips/views';
import { lockUser } from '../../domain/training/users';
import { alertAbout, dayOf, moveRequest } from './transitions';

async function findPending(tx: Tx, id: string): Promise<SkipRequest | undefined> {
  return (await readSkipRequests(tx, [id])).find(({ status }) => status === 'pending');
}

const reminderJob: Job = {
  kind: 'skip-reminder',
  async run(tx, id) {
    const beforeLock = await findPending(tx, id);
    if (!beforeLock) return;
    // Under the requester's lock, so that no reminder outlives a partnership that is ending.
    await lockUser(tx, beforeLock.userId);
    const request = await findPending(tx, id);
    if (!request) return;
    await alertAbout(tx, request, 'partner', {
      kind: 'skip-reminder',
      title: `${request.userName} is still waiting`,
      body: `The request to skip ${dayOf(request)} expires within three hours.`,
    });
  },
};

/** A request is expired by the clock alone. This only tells the two people. */
const expiryJob: Job = {
  kind: 'skip-expiry',
  async run(tx, id) {
    const unanswered = selectSkips(tx.db).where((row) => row.and({ id, status: 'pending' }));
    const beforeLock = await unanswered.executeTakeFirst();
    if (!beforeLock) return;
    await lockUser(tx, beforeLock.userId);
    const row = await unanswered.executeTakeFirst();
    if (!row) return;

    const request = await moveRequest(tx, skipRequestOf(row, tx.nowMs), { status: 'expired' });
    await alertAbout(tx, request, 'requester', {
      kind: 'skip-expired',
      title: 'Your skip request expired',
      body: `${request.partnerName} did not answer in time, so ${dayOf(request)} is not excused.`,
    });
  },
};

export const skipJobs = [reminderJob, expiryJob];

export async function scheduleFollowUps({ db, nowMs }: Tx, { id, expiresAt }: SkipRequest): Promise<void> {
  const expiresAtMs = Date.parse(expiresAt);
  const remindAtMs = expiresAtMs - SKIP_REMINDER_BEFORE_MS;
  // A request made in its last three hours has just been announced.
  if (remindAtMs > nowMs) await schedule(db, reminderJob.kind, [id], remindAtMs);
  await schedule(db, expiryJob.kind, [id], expiresAtMs);
}
