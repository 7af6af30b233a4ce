import {
  type DateString,
  type RouteResponse,
  type Wrap,
  isPaused,
  streakBefore,
  streakIncluding,
  sundayOf,
  weekOf,
  wrapOf,
} from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import type { ReadContext } from '../../platform/transaction';
import { readVisibleCheckIns } from '../../domain/chats/visibility';
import { readPairings } from '../../domain/partners/pairings';
import { withFactsOfWeek } from '../../domain/training/facts';
import { type User, readUser } from '../../domain/training/users';

const WRAPS_PER_PAGE = 8;

type Result = Pick<Wrap, 'week' | 'streakBefore' | 'streakAfter'>;

function resultOf({ ledger, moment }: User, monday: DateString): Result {
  const week = weekOf(ledger.facts, monday, moment);
  return {
    week,
    streakBefore: streakBefore(ledger, monday, moment).current,
    streakAfter: streakIncluding(ledger, week, moment).current,
  };
}

/** What a wrap tells its reader about the week. Unlike its JSON, this is the same in every release. */
function claimsOf({ week, ...streak }: Result): string {
  const states = week.days.map(({ state }) => state);
  return [streak.streakBefore, streak.streakAfter, week.outcome, week.target, ...states].join();
}

/** The user's ledger must have the facts of that week. */
export async function composeWrap(db: Db, user: User, monday: DateString): Promise<Wrap> {
  const [checkIns, pairings] = await Promise.all([
    readVisibleCheckIns(db, user.id, user.id, { from: monday, to: sundayOf(monday) }),
    readPairings(db, user.id),
  ]);
  return wrapOf({
    ...resultOf(user, monday),
    visits: checkIns.filter(({ verdict }) => verdict === 'counted'),
    outsidePlaces: checkIns.filter(({ verdict }) => verdict === 'outside-places').length,
    stillPaused: isPaused(user.ledger.facts.routine),
    hasPartner: pairings.length > 0,
  });
}

/**
 * Published wraps, newest first, as they stand now. One that the facts have since contradicted, as a deleted
 * holiday does, is composed again. Checking here means that no command has to remember the wraps.
 */
async function withCorrections(context: ReadContext, userId: string, published: Wrap[]): Promise<Wrap[]> {
  const oldest = published.at(-1)?.week.monday;
  if (!oldest) return [];
  const { ledger, ...profile } = await withFactsOfWeek(context.db, await readUser(context, userId), oldest);
  // Earlier weeks are added up once, and not for each wrap.
  const settled = { before: oldest, streak: streakBefore(ledger, oldest, profile.moment) };
  const user = { ...profile, ledger: { ...ledger, settled } };
  return Promise.all(
    published.map(async (wrap) => {
      const { monday } = wrap.week;
      return claimsOf(wrap) === claimsOf(resultOf(user, monday))
        ? wrap
        : composeWrap(context.db, user, monday);
    }),
  );
}

const selectWraps = (db: Db, userId: string) =>
  db.selectFrom('wraps').select('wrap').where('userId', '=', userId).orderBy('monday', 'desc');

const parseWrap = ({ wrap }: { wrap: string }): Wrap => JSON.parse(wrap) as Wrap;

export async function readWraps(
  context: ReadContext,
  userId: string,
  before: DateString = '9999-12-31',
): Promise<RouteResponse<'listWraps'>> {
  const rows = await selectWraps(context.db, userId)
    .where('monday', '<', before)
    .limit(WRAPS_PER_PAGE + 1)
    .execute();
  const wraps = await withCorrections(context, userId, rows.slice(0, WRAPS_PER_PAGE).map(parseWrap));
  return { wraps, nextBefore: rows.length > WRAPS_PER_PAGE ? (wraps.at(-1)?.week.monday ?? null) : null };
}

/** Oldest first. */
export async function readAllWraps(context: ReadContext, userId: string): Promise<Wrap[]> {
  const rows = await selectWraps(context.db, userId).execute();
  return (await withCorrections(context, userId, rows.map(parseWrap))).reverse();
}
