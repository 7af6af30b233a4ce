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
import { type Reading, reading, transact } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { readVisibleCheckIns } from '../check-ins/visibility';
import { type CrewMember, readCrewAs } from '../groups/crews';
import { readFinalTable } from './final-rows';
import { finalAtMs, hasWeekToFinalise, lockFinalised } from './finals';
import { tableOf } from './table';

const mondayFor = (viewer: CrewMember, week?: WeekId): DateString =>
  week ? mondayOfWeek(week) : mondayOf(viewer.moment.today);

async function readLeaderboard(
  services: Services,
  groupId: string,
  userId: string,
  week?: WeekId,
): Promise<Leaderboard> {
  const source = reading(services);
  const { crew, viewer } = await readCrewAs(source, groupId, userId);
  if (hasWeekToFinalise(crew)) {
    await transact(services, (tx) => lockFinalised(tx, groupId));
    return readLeaderboard(services, groupId, userId, week);
  }

  const monday = mondayFor(viewer, week);
  const isFinal = monday < crew.openFrom;
  const { today } = viewer.moment;
  return {
    week: weekIdOf(monday),
    rows: isFinal ? await readFinalTable(source.db, groupId, monday) : tableOf(crew.members, monday),
    finalAt: isFinal ? null : isoOf(finalAtMs(crew, monday)),
    endsAt: isoOf(instantIn(viewer.timezone, addWeeks(monday, 1), '00:00')),
    firstWeek: weekIdOf(today < crew.firstMonday ? today : crew.firstMonday),
    currentWeek: weekIdOf(today),
    asOf: isoOf(source.nowMs),
  };
}

async function readProof(
  source: Reading,
  groupId: string,
  viewerId: string,
  memberId: string,
  week?: WeekId,
): Promise<CheckIn[]> {
  const { viewer } = await readCrewAs(source, groupId, viewerId);
  const from = mondayFor(viewer, week);
  return readVisibleCheckIns(source.db, viewerId, memberId, { from, to: sundayOf(from) });
}

export const leaderboardHandlers = {
  getLeaderboard: ({ userId, params, query }, services) =>
    readLeaderboard(services, params.id, userId, query.week),

  listMemberCheckIns: async ({ userId, params, query }, services) => ({
    checkIns: await readProof(reading(services), params.id, userId, params.userId, query.week),
  }),
} satisfies Partial<Handlers>;
