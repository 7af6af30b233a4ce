import { type DateString, type Leaderboard, type LeaderboardRow, counted, weekIdOf } from '@fitness/core';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { myOutlook, tieReason, unscoredNote } from '@/lib/wording/leaderboard';
import { useMyId } from '@/stores/login';
import { isUnsent } from '@/stores/outbox';
import { useMemberCheckIns } from './queries';

/** A row with everything that is said about it. */
export interface Entry {
  key: string;
  row: LeaderboardRow;
  isMine: boolean;
  wins: number;
  /** On my row, while my week is still going and I have company. */
  outlook?: string;
  notes: string[];
}

function useMyNotes(groupId: string, myId: string, week: string): (string | undefined)[] {
  const mine = useMemberCheckIns(groupId, myId, week);
  const waiting = usePendingWrites().filter(
    (write) =>
      write.kind === 'createCheckIn' && isUnsent(write) && weekIdOf(write.request.expected.date) === week,
  ).length;
  return [
    unscoredNote(mine.data?.checkIns ?? []),
    waiting > 0 ? `${counted(waiting, 'check-in')} waiting to be sent` : undefined,
  ];
}

export function useEntries(
  groupId: string,
  { week, rows, winners, finalAt }: Leaderboard,
  today: DateString,
): Entry[] {
  const myId = useMyId() ?? '';
  const myNotes = useMyNotes(groupId, myId, week);
  const isContested = week === weekIdOf(today) && rows.length > 1;

  return rows.map((row, position) => {
    const isMine = row.userId === myId;
    // `winners` has no deleted account.
    const wonThisWeek = finalAt === null && row.rank === 1;
    return {
      key: row.userId ?? `deleted-${position}`,
      row,
      isMine,
      wins: winners.find(({ userId }) => userId === row.userId)?.wins ?? Number(wonThisWeek),
      outlook: isMine && isContested ? myOutlook(row, rows, today) : undefined,
      notes: [tieReason(row, rows, myId), ...(isMine ? myNotes : [])].filter((note) => note !== undefined),
    };
  });
}
