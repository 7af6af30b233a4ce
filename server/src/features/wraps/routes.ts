import type { Handlers } from '../../platform/http/handlers';
import { readContext } from '../../platform/transaction';
import { readWraps } from './wraps';

export const wrapHandlers = {
  listWraps: ({ userId, query }, services) => readWraps(readContext(services), userId, query.before),
} satisfies Partial<Handlers>;
