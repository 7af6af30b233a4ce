import type { Wrap } from '@fitness/core';
import type { Handlers } from '../../platform/http/handlers';
import { readContext } from '../../platform/transaction';
import { withCorrections } from './wraps';

const WRAPS_PER_PAGE = 8;

export const wrapHandlers = {
  async listWraps({ userId, query: { before } }, services) {
    const rows = await services.db
      .selectFrom('wraps')
      .select(['monday', 'wrap'])
      .where('userId', '=', userId)
      .$if(before !== undefined, (query) => query.where('monday', '<', before ?? ''))
      .orderBy('monday', 'desc')
      .limit(WRAPS_PER_PAGE + 1)
      .execute();
    const published = rows.slice(0, WRAPS_PER_PAGE).map(({ wrap }) => JSON.parse(wrap) as Wrap);
    const wraps = await withCorrections(readContext(services), userId, published);
    return { wraps, nextBefore: rows.length > WRAPS_PER_PAGE ? (wraps.at(-1)?.week.monday ?? null) : null };
  },
} satisfies Partial<Handlers>;
