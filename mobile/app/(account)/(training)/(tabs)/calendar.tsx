import type { ReactElement } from 'react';
import { TrainingCalendar } from '@/components/calendar/TrainingCalendar';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/ui/screen';
import { usePullToRefresh } from '@/lib/hooks/usePullToRefresh';
import { useTraining } from '@/lib/hooks/useTraining';

export default function CalendarTab(): ReactElement {
  const query = useTraining();
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen edges={[]} {...pullToRefresh} className="pb-24">
      <Loaded query={query}>{(training) => <TrainingCalendar training={training} />}</Loaded>
    </Screen>
  );
}
