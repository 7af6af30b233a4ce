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
import { type CachedContext, type ReadContext, readContext, transact } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { readVisibleCheckIns } from '../../domain/chats/visibility';
import { type ViewedGroup, readGroupAs } from '../../domain/groups/cached';
import type { GroupMember, GroupWithMembers } from '../../domain/groups/groups';
import { countWins, readFinalTable } from '../../domain/leaderboard/final-rows';
import { finalAtMs, hasWeekToFinalise, lockFinalised } from './finals';
import { readOpenTable } from './open-table';
import { withCards } from './proof';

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
  return hasBegun ? readOpenTable(context, group, monday) : [];
}

/** What is the same for every member. */
type Table = Pick<Leaderboard, 'rows' | 'winners' | 'finalAt'> & { monday: DateString };

function readWeek(
  context: CachedContext,
  { group, version }: ViewedGroup,
  monday: DateString,
): Promise<Table> {
  return context.cached(`table:${group.id}:${monday}`, version, async () => {
    const [rows, winsByUser] = await Promise.all([
      readRows(context, group, monday),
      countWins(context.db, group.id, monday),
    ]);
    const winners = rows.flatMap(({ userId }) => {
      const wins = winsByUser.get(userId);
      return userId && wins ? { userId, wins } : [];
    });
    return {
      monday,
      rows,
      winners,
      finalAt: monday < group.openFrom ? null : isoOf(finalAtMs(group, monday)),
    };
  });
}

/** Someone who joins from further west can find the group already in their next week, which then opens instead. */
async function readTable(context: CachedContext, viewed: ViewedGroup, week?: WeekId): Promise<Table> {
  const { group, viewer } = viewed;
  const table = await readWeek(context, viewed, mondayFor(viewer, week));
  if (week || table.rows.some(({ userId }) => userId === viewer.id)) return table;
  return readWeek(context, viewed, laterOf(group.openFrom, mondayOf(viewer.joinedOn)));
}

async function readLeaderboard(
  services: Services,
  groupId: string,
  userId: string,
  week?: WeekId,
): Promise<Leaderboard> {
  const context = readContext(services);
  const viewed = await readGroupAs(context, groupId, userId);
  const { group, viewer } = viewed;
  if (hasWeekToFinalise(group)) {
    await transact(services, (tx) => lockFinalised(tx, groupId));
    return readLeaderboard(services, groupId, userId, week);
  }

  const { monday, rows, winners, finalAt } = await readTable(context, viewed, week);
  return {
    week: weekIdOf(monday),
    rows,
    winners,
    finalAt,
    endsAt: isoOf(instantIn(viewer.timezone, addWeeks(monday, 1), '00:00')),
    firstWeek: weekIdOf(group.firstMonday),
    currentWeek: weekIdOf(viewer.moment.today),
    asOf: isoOf(context.nowMs),
  };
}

async function readProof(
  context: CachedContext,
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
