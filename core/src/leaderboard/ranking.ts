import { type DateString, addWeeks, daysBetween, mondayOf } from '../time/dates';
import type { DayState } from '../training/days';
import type { Facts } from '../training/facts';

export interface Score {
  checkIns: number;
  /** When the last counted check-in was captured. Null on 0. */
  lastCapturedAtMs: number | null;
}

export interface Contender extends Score {
  /** Lower for whoever joined first. */
  joinOrder: number;
}

/** What put a member below the one above them, who has the same score. */
export const TIE_BREAKS = ['earlier-check-in', 'joined-first'] as const;

export interface Placing {
  rank: number | null;
  lostTieBy: (typeof TIE_BREAKS)[number] | null;
}

/** By the member's own dates, so that every viewer gets the same table. */
export function scoreIn({ sessions }: Facts, monday: DateString): Score {
  const nextMonday = addWeeks(monday, 1);
  const times = sessions
    .filter(({ date }) => monday <= date && date < nextMonday)
    .map((each) => each.capturedAtMs);
  return { checkIns: times.length, lastCapturedAtMs: times.length > 0 ? Math.max(...times) : null };
}

function byPlace(first: Contender, second: Contender): number {
  return (
    second.checkIns - first.checkIns ||
    (first.lastCapturedAtMs ?? 0) - (second.lastCapturedAtMs ?? 0) ||
    first.joinOrder - second.joinOrder
  );
}

function tieBreakBetween(above: Contender | undefined, below: Contender): Placing['lostTieBy'] {
  if (below.checkIns === 0 || above?.checkIns !== below.checkIns) return null;
  return above.lastCapturedAtMs === below.lastCapturedAtMs ? 'joined-first' : 'earlier-check-in';
}

/** The contender is spread last, which is faster, so a placing that it carried would hide the new one. */
type Unplaced = Contender & { [Field in keyof Placing]?: never };

/** In table order. No rank is shared, and members on 0 have none. */
export function rankContenders<Each extends Unplaced>(contenders: readonly Each[]): (Each & Placing)[] {
  // On Node 20 this is several times as quick as a spread that more fields follow.
  return [...contenders].sort(byPlace).map((contender, index, table) =>
    Object.assign({}, contender, {
      rank: contender.checkIns > 0 ? index + 1 : null,
      lostTieBy: tieBreakBetween(table[index - 1], contender),
    }),
  );
}

export type RankedScore = Pick<Score & Placing, 'checkIns' | 'rank'>;

export interface NextPlace {
  moreCheckIns: number;
  rank: number;
  /** There are enough days left in the member's week. */
  reachable: boolean;
}

/**
 * The fewest further check-ins that improve a member's rank this week if nobody else moves, or null for the leader.
 * A new check-in is the latest of all, so it loses every tie: drawing level is never enough.
 */
export function nextPlaceFor(
  row: RankedScore & { days: DayState[] },
  table: readonly RankedScore[],
  today: DateString,
): NextPlace | null {
  if (row.rank === 1) return null;
  const above =
    row.rank === null ? undefined : table.find(({ rank }) => rank !== null && rank + 1 === row.rank);
  const needed = (above?.checkIns ?? 0) + 1;
  const daysLeft = row.days
    .slice(daysBetween(mondayOf(today), today))
    .filter((state) => state !== 'done').length;
  return {
    moreCheckIns: needed - row.checkIns,
    rank: 1 + table.filter(({ checkIns }) => checkIns >= needed).length,
    reachable: needed - row.checkIns <= daysLeft,
  };
}

interface Share {
  checkIns: number;
  target: number;
  days: readonly DayState[];
}

/** Each paused day stands in for a session, so a paused member adds only what they have done or must still do. */
export function askedOf({ checkIns, target, days }: Share): number {
  const pausedDays = days.filter((state) => state === 'paused').length;
  return Math.max(Math.min(checkIns, target), target - pausedDays);
}

/** The check-ins that a week asks of a whole group. */
export function groupTargetOf(rows: readonly Share[]): number {
  return rows.reduce((sum, row) => sum + askedOf(row), 0);
}
