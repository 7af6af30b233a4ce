import type { Holiday } from '@fitness/core';
import type { QueuedWrite } from '@/stores/outbox';
import type { HolidaySpan } from '@/stores/write-requests';

/** Holidays never overlap, so a first day identifies one. A write that the list already shows changes nothing. */
export function holidaysAfter<Span extends HolidaySpan>(
  holidays: (Span | Holiday)[],
  write: QueuedWrite,
): (Span | Holiday)[] {
  switch (write.kind) {
    case 'bookHoliday': {
      const { body } = write.request;
      return holidays.some(({ start }) => start === body.start) ? holidays : [...holidays, body];
    }
    case 'endHoliday': {
      const { start, end } = write.request.span;
      return holidays.map((holiday) => (holiday.start === start ? { ...holiday, end } : holiday));
    }
    case 'deleteHoliday':
      return holidays.filter(({ start }) => start !== write.request.span.start);
    default:
      return holidays;
  }
}
