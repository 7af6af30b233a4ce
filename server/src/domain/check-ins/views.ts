import { type CheckIn, NEW_PLACE_VISITS, SENT_LATE_AFTER_MS } from '@fitness/core';
import { isoOf } from '../../platform/clock';
import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';

/** The columns that other people may see. Coordinates are not among them. */
export const SHARED_CHECK_IN_COLUMNS = [
  'id',
  'userId',
  'date',
  'localTime',
  'capturedAtMs',
  'receivedAtMs',
  'photoKey',
  'placeId',
  'placeName',
  'verdict',
  'visit',
  'caption',
  'fromBrowser',
] as const;

type SharedCheckInRow = Pick<Tables['checkIns'], (typeof SHARED_CHECK_IN_COLUMNS)[number]>;

export function checkInOf(row: SharedCheckInRow): CheckIn {
  return {
    id: row.id,
    userId: row.userId,
    date: row.date,
    localTime: row.localTime,
    capturedAt: isoOf(row.capturedAtMs),
    photoKey: row.photoKey,
    caption: row.caption,
    placeName: row.placeName,
    atSavedPlace: row.placeId !== null,
    verdict: row.verdict,
    visit: row.visit,
    newPlace: row.visit !== null && row.visit <= NEW_PLACE_VISITS,
    sentLate: row.receivedAtMs - row.capturedAtMs > SENT_LATE_AFTER_MS,
    fromBrowser: row.fromBrowser === 1,
  };
}

const selectByIds = prepared((db, ids: Param<string[]>) =>
  db.selectFrom('checkIns').select(SHARED_CHECK_IN_COLUMNS).where('id', 'in', ids),
);

export async function readCheckIns(db: Db, ids: string[]): Promise<CheckIn[]> {
  return (await selectByIds(db, idList(ids))).map(checkInOf);
}
