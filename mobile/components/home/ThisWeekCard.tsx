import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WeekStrip } from '@/components/days/WeekStrip';
import { ResumeRoutineButton } from '@/components/routine/ResumeRoutineButton';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Training } from '@/lib/training';
import { weekDates } from '@/lib/wording/days';
import { scoreNote, weekNeeds, weekScore } from '@/lib/wording/weeks';

export function ThisWeekCard({ training }: { training: Training }): ReactElement {
  const { week, today } = training;
  const qualified = week.outcome === 'qualified';
  const note = scoreNote(week);
  return (
    <Card className="gap-4">
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading">This week</Text>
            <Text variant="muted">{weekDates(week.monday, today)}</Text>
          </View>
          <Text testID="week-score" tone={qualified ? 'success' : 'default'} className="text-3xl font-bold">
            {weekScore(week)}
          </Text>
        </View>
        <ProgressBar
          label="This week’s progress"
          // A holiday can bring the target to 0, and that week is full too.
          value={qualified ? 1 : week.sessions + week.excused}
          max={qualified ? 1 : week.target}
          tone={qualified ? 'success' : 'primary'}
        />
        {note && <Text variant="muted">{note}</Text>}
      </View>
      <WeekStrip week={week} today={today} />
      <View className="gap-3 border-t border-border pt-3">
        <Text aria-live="polite">{weekNeeds(training)}</Text>
        <ResumeRoutineButton training={training} />
      </View>
    </Card>
  );
}
