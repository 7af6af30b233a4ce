import type { Handlers } from '../../platform/http/handlers';
import { readContext, transact } from '../../platform/transaction';
import { readVisibleCheckIns } from '../../domain/chats/visibility';
import { checkIn } from './check-in';
import { refuseAndHoldDay } from './held-days';
import { questionCheckIn, takeBackQuestion } from './questions';
import { removePhoto } from './remove-photo';
import { readStories } from './stories';
import { readVacancy, withdrawCheckIn } from './withdrawal';

export const checkInHandlers = {
  createCheckIn: ({ userId, body }, services) =>
    transact(services, (tx) => checkIn(tx, userId, body)).catch((error: unknown) =>
      refuseAndHoldDay(services, userId, body, error),
    ),

  listCheckIns: async ({ userId, query }, { db }) => ({
    checkIns: await readVisibleCheckIns(db, userId, userId, query),
  }),

  previewWithdrawal: async ({ userId, params }, services) => ({
    vacancy: await readVacancy(readContext(services), userId, params.id),
  }),

  withdrawCheckIn: ({ userId, params }, services) =>
    transact(services, (tx) => withdrawCheckIn(tx, userId, params.id)),

  questionCheckIn: ({ userId, params }, services) =>
    transact(services, async (tx) => ({ message: await questionCheckIn(tx, userId, params.id) })),

  takeBackQuestion: ({ userId, params }, services) =>
    transact(services, async (tx) => ({ message: await takeBackQuestion(tx, userId, params.id) })),

  removeCheckInPhoto: ({ userId, params }, services) =>
    transact(services, (tx) => removePhoto(tx, userId, params.id)),

  listStories: async ({ userId }, services) => ({
    stories: await readStories(readContext(services), userId),
  }),
} satisfies Partial<Handlers>;
