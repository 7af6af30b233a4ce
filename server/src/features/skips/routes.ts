import type { Handlers } from '../../platform/http/handlers';
import { readContext, transact } from '../../platform/transaction';
import { decideSkip, requestSkip, withdrawSkip } from './commands';
import { readHistory, readWithOutlook } from './queries';

export const skipHandlers = {
  requestSkip: ({ userId, body }, services) => transact(services, (tx) => requestSkip(tx, userId, body)),

  decideSkip: ({ userId, params, body }, services) =>
    transact(services, (tx) => decideSkip(tx, userId, params.id, body)),

  withdrawSkip: ({ userId, params }, services) =>
    transact(services, (tx) => withdrawSkip(tx, userId, params.id)),

  getSkipRequest: ({ userId, params }, services) => readWithOutlook(readContext(services), params.id, userId),

  listSkipRequests: ({ userId, query }, services) => readHistory(readContext(services), userId, query),
} satisfies Partial<Handlers>;
