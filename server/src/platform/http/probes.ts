import { HOUR_MS } from '@fitness/core';
import type { FastifyInstance } from 'fastify';
import { randomToken } from '../hashing';
import { notFound } from '../refusal';
import type { Services } from '../services';
import type { ReadContext } from '../transaction';

const PROBES_PATH = '/api/probes';
const TOKEN_BYTES = 16;

export interface ProbeAnswer {
  /** A trusted proxy passed on the caller's address. */
  seesCallers: boolean;
}

const keyOf = (token: string): string => `probe:${token}`;

/** Lends a path that only a server on this very database answers. One on a copy of the database does not. */
export async function withProbe<Result>(
  { db, nowMs }: ReadContext,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const token = randomToken(TOKEN_BYTES);
  // Rows of this table expire, so an interrupted check leaves nothing for long.
  const row = { key: keyOf(token), count: 0, windowEndsMs: nowMs + HOUR_MS };
  await db.insertInto('attempts').values(row).execute();
  try {
    return await use(`${PROBES_PATH}/${token}`);
  } finally {
    await db.deleteFrom('attempts').where('key', '=', row.key).execute();
  }
}

export function serveProbes(app: FastifyInstance, { db }: Services): void {
  app.get<{ Params: { token: string } }>(
    `${PROBES_PATH}/:token`,
    { schema: { hide: true } },
    async ({ params, ips = [] }): Promise<ProbeAnswer> => {
      const probe = db.selectFrom('attempts').select('key').where('key', '=', keyOf(params.token));
      if (!/^[\w-]+$/.test(params.token) || !(await probe.executeTakeFirst())) throw notFound('address');
      return { seesCallers: ips.length > 1 };
    },
  );
}
