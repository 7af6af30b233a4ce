import { type Streak, type Week, counted, weekOf } from '@fitness/core';
import { FlashList } from '@shopify/flash-list';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayLegend } from '@/components/days/DayLegend';
import { Notice } from '@/components/ui/notice';
import { RetryButton } from '@/components/ui/retry-button';
import { Skeleton } from '@/components/ui/skeleton';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { errorTextOf } from '@/lib/api/errors';
import { useTrainingIfCheckInsFail, useUnsentSessionDates } from '@/lib/hooks/training/useTraining';
import { useWeekHistory } from '@/lib/hooks/training/useWeekHistory';
import type { Training } from '@/lib/training';
import { endInStreak } from '@/lib/wording/weeks';
import { useMyId } from '@/stores/login';
import { StreakMakeup } from './StreakMakeup';
import { WeekCard } from './WeekCard';

const GUTTER = 16;

function StreakSummary({ streak, isUnsent }: { streak: Streak; isUnsent: boolean }): ReactElement {
  const myId = useMyId();
  return (
    <View className="gap-3 pb-4">
      <View className="flex-row gap-3">
        <StatTile
          label={isUnsent ? 'Streak, once sent' : 'Current streak'}
          value={counted(streak.current, 'week')}
          icon={Flame}
        />
        <StatTile label="Best streak" value={counted(streak.best, 'week')} icon={Trophy} />
      </View>
      {myId ? <StreakMakeup userId={myId} streak={streak.current} /> : null}
      <Text variant="muted">
        A week runs from Monday to Sunday, and counts once you reach its target. Any days will do.
      </Text>
    </View>
  );
}

function OlderWeeks({ history }: { history: ReturnType<typeof useWeekHistory> }): ReactElement {
  if (!history.hasOlder) return <DayLegend />;
  if (!history.error) return <Skeleton className="h-36 rounded-lg" />;
  return (
    <Notice
      tone="warning"
      title="Earlier weeks are not loaded"
      message={errorTextOf(history.error)}
      action={<RetryButton loading={history.isFetching} onRetry={history.loadOlder} />}
    />
  );
}

export function WeekHistory({ training }: { training: Training }): ReactElement {
  const history = useWeekHistory(training);
  const unsentDates = useUnsentSessionDates();
  const { ledger, moment, streak } = useTrainingIfCheckInsFail().data ?? training;
  const awaitsCheckIn = ({ outcome, days, monday }: Week): boolean =>
    outcome === 'qualified' &&
    days.some(({ date }) => unsentDates.includes(date)) &&
    weekOf(ledger.facts, monday, moment).outcome !== 'qualified';
  return (
    <FlashList
      data={history.weeks}
      keyExtractor={(week) => week.id}
      renderItem={({ item, index }) => (
        <WeekCard
          week={item}
          hadStreak={endInStreak(history.weeks.slice(index + 1))}
          today={training.today}
          awaitsCheckIn={awaitsCheckIn(item)}
        />
      )}
      ListHeaderComponent={
        <StreakSummary streak={training.streak} isUnsent={training.streak.current > streak.current} />
      }
      ListFooterComponent={<OlderWeeks history={history} />}
      onEndReached={history.loadOlder}
      contentContainerStyle={{ padding: GUTTER }}
    />
  );
}
