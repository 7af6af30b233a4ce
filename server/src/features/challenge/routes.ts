import type { Handlers } from '../../platform/http/handlers';
import { reading } from '../../platform/transaction';
import { readChallenge } from './challenge';

export const challengeHandlers = {
  getChallenge: ({ userId }, services) => readChallenge(reading(services), userId),
} satisfies Partial<Handlers>;
