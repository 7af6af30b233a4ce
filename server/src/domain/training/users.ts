import {
  type DateString,
  type Ledger,
  type Moment,
  type Person,
  firstOpenMonday,
  laterOf,
  momentOfChange,
} from '@fitness/core';
import { type Param, firstOrThrow, prepared } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { signedOut } from '../../platform/refusal';
import type { ReadContext, Tx } from '../../platform/transaction';
import { wallClockIn } from '../../platform/zones';

/** A user with all that the rules need, from one row. */
export interface User {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  timezone: string;
  ledger: Ledger;
  moment: Moment;
}

export const USER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.avatarUrl',
  'users.timezone',
  'users.openFrom',
  'users.ledger',
] as const;

type UserRow = Pick<Tables['users'], 'id' | 'displayName' | 'avatarUrl' | 'timezone' | 'openFrom' | 'ledger'>;

export function momentIn(timezone: string, closedBefore: string | null, nowMs: number): Moment {
  const wallClock = wallClockIn(timezone, nowMs);
  return { today: wallClock.date, nowMs, openFrom: laterOf(firstOpenMonday(wallClock), closedBefore ?? '') };
}

const MAX_PARSED_LEDGERS = 2000;
/** By user. A group reads the same ledgers after each check-in, and comparing their text is quicker than parsing it. */
const parsedLedgers = new Map<string, { json: string; ledger: Ledger }>();

/** Requests share the result, so it is never changed in place. */
function ledgerIn({ id, ledger: json }: UserRow): Ledger {
  const parsed = parsedLedgers.get(id);
  if (parsed?.json === json) return parsed.ledger;
  if (parsedLedgers.size === MAX_PARSED_LEDGERS) parsedLedgers.clear();
  const ledger = JSON.parse(json) as Ledger;
  parsedLedgers.set(id, { json, ledger });
  return ledger;
}

export function userOf(row: UserRow, nowMs: number): User {
  const { id, displayName, avatarUrl, timezone } = row;
  const ledger = ledgerIn(row);
  return { id, displayName, avatarUrl, timezone, ledger, moment: momentIn(timezone, row.openFrom, nowMs) };
}

export function momentOfChangeBy({ timezone, moment }: User, madeOn?: DateString): Moment {
  return momentOfChange(moment, wallClockIn(timezone, moment.nowMs).time, madeOn);
}

export function personOf({ id, displayName, avatarUrl }: User): Person {
  return { userId: id, displayName, avatarUrl };
}

const readRow = prepared((db, userId: Param<string>) =>
  db.selectFrom('users').select(USER_COLUMNS).where('id', '=', userId),
);

const lockRow = prepared((db, userId: Param<string>) =>
  db
    .updateTable('users')
    .set((row) => ({ changeCount: row('changeCount', '+', 1) }))
    .where('id', '=', userId)
    .returning(USER_COLUMNS),
);

export async function findUser({ db, nowMs }: ReadContext, userId: string): Promise<User | undefined> {
  const [row] = await readRow(db, userId);
  return row && userOf(row, nowMs);
}

/** For anyone but the caller, give `ifDeleted`: the default would sign the caller out. */
export async function readUser(
  context: ReadContext,
  userId: string,
  ifDeleted: () => Error = signedOut,
): Promise<User> {
  const user = await findUser(context, userId);
  if (!user) throw ifDeleted();
  return user;
}

/**
 * Every command that changes a user's facts starts here, so such commands run one at a time for each user, and
 * none leaves a cached table of theirs standing.
 */
export async function lockUser(
  { db, nowMs }: Tx,
  userId: string,
  ifDeleted: () => Error = signedOut,
): Promise<User> {
  return userOf(firstOrThrow(await lockRow(db, userId), ifDeleted), nowMs);
}
