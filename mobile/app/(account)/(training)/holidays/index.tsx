import type { ReactElement } from 'react';
import { BookHolidayButton } from '@/components/holidays/BookHolidayButton';
import { HolidayList } from '@/components/holidays/HolidayList';
import { OutboxEntries } from '@/components/outbox/OutboxEntries';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useHolidays } from '@/lib/hooks/holidays/useHolidays';
import { usePullToRefresh } from '@/lib/hooks/sync/usePullToRefresh';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function HolidaysScreen(): ReactElement {
  const training = useTraining();
  const query = useHolidays();
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen title="Holidays" {...pullToRefresh} footer={<BookHolidayButton />}>
      <OutboxEntries kinds={['bookHoliday', 'endHoliday', 'deleteHoliday']} />
      <Loaded query={training}>
        {(loaded) => (
          <Loaded query={query}>{(holidays) => <HolidayList holidays={holidays} training={loaded} />}</Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
