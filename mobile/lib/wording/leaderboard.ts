import {
  type CheckIn,
  DAY_MS,
  type DateString,
  HOUR_MS,
  type LeaderboardRow,
  MINUTE_MS,
  type RankedScore,
  VERDICT_EXPLANATIONS,
  askedOf,
  counted,
  formatDate,
  nextPlaceFor,
  ordinal,
} from '@fitness/core';
import { labelledMarks } from './check-ins';
import { formatDuration } from './measures';

type Rows = readonly LeaderboardRow[];
type MyRow = RankedScore & Pick<LeaderboardRow, 'days'>;

export const ABSENCE_NAMES = { paused: 'Paused', away: 'Covered' };

/** "4 d 5 h left", "5 h 12 min left". */
export function timeLeft(leftMs: number): string {
  if (leftMs < DAY_MS) return `${formatDuration(Math.max(leftMs, MINUTE_MS))} left`;
  return `${Math.floor(leftMs / DAY_MS)} d ${Math.floor((leftMs % DAY_MS) / HOUR_MS)} h left`;
}

/** Why a row is below one with the same score. */
export function tieReason(row: LeaderboardRow, rows: Rows, myId: string | undefined): string | undefined {
  const above = rows[rows.indexOf(row) - 1];
  if (!row.lostTieBy || !above) return undefined;
  const who = above.userId === myId ? 'you' : above.displayName;
  const why = row.lostTieBy === 'earlier-check-in' ? 'got there first' : 'joined the group first';
  return `Tied on ${row.checkIns}: ${who} ${why}`;
}

/** What my next rank takes, or how safe my lead is. */
export function myOutlook(mine: MyRow, rows: readonly RankedScore[], today: DateString): string {
  const next = nextPlaceFor(mine, rows, today);
  if (!next) {
    const lead = mine.checkIns - (rows[1]?.checkIns ?? 0);
    return lead > 0 ? `You lead by ${lead}` : 'You lead on the tie-break';
  }
  // Passing the row above can mean passing several that are tied with it, so `next.rank` may be higher.
  if (!next.reachable) return `${ordinal(mine.rank ? mine.rank - 1 : next.rank)} is out of reach this week`;
  const needed = mine.checkIns > 0 ? `${next.moreCheckIns} more` : counted(next.moreCheckIns, 'check-in');
  return `${needed} takes ${ordinal(next.rank)}`;
}

export const NOT_YET_SCORING = 'Your scoring starts on Monday';
export const NO_RIVALS = 'Only you so far';

/** "2nd · 1 more takes 1st". */
export function myStanding(mine: MyRow, rows: readonly RankedScore[], today: DateString): string {
  const outlook = myOutlook(mine, rows, today);
  return mine.rank ? `${ordinal(mine.rank)} · ${outlook}` : outlook;
}

/** Gives the reason for a single check-in, and points to the list for several. */
export function unscoredNote(checkIns: readonly Pick<CheckIn, 'date' | 'verdict'>[]): string | undefined {
  const [first, ...others] = checkIns.filter(
    ({ verdict }) => verdict !== 'counted' && verdict !== 'withdrawn',
  );
  if (!first) return undefined;
  if (others.length > 0) return `${others.length + 1} check-ins did not score. Tap to see why.`;
  return `A check-in on ${formatDate(first.date, 'EEEE')} did not score. ${VERDICT_EXPLANATIONS[first.verdict]}`;
}

/** Explains a score that is higher than the check-ins shown for it, without giving away a block. */
export function hiddenProofNote(
  score: number,
  shown: readonly Pick<CheckIn, 'verdict'>[],
): string | undefined {
  const hidden = score - shown.filter(({ verdict }) => verdict === 'counted').length;
  if (hidden <= 0) return undefined;
  return `${counted(hidden, 'counted check-in is', 'counted check-ins are')} private, such as any from before you were both in the group.`;
}

export function targetNote(row: LeaderboardRow): string {
  const asked = askedOf(row);
  return asked > 0 ? `target ${asked}` : 'no target';
}

/** For a screen reader: "2nd, Sam, 2 check-ins, target 3, 4-week streak, 1 win". */
export function rowLabel(row: LeaderboardRow, wins: number): string {
  return [
    row.rank === null ? 'No rank' : ordinal(row.rank),
    row.displayName,
    counted(row.checkIns, 'check-in'),
    targetNote(row),
    `${row.streak}-week streak`,
    wins > 0 && counted(wins, 'win'),
    row.absence && ABSENCE_NAMES[row.absence].toLowerCase(),
    ...labelledMarks(row.marks).map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(', ');
}
