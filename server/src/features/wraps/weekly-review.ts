import {
  type DateString,
  WRAP_PUBLISHED_AT,
  type Wrap,
  addWeeks,
  appPaths,
  describeWeek,
  laterOf,
  mondayOf,
} from '@fitness/core';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import type { Job } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { notify } from '../../domain/notifications/inbox';
import { withFactsOfWeek, refreshLedger } from '../../domain/training/facts';
import { WEEKLY_REVIEW } from '../../domain/training/reviews';
import { type User, lockUser } from '../../domain/training/users';
import { awardMedals } from '../medals/medals';
import { composeWrap } from './wraps';

const WEEKS_CAUGHT_UP = 8;

const insertWrap = prepared((db, row: Param<Tables['wraps']>) => db.insertInto('wraps').values(row));

const selectLastWrap = prepared((db, userId: Param<string>) =>
  db.selectFrom('wraps').select('monday').where('userId', '=', userId).orderBy('monday', 'desc').limit(1),
);

async function writeWrap({ db }: Tx, user: User, monday: DateString): Promise<Wrap> {
  const wrap = await composeWrap(db, await withFactsOfWeek(db, user, monday), monday);
  await insertWrap(db, { userId: user.id, monday, wrap: JSON.stringify(wrap) });
  return wrap;
}

/** After downtime the latest missing wraps are written, and only the newest is announced. */
async function publishWrapsBefore(tx: Tx, user: User, endMonday: DateString): Promise<void> {
  const { routine } = user.ledger.facts;
  if (!routine) return;
  const [last] = await selectLastWrap(tx.db, user.id);
  const first = laterOf(
    last ? addWeeks(last.monday, 1) : mondayOf(routine.startedOn),
    addWeeks(endMonday, -WEEKS_CAUGHT_UP),
  );

  let newest: Wrap | undefined;
  for (let monday = first; monday < endMonday; monday = addWeeks(monday, 1))
    newest = await writeWrap(tx, user, monday);
  if (!newest) return;
  await notify(tx, [user.id], {
    kind: 'wrap',
    topic: 'progress',
    key: `wrap:${newest.week.id}`,
    aboutUserId: user.id,
    title: 'Your weekly wrap is here',
    body: describeWeek(newest.week),
    path: appPaths.wrap,
  });
}

/** The Monday job. */
export const weeklyReviewJob: Job = {
  kind: WEEKLY_REVIEW,
  async run(tx, userId) {
    const user = await lockUser(tx, userId);
    const publishAtMs = (monday: DateString): number => instantIn(user.timezone, monday, WRAP_PUBLISHED_AT);
    const thisMonday = mondayOf(user.moment.today);
    const lastDue = tx.nowMs >= publishAtMs(thisMonday) ? thisMonday : addWeeks(thisMonday, -1);

    await publishWrapsBefore(tx, user, lastDue);
    // Settles the weeks of someone who has stopped using the app, and awards a streak that grew by a holiday alone.
    await awardMedals(tx, await refreshLedger(tx, user));
    return publishAtMs(addWeeks(lastDue, 1));
  },
};
