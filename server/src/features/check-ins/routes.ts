import type { Handlers } from '../../platform/http/handlers';
import { readContext, transact } from '../../platform/transaction';
import { readVisibleCheckIns } from '../../domain/chats/visibility';
import { checkIn } from './check-in';
import { refuseAndHoldDay } from './held-days';
import { removePhoto } from './remove-photo';
import { readStories } from './stories';

export const checkInHandlers = {
  createCheckIn: ({ userId, body }, services) =>
    transact(services, (tx) => checkIn(tx, userId, body)).catch((error: unknown) =>
      refuseAndHoldDay(services, userId, body, error),
    ),

  listCheckIns: async ({ userId, query }, { db }) => ({
    checkIns: await readVisibleCheckIns(db, userId, userId, query),
  }),

  removeCheckInPhoto: ({ userId, params }, services) =>
    transact(services, (tx) => removePhoto(tx, userId, params.id)),

  listStories: async ({ userId }, services) => ({
    stories: await readStories(readContext(services), userId),
  }),
} satisfies Partial<Handlers>;
