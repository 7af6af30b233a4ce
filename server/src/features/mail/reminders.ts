import { type DateString, addDays } from '@fitness/core';
import { flagOf } from '../../platform/database/tables';
import { type Job, schedule } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { changeMailbox, findMailbox, queueMail } from '../../domain/notifications/mailboxes';
import { type User, findUser, lockUser } from '../../domain/training/users';

export const reminderKey = (date: DateString): string => `reminder:${date}`;

/** Today's reminder time and tomorrow's. None without a routine. */
function reminderTimesMs({ timezone, moment: { today }, ledger }: User): number[] {
  const time = ledger.facts.routine?.reminderTime;
  return time ? [today, addDays(today, 1)].map((date) => instantIn(timezone, date, time)) : [];
}

const nextReminderMs = (user: User): number | undefined =>
  reminderTimesMs(user).find((atMs) => atMs > user.moment.nowMs);

/** It queues one every day. Whether that day is one to train on is decided when it is sent. */
export const reminderMailJob: Job = {
  kind: 'reminder-mail',
  async run(tx, userId) {
    const user = await findUser(tx, userId);
    const mailbox = await findMailbox(tx.db, userId);
    if (!user || !mailbox?.wantsReminders) return;
    const { today } = user.moment;
    const [todayMs = Infinity] = reminderTimesMs(user);
    if (todayMs <= tx.nowMs && (mailbox.remindedOn ?? '') < today) {
      await changeMailbox(tx.db, userId, { remindedOn: today });
      await queueMail(tx, [{ userId, key: reminderKey(today), topic: 'reminders', aboutUserId: null }], 0);
    }
    return nextReminderMs(user);
  },
};

/** For a change to a locked user's reminder time or zone. */
export async function planReminderMail({ db }: Tx, user: User): Promise<void> {
  const dueAtMs = nextReminderMs(user);
  if (dueAtMs && (await findMailbox(db, user.id))?.wantsReminders)
    await schedule(db, reminderMailJob.kind, [user.id], dueAtMs);
}

export async function switchReminderMail(tx: Tx, userId: string, enabled: boolean): Promise<void> {
  const user = await lockUser(tx, userId);
  await changeMailbox(tx.db, userId, { wantsReminders: flagOf(enabled) });
  await planReminderMail(tx, user);
}
