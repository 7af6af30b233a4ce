import { z } from 'zod';
import { SKIP_STATUSES, WITHDRAWAL_CAUSES, skipOutlookSchema } from '../skips/rules';
import { byId, dateField, idField, optionalText, queryInteger } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

export const skipRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  /** Null once that partner has deleted their account. */
  partnerId: z.string().nullable(),
  partnerName: z.string(),
  /** Null once the partnership has ended. */
  chatId: z.string().nullable(),
  date: z.string(),
  status: z.enum(SKIP_STATUSES),
  withdrawnBy: z.enum(WITHDRAWAL_CAUSES).nullable(),
  reason: z.string().nullable(),
  /** The partner's words on deciding. */
  note: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
});
export type SkipRequest = z.infer<typeof skipRequestSchema>;

export const skipRoutes = {
  requestSkip: {
    method: 'POST',
    path: '/skip-requests',
    summary: 'Ask a partner to excuse a day',
    body: z.object({
      id: idField,
      partnerId: idField,
      date: dateField,
      reason: optionalText('A reason', LIMITS.reasonCharacters).nullish(),
    }),
    response: skipRequestSchema,
  },
  decideSkip: {
    method: 'POST',
    path: '/skip-requests/:id/decision',
    summary: 'Approve or decline a request that I was asked',
    params: byId,
    body: z.object({
      decision: z.enum(['approved', 'declined'], 'The decision must be "approved" or "declined".'),
      note: optionalText('A note', LIMITS.reasonCharacters).nullish(),
    }),
    response: skipRequestSchema,
  },
  withdrawSkip: {
    method: 'POST',
    path: '/skip-requests/:id/withdrawal',
    summary: 'Withdraw my pending request',
    params: byId,
    response: skipRequestSchema,
  },
  getSkipRequest: {
    method: 'GET',
    path: '/skip-requests/:id',
    summary: 'Read a request, and while it is pending, what approval would do',
    params: byId,
    response: z.object({
      skipRequest: skipRequestSchema,
      outlook: skipOutlookSchema.extend({ skipsInLastFourWeeks: z.number() }).nullable(),
    }),
  },
  listSkipRequests: {
    method: 'GET',
    path: '/skip-requests',
    summary: 'List the requests that I sent and received, newest first',
    query: z.object({
      /** `current` is the pending ones, and all of mine whose day is not over. */
      status: z.enum(['pending', 'current']).optional(),
      before: queryInteger('The cursor', 0, Number.MAX_SAFE_INTEGER).optional(),
    }),
    response: z.object({ skipRequests: z.array(skipRequestSchema), nextBefore: z.number().nullable() }),
  },
} as const satisfies RouteTable;
