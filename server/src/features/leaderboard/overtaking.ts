import { type DateString, appPaths, mondayOf, ordinal, weekIdOf } from '@fitness/core';
import type { Tx } from '../../platform/transaction';
import { type Crew, readCrewsOf } from '../groups/crews';
import { notifyEach } from '../notifications/inbox';
import type { Trainee } from '../training/trainee';
import { type RankedMember, rankCrew } from './table';

function overtakenBy({ members }: Crew, before: Trainee, monday: DateString): RankedMember[] {
  const isMover = ({ member }: RankedMember): boolean => member.id === before.id;
  const oldTable = rankCrew(
    members.map((each) => (each.id === before.id ? { ...each, ledger: before.ledger } : each)),
    monday,
  );
  const newTable = rankCrew(members, monday);
  // Only the mover changes places, so those whom they passed now fill the rows from theirs down to their old one.
  return newTable
    .slice(newTable.findIndex(isMover) + 1, oldTable.findIndex(isMover) + 1)
    .filter(({ rank }) => rank !== null);
}

/** Call once a counted check-in is stored, with its author as they were before it. */
export async function alertOvertaken(tx: Tx, before: Trainee, date: DateString): Promise<void> {
  const monday = mondayOf(date);
  for (const crew of await readCrewsOf(tx, before.id)) {
    if (monday < crew.openFrom) continue;
    await notifyEach(
      tx,
      {
        kind: 'overtaken',
        topic: 'leaderboard',
        aboutUserId: before.id,
        path: appPaths.leaderboard(crew.chatId, weekIdOf(monday)),
      },
      overtakenBy(crew, before, monday).map(({ member, rank }) => ({
        userId: member.id,
        key: `overtaken:${crew.id}:${member.moment.today}`,
        title: `${before.displayName} overtook you`,
        body: `You are now ${ordinal(rank ?? 0)} in ${crew.name}.`,
      })),
    );
  }
}
