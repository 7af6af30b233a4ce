import { type ParsedRouteRequest, type RouteResponse, addWeeks, skipOutlookOf } from '@fitness/core';
import { PAGE_SIZE, pageOf } from '../../platform/database/lists';
import type { ReadContext } from '../../platform/transaction';
import {
  type SkipRow,
  noSuchRequest,
  readOwnSkipRequest,
  selectSkips,
  skipRequestOf,
} from '../../domain/skips/views';
import { readUser } from '../../domain/training/users';

const RECENT_WEEKS = 4;

export async function readWithOutlook(
  context: ReadContext,
  id: string,
  viewerId: string,
): Promise<RouteResponse<'getSkipRequest'>> {
  const skipRequest = await readOwnSkipRequest(context, id, viewerId);
  if (skipRequest.status !== 'pending') return { skipRequest, outlook: null };

  const { userId, date } = skipRequest;
  const { ledger, moment } = await readUser(context, userId, noSuchRequest);
  const { count } = await context.db
    .selectFrom('skipRequests')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where((row) => row.and({ userId, status: 'approved' }))
    .where('date', '>', addWeeks(moment.today, -RECENT_WEEKS))
    .where('date', '<=', moment.today)
    .executeTakeFirstOrThrow();
  return { skipRequest, outlook: { ...skipOutlookOf(ledger, date, moment), skipsInLastFourWeeks: count } };
}

export async function readHistory(
  { db, nowMs }: ReadContext,
  viewerId: string,
  { status, before = Number.MAX_SAFE_INTEGER }: ParsedRouteRequest<'listSkipRequests'>['query'],
): Promise<RouteResponse<'listSkipRequests'>> {
  // Each side has its own index, so two short reads beat sorting a whole history.
  const newestAs = (side: 'userId' | 'partnerId'): Promise<SkipRow[]> =>
    selectSkips(db)
      .where(side, '=', viewerId)
      .where('position', '<', before)
      .$if(side === 'partnerId', (query) => query.where('chatId', 'is not', null))
      .$if(status !== undefined, (query) => query.where('expiresAtMs', '>', nowMs))
      .$if(status === 'pending' || (status === 'current' && side === 'partnerId'), (query) =>
        query.where('status', '=', 'pending'),
      )
      .orderBy('position', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
  const rows = [...(await newestAs('userId')), ...(await newestAs('partnerId'))];
  const { page, nextBefore } = pageOf(rows.sort((first, second) => second.position - first.position));
  return { skipRequests: page.map((row) => skipRequestOf(row, nowMs)), nextBefore };
}
