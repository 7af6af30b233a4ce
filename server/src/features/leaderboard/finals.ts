import { type DateString, WEEK_CLOSES_AT, addWeeks, appPaths, counted } from '@fitness/core';
import { type Job, schedule } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { destinationOf, post } from '../chats/posting';
import { type Crew, lockCrew, readCrewsOf } from '../groups/crews';
import { notifyEach } from '../notifications/inbox';
import { reachingBackTo } from '../training/facts';
import { readWinners, storeFinalTable } from './final-rows';
import { tableOf } from './table';

/** Monday 06:00 for the crew's last member to get there. */
export function finalAtMs({ members }: Crew, monday: DateString): number {
  const nextMonday = addWeeks(monday, 1);
  const zonesStillOpen = new Set(
    members.filter(({ moment }) => moment.openFrom <= monday).map((each) => each.timezone),
  );
  return Math.max(
    0,
    ...[...zonesStillOpen].map((timezone) => instantIn(timezone, nextMonday, WEEK_CLOSES_AT)),
  );
}

export function hasWeekToFinalise({ members, openFrom }: Crew): boolean {
  return members.every(({ moment }) => moment.openFrom > openFrom);
}

async function announceWinner(tx: Tx, crew: Crew, winId: string): Promise<void> {
  for (const winner of await readWinners(tx.db, [winId])) {
    const card = { type: 'winner', senderId: null, subjectId: winId } as const;
    await post(tx, await destinationOf(tx, crew.chatId), card, { winner });
    await notifyEach(
      tx,
      {
        kind: 'week-won',
        topic: 'leaderboard',
        aboutUserId: winner.userId,
        path: appPaths.leaderboard(crew.chatId, winner.week),
      },
      crew.members.map(({ id }) => ({
        userId: id,
        key: `week-won:${winId}`,
        title: `${id === winner.userId ? 'You' : winner.displayName} won the week`,
        body: `First in ${crew.name}, with ${counted(winner.checkIns, 'check-in')}.`,
      })),
    );
  }
}

async function finaliseOldestWeek(tx: Tx, crew: Crew): Promise<Crew> {
  const monday = crew.openFrom;
  const members = await Promise.all(crew.members.map((member) => reachingBackTo(tx.db, member, monday)));
  const winId = await storeFinalTable(tx.db, crew.id, monday, tableOf(members, monday));
  if (winId) await announceWinner(tx, crew, winId);

  const openFrom = addWeeks(monday, 1);
  await tx.db.updateTable('groups').set({ openFrom }).where('id', '=', crew.id).execute();
  return { ...crew, openFrom };
}

/**
 * Locks a crew and stores every week that has become final. Whatever changes a crew's members starts here,
 * so that a final table has the people who were in it at 06:00, whether or not the job has run since.
 */
export async function lockFinalised(tx: Tx, groupId: string): Promise<Crew | undefined> {
  let crew = await lockCrew(tx, groupId);
  while (crew && hasWeekToFinalise(crew)) crew = await finaliseOldestWeek(tx, crew);
  return crew;
}

export const finaliseWeeksJob: Job = {
  kind: 'finalise-weeks',
  async run(tx, groupId) {
    const crew = await lockFinalised(tx, groupId);
    return crew && finalAtMs(crew, crew.openFrom);
  },
};

/** For a change of members or of their zones, which moves the moment when a week becomes final. */
export function checkFinalityAgain({ db, nowMs }: Tx, groupIds: string[]): Promise<void> {
  return schedule(db, finaliseWeeksJob.kind, groupIds, nowMs);
}

/** Call before a user's zone changes, so that the change cannot reopen a table. */
export async function finaliseCrewsOf(tx: Tx, userId: string): Promise<void> {
  const crews = await readCrewsOf(tx, userId);
  for (const crew of crews.filter(hasWeekToFinalise)) await lockFinalised(tx, crew.id);
  await checkFinalityAgain(
    tx,
    crews.map(({ id }) => id),
  );
}
