import {
  type CheckIn,
  type DateString,
  type Leaderboard,
  type WeekId,
  addWeeks,
  mondayOf,
  mondayOfWeek,
  sundayOf,
  weekIdOf,
} from '@fitness/core';
import { isoOf } from '../../platform/clock';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../platform/services';
import { type ReadContext, readContext, transact } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { readVisibleCheckIns } from '../../domain/chats/visibility';
import { type GroupMember, readGroupAs } from '../../domain/groups/groups';
import { readFinalTable } from '../../domain/leaderboard/final-rows';
import { finalAtMs, hasWeekToFinalise, lockFinalised } from './finals';
import { tableOf } from './table';

const mondayFor = (viewer: GroupMember, week?: WeekId): DateString =>
  week ? mondayOfWeek(week) : mondayOf(viewer.moment.today);

async function readLeaderboard(
  services: Services,
  groupId: string,
  userId: string,
  week?: WeekId,
): Promise<Leaderboard> {
  const context = readContext(services);
  const { group, viewer } = await readGroupAs(context, groupId, userId);
  if (hasWeekToFinalise(group)) {
    await transact(services, (tx) => lockFinalised(tx, groupId));
    return readLeaderboard(services, groupId, userId, week);
  }

  const monday = mondayFor(viewer, week);
  const isFinal = monday < group.openFrom;
  const { today } = viewer.moment;
  return {
    week: weekIdOf(monday),
    rows: isFinal ? await readFinalTable(context.db, groupId, monday) : tableOf(group.members, monday),
    finalAt: isFinal ? null : isoOf(finalAtMs(group, monday)),
    endsAt: isoOf(instantIn(viewer.timezone, addWeeks(monday, 1), '00:00')),
    firstWeek: weekIdOf(today < group.firstMonday ? today : group.firstMonday),
    currentWeek: weekIdOf(today),
    asOf: isoOf(context.nowMs),
  };
}

async function readProof(
  context: ReadContext,
  groupId: string,
  viewerId: string,
  memberId: string,
  week?: WeekId,
): Promise<CheckIn[]> {
  const { viewer } = await readGroupAs(context, groupId, viewerId);
  const from = mondayFor(viewer, week);
  return readVisibleCheckIns(context.db, viewerId, memberId, { from, to: sundayOf(from) });
}

export const leaderboardHandlers = {
  getLeaderboard: ({ userId, params, query }, services) =>
    readLeaderboard(services, params.id, userId, query.week),

  listMemberCheckIns: async ({ userId, params, query }, services) => ({
    checkIns: await readProof(readContext(services), params.id, userId, params.userId, query.week),
  }),
} satisfies Partial<Handlers>;
