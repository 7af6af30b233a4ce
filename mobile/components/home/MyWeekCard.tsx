import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WeekStrip } from '@/components/days/WeekStrip';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import type { Training } from '@/lib/training';
import { weekScore } from '@/lib/wording/weeks';
import { StreakButton } from './StreakButton';
import { WeekStatusPanel } from './WeekStatusPanel';

export function MyWeekCard({ training }: { training: Training }): ReactElement {
  const { streak, week, today } = training;
  return (
    <Card testID="my-week" className="overflow-hidden p-0">
      <View className="gap-2 px-3 py-2.5">
        <View className="flex-row items-center gap-3">
          <StreakButton streak={streak} />
          <View accessible className="items-end">
            <Text
              testID="week-score"
              tone={week.outcome === 'qualified' ? 'success' : 'default'}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              className="text-xl font-bold"
            >
              {weekScore(week)}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              This week
            </Text>
          </View>
        </View>
        <WeekStrip week={week} today={today} />
      </View>
      <WeekStatusPanel training={training} />
    </Card>
  );
}
