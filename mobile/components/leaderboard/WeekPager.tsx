import { type WeekId, mondayOfWeek, weekIdOf } from '@fitness/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PeriodHeader } from '@/components/days/PeriodHeader';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { useLeaderboard } from '@/lib/hooks/leaderboard/useLeaderboard';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { WeekTable } from './WeekTable';

interface WeekPagerProps {
  groupId: string;
  week: string | undefined;
  /** Called with undefined for the current week, so that the screen moves on when a new one starts. */
  onTurn: (week: WeekId | undefined) => void;
}

export function WeekPager({ groupId, week: linkedWeek, onTurn }: WeekPagerProps): ReactElement {
  const { current, shown, week } = useLeaderboard(groupId, linkedWeek);
  const training = useTraining();
  const range = current.data;

  if (range && week && week > range.week && shown.data?.rows.length === 0) {
    return (
      <EmptyState
        icon={CalendarX}
        title="No table for that week"
        text="It has not begun yet."
        action={<Button label="Go to this week" variant="outline" onPress={() => onTurn(undefined)} />}
      />
    );
  }
  return (
    <Loaded query={training}>
      {({ today }) => (
        <>
          {range && (
            <View className="px-2 pt-1">
              <PeriodHeader
                span="week"
                date={mondayOfWeek(week ?? range.week)}
                today={today}
                earliest={mondayOfWeek(range.firstWeek)}
                latest={mondayOfWeek(range.week)}
                onStep={(date) => onTurn(weekIdOf(date) === range.week ? undefined : weekIdOf(date))}
              />
            </View>
          )}
          <Loaded query={shown}>
            {(table) => (
              <WeekTable
                key={table.week}
                groupId={groupId}
                table={table}
                today={today}
                failed={shown.error !== null}
              />
            )}
          </Loaded>
        </>
      )}
    </Loaded>
  );
}
