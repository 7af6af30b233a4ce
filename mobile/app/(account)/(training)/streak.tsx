import type { ReactElement } from 'react';
import { WeekHistory } from '@/components/streak/WeekHistory';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function StreakHistoryScreen(): ReactElement {
  const query = useTraining();
  return (
    <Screen title="Streak history" scroll={false}>
      <Loaded query={query}>{(training) => <WeekHistory training={training} />}</Loaded>
    </Screen>
  );
}
