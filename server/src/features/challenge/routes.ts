import type { Handlers } from '../../platform/http/handlers';
import { readContext } from '../../platform/transaction';
import { readChallenge } from './challenge';

export const challengeHandlers = {
  getChallenge: ({ userId }, services) => readChallenge(readContext(services), userId),
} satisfies Partial<Handlers>;
