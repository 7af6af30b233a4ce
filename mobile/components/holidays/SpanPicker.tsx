import {
  type DateString,
  type Facts,
  type Moment,
  dayStateOf,
  firstChangeableDate,
  isWithin,
  periodOf,
} from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { DayCell } from '@/components/days/DayCell';
import { DayGrid } from '@/components/days/DayGrid';
import { PeriodHeader } from '@/components/days/PeriodHeader';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { HolidaySpan } from '@/stores/write-requests';

interface SpanPickerProps {
  /** What the days are drawn from. */
  facts: Facts;
  moment: Moment;
  value: HolidaySpan | null;
  onChange: (span: HolidaySpan) => void;
}

/** One tap picks a single day, a later day extends it, and any other tap starts again. */
export function SpanPicker({ facts, moment, value, onChange }: SpanPickerProps): ReactElement {
  const earliest = firstChangeableDate(moment);
  const [month, setMonth] = useState(earliest);
  const isOneDay = value !== null && value.start === value.end;
  const pick = (date: DateString): void =>
    onChange({ start: isOneDay && value.start < date ? value.start : date, end: date });

  const nextStep = isOneDay
    ? 'Tap the last day, or book just this one.'
    : 'To change the dates, tap a new first day.';
  return (
    <>
      <Text tone="muted" aria-live="polite">
        {value ? nextStep : 'Tap the first day, then the last.'}
      </Text>
      <Card className="gap-1 px-1.5 pb-2 pt-1">
        <PeriodHeader date={month} span="month" today={moment.today} earliest={earliest} onStep={setMonth} />
        <View role="group" aria-label="Days away">
          <DayGrid
            range={periodOf(month, 'month')}
            renderDay={(date) => (
              <DayCell
                role="checkbox"
                date={date}
                mark={date < earliest ? undefined : { state: dayStateOf(facts, date, moment) }}
                isToday={date === moment.today}
                selected={value !== null && isWithin(date, { from: value.start, to: value.end })}
                disabled={date < earliest}
                onPress={() => pick(date)}
              />
            )}
          />
        </View>
      </Card>
    </>
  );
}
