import { type CalendarDay, type DateRange, addDays, calendarDaysOf, mondaysIn, weekOf } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import type { Training } from '@/lib/training';

interface CalendarDays {
  /** The days known so far. */
  days: CalendarDay[];
  /** The settled weeks, which only the server has. Null when the range has none. */
  settled: Loadable<unknown> | null;
}

/** The days of some whole weeks. Recent ones are worked out here, so they are right offline. */
export function useCalendarDays({ ledger, moment }: Training, range: DateRange): CalendarDays {
  const localFrom = ledger.settled?.before ?? range.from;
  const needsServer = range.from < localFrom;
  const to = range.to < localFrom ? range.to : addDays(localFrom, -1);
  const query = useApiQuery('getCalendar', { query: { from: range.from, to } }, { enabled: needsServer });

  const localDays = mondaysIn(range)
    .filter((monday) => monday >= localFrom)
    .flatMap((monday) => calendarDaysOf(weekOf(ledger.facts, monday, moment)));
  return {
    days: [...(query.data?.days ?? []), ...localDays],
    settled: needsServer ? withData(query, query.data) : null,
  };
}
