import { z } from 'zod';
import { MEDAL_CODES } from '../progress/medals';
import { wrapSchema } from '../progress/wrap';
import { dateField } from './fields';
import type { RouteTable } from './route';

const medalSchema = z.object({
  code: z.enum(MEDAL_CODES),
  /** Toward its goal, and never above it. */
  progress: z.number(),
  earnedAt: z.string().nullable(),
});
export type Medal = z.infer<typeof medalSchema>;

const offerSchema = z.object({
  id: z.string(),
  brand: z.string(),
  text: z.string(),
  code: z.string(),
  expiresAt: z.string(),
});
export type Offer = z.infer<typeof offerSchema>;

export const progressRoutes = {
  listMedals: {
    method: 'GET',
    path: '/medals',
    summary: 'List the medals, earned and locked',
    response: z.object({ medals: z.array(medalSchema) }),
  },
  listWraps: {
    method: 'GET',
    path: '/wraps',
    summary: 'List my weekly wraps, newest first',
    query: z.object({ before: dateField.optional() }),
    response: z.object({ wraps: z.array(wrapSchema), nextBefore: z.string().nullable() }),
  },
  getChallenge: {
    method: 'GET',
    path: '/challenge',
    summary: "Read this week's community challenge",
    response: z.object({
      week: z.string(),
      goal: z.number(),
      progress: z.number(),
      contribution: z.number(),
    }),
  },
  listOffers: {
    method: 'GET',
    path: '/offers',
    summary: 'List the offers that have not expired, soonest to expire first',
    response: z.object({ offers: z.array(offerSchema) }),
  },
} as const satisfies RouteTable;
