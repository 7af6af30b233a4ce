import {
  type DateString,
  type Leaderboard,
  type LeaderboardRow,
  type Proof,
  type WeekId,
  addWeeks,
  laterOf,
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
import { withMarks } from '../../domain/check-ins/marks';
import { type GroupMember, type GroupWithMembers, readGroupAs } from '../../domain/groups/groups';
import { countWins, readFinalTable } from '../../domain/leaderboard/final-rows';
import { contendersIn } from './contenders';
import { finalAtMs, hasWeekToFinalise, lockFinalised } from './finals';
import { withCards } from './proof';
import { tableOf } from './table';

const mondayFor = (viewer: GroupMember, week?: WeekId): DateString =>
  week ? mondayOfWeek(week) : mondayOf(viewer.moment.today);

async function readRows(
  context: ReadContext,
  group: GroupWithMembers,
  monday: DateString,
): Promise<LeaderboardRow[]> {
  if (monday < group.openFrom) return readFinalTable(context.db, group.id, monday);
  const hasBegun =
    monday === group.openFrom ||
    group.members.some(({ moment, joinedOn }) => laterOf(moment.today, joinedOn) >= monday);
  if (!hasBegun) return [];
  const table = tableOf(await contendersIn(context, group, monday), monday);
  return withMarks(context.db, group.chatId, monday, table);
}

/** Someone who joins from further west can find the group already in their next week, which then opens instead. */
async function readTable(
  context: ReadContext,
  group: GroupWithMembers,
  viewer: GroupMember,
  week?: WeekId,
): Promise<{ monday: DateString; rows: LeaderboardRow[] }> {
  const monday = mondayFor(viewer, week);
  const rows = await readRows(context, group, monday);
  if (week || rows.some(({ userId }) => userId === viewer.id)) return { monday, rows };
  const first = laterOf(group.openFrom, mondayOf(viewer.joinedOn));
  return { monday: first, rows: await readRows(context, group, first) };
}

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

  const { monday, rows } = await readTable(context, group, viewer, week);
  const winsByUser = await countWins(context.db, groupId, monday);
  return {
    week: weekIdOf(monday),
    rows,
    winners: rows.flatMap(({ userId }) => {
      const wins = winsByUser.get(userId);
      return userId && wins ? { userId, wins } : [];
    }),
    finalAt: monday < group.openFrom ? null : isoOf(finalAtMs(group, monday)),
    endsAt: isoOf(instantIn(viewer.timezone, addWeeks(monday, 1), '00:00')),
    firstWeek: weekIdOf(group.firstMonday),
    currentWeek: weekIdOf(viewer.moment.today),
    asOf: isoOf(context.nowMs),
  };
}

async function readProof(
  context: ReadContext,
  groupId: string,
  viewerId: string,
  memberId: string,
  week?: WeekId,
): Promise<Proof[]> {
  const { group, viewer } = await readGroupAs(context, groupId, viewerId);
  const from = mondayFor(viewer, week);
  const checkIns = await readVisibleCheckIns(context.db, viewerId, memberId, { from, to: sundayOf(from) });
  return withCards(context, group.chatId, viewerId, checkIns);
}

export const leaderboardHandlers = {
  getLeaderboard: ({ userId, params, query }, services) =>
    readLeaderboard(services, params.id, userId, query.week),

  listMemberCheckIns: async ({ userId, params, query }, services) => ({
    checkIns: await readProof(readContext(services), params.id, userId, params.userId, query.week),
  }),
} satisfies Partial<Handlers>;
