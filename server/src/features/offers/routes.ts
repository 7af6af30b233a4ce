import type { Handlers } from '../../platform/http/handlers';
import { readOffers } from './offers';

export const offerHandlers = {
  listOffers: async (_request, { db, clock }) => ({ offers: await readOffers(db, clock.nowMs()) }),
} satisfies Partial<Handlers>;
