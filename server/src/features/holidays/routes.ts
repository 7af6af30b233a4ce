import type { Handlers } from '../../platform/http/handlers';
import { readContext, transact } from '../../platform/transaction';
import { bookHoliday, deleteHoliday, endHoliday, previewRemoval, readHolidays } from './holidays';

export const holidayHandlers = {
  listHolidays: async ({ userId }, { db }) => ({ holidays: await readHolidays(db, userId) }),

  bookHoliday: ({ userId, body }, services) => transact(services, (tx) => bookHoliday(tx, userId, body)),

  endHoliday: ({ userId, params, query }, services) =>
    transact(services, (tx) => endHoliday(tx, userId, params.id, query.on)),

  previewHolidayRemoval: ({ userId, params }, services) =>
    previewRemoval(readContext(services), userId, params.id),

  deleteHoliday: ({ userId, params }, services) =>
    transact(services, (tx) => deleteHoliday(tx, userId, params.id)),
} satisfies Partial<Handlers>;
