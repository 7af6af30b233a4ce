import type { Holiday } from '@fitness/core';
import { holidaysAfter } from '@/lib/holidays';
import { type Loadable, withData } from '@/lib/hooks/loadable';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { usePendingWrites } from '@/lib/hooks/useWrite';

/** Earliest first, with the outbox applied. */
export function useHolidays(): Loadable<Holiday[]> {
  const query = useRouteQuery('listHolidays', {});
  const pending = usePendingWrites();
  const holidays = query.data && [...pending.reduce(holidaysAfter<Holiday>, query.data.holidays)];
  return withData(
    query,
    holidays?.sort((first, second) => first.start.localeCompare(second.start)),
  );
}
