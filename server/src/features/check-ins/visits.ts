import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import { republishCards } from '../../domain/chats/posting';

/** A day at one version of a saved place. */
type Visit = Pick<Tables['checkIns'], 'userId' | 'placeId' | 'placeVersion' | 'date'>;

const selectLastBefore = prepared((db, { date, ...place }: Param<Visit>) =>
  db
    .selectFrom('checkIns')
    .select('visit')
    .where((row) => row.and(place))
    .where('date', '<', date)
    .where('visit', 'is not', null)
    .orderBy('date', 'desc')
    .limit(1),
);

const selectLater = prepared((db, { date, ...place }: Param<Visit>) =>
  db
    .selectFrom('checkIns')
    .select(['id', 'date', 'visit'])
    .where((row) => row.and(place))
    .where('date', '>', date)
    .where('visit', 'is not', null)
    .orderBy('date'),
);

const visitOf = ({ userId, placeId, placeVersion, date }: Visit): Visit => ({
  userId,
  placeId,
  placeVersion,
  date,
});

/** On how many earlier days the user checked in at the place. It reads one row, however many they are. */
export async function countVisitsBefore(db: Db, checkIn: Visit): Promise<number> {
  const [last] = await selectLastBefore(db, visitOf(checkIn));
  return last?.visit ?? 0;
}

/** For a day that arrived late or was withdrawn. `visitsSoFar` is the count at the end of that day. */
export async function renumberVisitsAfter(tx: Tx, checkIn: Visit, visitsSoFar: number): Promise<void> {
  const later = await selectLater(tx.db, visitOf(checkIn));
  const dates = [...new Set(later.map(({ date }) => date))];
  for (const { id, date, visit: stored } of later) {
    const visit = visitsSoFar + dates.indexOf(date) + 1;
    if (visit === stored) continue;
    await tx.db.updateTable('checkIns').set({ visit }).where('id', '=', id).execute();
    await republishCards(tx, 'checkin', id);
  }
}
