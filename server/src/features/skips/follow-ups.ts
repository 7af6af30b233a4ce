import {
  MINUTE_MS,
  SKIP_MAIL_AFTER_MS,
  SKIP_REMINDER_BEFORE_MS,
  type SkipRequest,
  appPaths,
} from '@fitness/core';
import { type Job, schedule } from '../../platform/jobs';
import { linkTo } from '../../platform/mail';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { listeningTo } from '../../domain/notifications/inbox';
import { readSkipRequests, selectSkips, skipRequestOf } from '../../domain/skips/views';
import { lockUser } from '../../domain/training/users';
import { alertAbout, dayOf, moveRequest } from './transitions';

const MAIL_RETRY_MS = 5 * MINUTE_MS;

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

/** The decider's address, if they have not yet read the chat as far as the card. */
async function addressIfUnseen(
  { db }: Tx,
  id: string,
  deciderId: string,
): Promise<string | null | undefined> {
  const unseen = await db
    .selectFrom('messages')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'messages.chatId')
    .innerJoin('users', 'users.id', 'chatMembers.userId')
    .select('email')
    .where((row) => row.and({ subjectId: id, type: 'skip', userId: deciderId }))
    .whereRef('readSeq', '<', 'seq')
    .executeTakeFirst();
  return unseen?.email;
}

async function mailRequest(
  { mailer, settings, db, clock }: Services,
  to: string,
  request: SkipRequest,
): Promise<void> {
  const link = linkTo(settings, appPaths.skipRequest(request.id));
  try {
    await mailer?.send({
      to,
      subject: `${request.userName} asks to skip ${dayOf(request)}`,
      paragraphs: [
        `${request.userName} asks you to excuse ${dayOf(request)}. The request expires when that day ends for them.`,
        link ? `Approve or decline: ${link}` : 'Open the app to approve or decline.',
        'You can turn these e-mails off in the app, under Settings, Notifications.',
      ],
    });
  } catch (error) {
    if (error instanceof Refusal && error.code === 'address-rejected') return;
    await schedule(db, mailJob.kind, [request.id], clock.nowMs() + MAIL_RETRY_MS);
    throw error;
  }
}

const mailJob: Job = {
  kind: 'skip-mail',
  async run(tx, id) {
    const request = await findPending(tx, id);
    const [deciderId] = request?.partnerId
      ? await listeningTo(tx.db, 'skip-mail', [request.partnerId], request.userId)
      : [];
    const address = deciderId && (await addressIfUnseen(tx, id, deciderId));
    if (request && address) tx.afterCommit((services) => mailRequest(services, address, request));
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

export const skipJobs = [reminderJob, mailJob, expiryJob];

export async function scheduleFollowUps({ db, nowMs }: Tx, { id, expiresAt }: SkipRequest): Promise<void> {
  const expiresAtMs = Date.parse(expiresAt);
  const remindAtMs = expiresAtMs - SKIP_REMINDER_BEFORE_MS;
  // A request made in its last three hours has just been announced.
  if (remindAtMs > nowMs) await schedule(db, reminderJob.kind, [id], remindAtMs);
  await schedule(db, mailJob.kind, [id], nowMs + SKIP_MAIL_AFTER_MS);
  await schedule(db, expiryJob.kind, [id], expiresAtMs);
}
