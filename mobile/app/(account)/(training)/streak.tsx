import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { WeekHistory } from '@/components/streak/WeekHistory';
import { Screen } from '@/components/ui/screen';
import { useTraining } from '@/lib/hooks/useTraining';

export default function StreakHistoryScreen(): ReactElement {
  const query = useTraining();
  return (
    <Screen title="Streak history" scroll={false}>
      <Loaded query={query}>{(training) => <WeekHistory training={training} />}</Loaded>
    </Screen>
  );
}
