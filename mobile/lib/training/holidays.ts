import { type Basis, type Holiday, holidayProblemOf, stillBookable } from '@fitness/core';
import type { HolidaySpan } from '@/stores/write-requests';
import { type AppliedChange, momentOnArrival } from './arrival';

/** A change that the list already shows, or that the server would refuse, changes nothing. */
export function holidaysAfter<Span extends HolidaySpan>(
  holidays: (Span | Holiday)[],
  change: AppliedChange,
  basis: Basis,
): (Span | Holiday)[] {
  if (change.kind === 'bookHoliday') {
    const { madeOn, ...asked } = change.request.body;
    if (holidays.some(({ start }) => start === asked.start)) return holidays;
    if (change.status === 'sent') return [...holidays, asked];
    const moment = momentOnArrival(basis, madeOn);
    const holiday = stillBookable(asked, moment, madeOn);
    return holidayProblemOf(holiday, holidays, moment) ? holidays : [...holidays, holiday];
  }
  if (change.kind !== 'endHoliday' && change.kind !== 'deleteHoliday') return holidays;

  const { params, span } = change.request;
  return holidays.flatMap((holiday) => {
    // The server's facts have no ids, but holidays never overlap, so a first day identifies one.
    const isMeant = 'id' in holiday ? holiday.id === params.id : holiday.start === span.start;
    if (!isMeant) return [holiday];
    return change.kind === 'endHoliday' && holiday.start <= span.end ? [{ ...holiday, end: span.end }] : [];
  });
}
