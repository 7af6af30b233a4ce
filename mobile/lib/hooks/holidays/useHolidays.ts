import type { Holiday } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { holidaysAfter } from '@/lib/training/holidays';

/** Earliest first, with the outbox applied. */
export function useHolidays(): Loadable<Holiday[]> {
  const query = useApiQuery('listHolidays', {});
  const pending = usePendingWrites();
  const training = useTraining().data;
  const holidays =
    query.data &&
    training &&
    pending.reduce((soFar, write) => holidaysAfter(soFar, write, training), [...query.data.holidays]);
  return withData(
    query,
    holidays?.sort((first, second) => first.start.localeCompare(second.start)),
  );
}

/** What deleting a holiday would do to the streak. */
export function useHolidayRemovalPreview(id: string, enabled: boolean): ApiQuery<'previewHolidayRemoval'> {
  return useApiQuery('previewHolidayRemoval', { params: { id } }, { enabled, staleTime: 0 });
}
