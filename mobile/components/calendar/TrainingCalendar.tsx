import { type CalendarSpan, type DateString, isWithin, laterOf, periodOf, wholeWeeksOf } from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { DayCell } from '@/components/days/DayCell';
import { DayGrid } from '@/components/days/DayGrid';
import { DayLegend } from '@/components/days/DayLegend';
import { PeriodHeader } from '@/components/days/PeriodHeader';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RetryButton } from '@/components/ui/retry-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { errorTextOf } from '@/lib/api/errors';
import { useCalendarDays } from '@/lib/hooks/training/useCalendarDays';
import type { Training } from '@/lib/training';
import { DayDetails } from './DayDetails';

const SPANS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function TrainingCalendar({ training }: { training: Training }): ReactElement {
  const { today } = training;
  const startedOn = training.ledger.facts.routine?.startedOn ?? today;
  const [span, setSpan] = useState<CalendarSpan>('month');
  // Null follows today, also past midnight.
  const [picked, setPicked] = useState<DateString | null>(null);
  const selected = picked ?? today;

  const period = periodOf(selected, span);
  const { days, settled } = useCalendarDays(training, wholeWeeksOf(period));
  const dayOn = (date: DateString) => days.find((day) => day.date === date);
  const stepTo = (date: DateString): void =>
    setPicked(isWithin(today, periodOf(date, span)) ? null : laterOf(date, startedOn));

  return (
    <>
      <View className="flex-row gap-2">
        <SegmentedControl label="View" options={SPANS} value={span} onChange={setSpan} className="flex-1" />
        <Button label="Today" variant="outline" onPress={() => setPicked(null)} />
      </View>
      <Card className="gap-1 px-1.5 pb-3 pt-1">
        <PeriodHeader date={selected} span={span} today={today} earliest={startedOn} onStep={stepTo} />
        <View role="radiogroup" aria-label="Days" aria-busy={settled?.isFetching}>
          <DayGrid
            range={period}
            renderDay={(date) => (
              <DayCell
                date={date}
                mark={dayOn(date)}
                isToday={date === today}
                selected={date === selected}
                onPress={() => setPicked(date)}
              />
            )}
          />
        </View>
        <View className="mx-1 mt-1 border-t border-border pt-3">
          <DayLegend />
        </View>
      </Card>
      {settled?.error && !settled.data ? (
        <Notice
          tone="warning"
          title="Earlier days are not loaded"
          message={errorTextOf(settled.error)}
          action={<RetryButton loading={settled.isFetching} onRetry={settled.refetch} />}
        />
      ) : null}
      <DayDetails date={selected} day={dayOn(selected)} today={today} />
    </>
  );
}
