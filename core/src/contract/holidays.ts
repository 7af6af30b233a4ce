import { z } from 'zod';
import { byId, dateField, idField, madeOnField } from './fields';
import type { RouteTable } from './route';

const holidaySchema = z.object({ id: idField, start: dateField, end: dateField });
export type Holiday = z.infer<typeof holidaySchema>;

export const holidayRoutes = {
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: 'List my holidays, latest first',
    response: z.object({ holidays: z.array(holidaySchema) }),
  },
  bookHoliday: {
    method: 'POST',
    path: '/holidays',
    summary: 'Book time away',
    body: holidaySchema.extend({ madeOn: madeOnField }),
    response: holidaySchema,
  },
  endHoliday: {
    method: 'POST',
    path: '/holidays/:id/end',
    summary: 'Make today, or an earlier date, the last day of a holiday that has begun',
    params: byId,
    query: z.object({ on: dateField.optional() }),
  },
  previewHolidayRemoval: {
    method: 'GET',
    path: '/holidays/:id/removal',
    summary: 'See what deleting a holiday would do to my streak',
    params: byId,
    response: z.object({ streak: z.number(), streakIfDeleted: z.number() }),
  },
  deleteHoliday: { method: 'DELETE', path: '/holidays/:id', summary: 'Delete a holiday', params: byId },
} as const satisfies RouteTable;
